/** Comma-separated lists. Foods also match their plural. */

export const GENERAL_FOODS = `food, meal, snack, refreshment, breakfast, brunch, lunch, luncheon,
  dinner, supper, appetizer, bite, treat, dessert, sweets, buffet, feast, catering, eats, grub,
  leftovers, hors doeuvres, munchies, ingredient, nibbles, baked goods, samples, takeout, take out,
  spread, platter, goodies, something to eat, cuisine, entree, canape, tapas, small plates, nosh,
  hot meal, sweet treat, light fare`;

export const DISHES = `pizza, slice, taco, burrito, quesadilla, nacho, tamale, empanada, pupusa,
  sandwich, sandwiches, wraps, subs, salad, soup, chili, burger, hot dog, sliders, wings, fries,
  bbq, barbecue, chicken, pasta, lasagna, noodle, ramen, pho, sushi, poke, dumpling, bao, dim sum,
  potsticker, spring roll, fried rice, curry, curries, samosa, biryani, dosa, naan, falafel,
  shawarma, gyro, kebab, skewer, hummus, banh mi, pad thai, bibimbap, bagel, donut, doughnut,
  muffin, pastry, pastries, croissant, scone, pancake, waffle, crepe, eggs, bacon, cereal, oatmeal,
  granola, yogurt, toast, fruit, cookie, brownie, cake, cupcake, pie, churro, mochi, candy,
  chocolate, smores, ice cream, gelato, sundae, popsicle, froyo, popcorn, chips, pretzel, cheese,
  charcuterie, bread, boba, milk tea, bubble tea, smoothie, acai, challah, latke, chipotle,
  panda express, in n out, produce, groceries, musubi, bento, paella, scoop, cones, hot pot,
  kimchi, tikka, jollof, arepa, pierogi, baklava, macaron, tart, cinnamon roll, mac and cheese,
  grilled cheese, ribs, brisket, lox, calzone, panini, hoagie, sausage, bratwurst, meatball,
  spaghetti, risotto, gnocchi, enchilada, fajita, guacamole, elote, ceviche, gyoza, udon, teriyaki,
  onigiri, tempura, lumpia, adobo, bulgogi, tteokbokki, lo mein, chow mein, egg roll, wonton,
  mooncake, momo, pakora, chaat, injera, mezze, pita, gumbo, jambalaya, stew, quiche, omelet,
  parfait, biscuit, cheesecake, cannoli, beignet, pan dulce, concha, pudding, sorbet, shaved ice,
  milkshake, watermelon, berries, veggies, trail mix`;

/** Free drinks count as free food only for a request that names them. */
export const DRINKS = `coffee, tea, chai, espresso, latte, matcha, cocoa, cider, lemonade, juice,
  soda, drink, beverage, beer, wine, cold brew`;

/** Follows a food to say that it is offered: "pizza will be provided". */
export const OFFER_SUFFIXES = `provided, served, supplied, included, catered, offered, available,
  on us, on the house, to follow, follows, will follow, following the, afterward, afterwards,
  after the talk, while supplies last, while they last, while it lasts, until they run out,
  until it runs out, until we run out, at no charge, at no cost, free of charge, for free, is free,
  are free, all free, complimentary, covered, courtesy of, sponsored by, for all, for everyone,
  for attendees, for the first, for those who, for anyone, for every, for participants,
  for volunteers, with rsvp, our treat, on hand, up for grabs, will be there, arrives, await,
  awaits, both days, beforehand, handed out, given out, given away, paid for, costs nothing,
  cost nothing, first come, to keep you, gratis, no charge, no cost, set out, laid out, is on the,
  are on the, paid by, funded by, thanks to, taken care of, at the end, at the break, all night,
  guaranteed, will be waiting, waiting for you, for everybody, for guests, for all who, on me,
  compliments of, is covered, are covered, underwritten by, donated by, to go around,
  to share with you, will be out, will appear, comped, will be delivered, is coming, are coming,
  no strings attached, yours to take, while you listen, while you watch, while you work,
  while we talk, while we chat`;

/** Precedes a food to say that it is offered: "join us for lunch". */
export const OFFER_PREFIXES = `complimentary, we provide, well provide, will provide, provides,
  we supply, well supply, supplies the, well have, we will have, we have, weve got, well bring,
  we bring, we will bring, is bringing, are bringing, there will be, therell be, handing out,
  hands out, hand out, giving away, gives away, giving out, passing out, join us for, stop by for,
  swing by for, drop by for, drop in for, come for, come by for, stay for, stick around for, enjoy,
  enjoying, grab, help yourself to, include, includes, serving, serves, we serve, well serve,
  treat you to, treats you to, treating, is buying, are buying, were buying, we buy, we cover,
  is covering, fueled by, followed by, catered, plenty of, expect, get a free, gets a, comes with,
  we order, were ordering, no cost, fuel up, picking up the tab, footing the bill,
  stay afterward for, stay after for, volunteers get, attendees get, everyone gets, you get,
  youll get, participants get, receive, there is, theres, so will, cooking up, whipping up,
  grilling, flipping, scooping, dishing out, is providing, are providing, well order, ordered,
  ordering, were bringing, were getting, were making, well make, on offer, stocked with,
  rewarded with, hook you up with, hooking you up with, compliments of, courtesy of, springing for,
  springs for, shelling out for, putting out, put out, setting out, laying out, load up on,
  fill up on, dig into, tuck into, munch on, snack on, feast on, chow down on, indulge in,
  treat yourself to, score a, snag a, claim a, claim your, did we mention, bribe you with,
  bribing you with, lure you with, thank you with, welcome you with, greeted with, topped off with,
  capped off with, wrap up with, ends with, kick off with, reception with, accompanied by,
  got you covered with, have you covered with, will be offering, well be bringing,
  well be providing, well cover, well buy, will supply`;

/** Says that food is offered without naming a food. */
export const OFFER_PHRASES = `feed you, feeds you, feed everyone, well feed, feeding everyone,
  eat for free, eat free, eats free, reception to follow, reception follows, reception will follow,
  reception following, followed by a reception, light reception, catered reception,
  reception afterward, come hungry, bring your appetite, bring an appetite, arrive hungry,
  show up hungry, nobody leaves hungry, no one leaves hungry, wont leave hungry, wont go hungry,
  you will be fed, youll be fed, keep you fed, keep everyone fed, fully catered, event is catered`;

export const NO_COST_PHRASES = `no fee, no charge, no cost, free of charge, on us, on the house,
  for free, is free, its free, are free, all free, totally free, completely free, free for,
  free to, free with, free and open, complimentary, costs nothing, nothing to pay, free event,
  pay a cent, pay a thing, pay nothing, no payment, our treat, leave your wallet, wont cost,
  nobody pays, no one pays, you dont pay, never pay, wont pay, no need to pay, dont have to pay,
  wont be charged, not be charged, dont charge, never charge, without charge, doesnt cost,
  dont cost, cost nothing, cost you nothing, costs you nothing, zero cost, zero dollars, cost free,
  no money needed, no money required, no ticket or payment, no purchase, no strings attached,
  gratis, always free, absolutely free, put your wallet away, keep your wallet, keep your money,
  picking up the tab, footing the bill`;

export const FREE_ENTRY_PHRASES = `free admission, free entry, get in free, no cover, admission free,
  free concert, free class, free show, free screening, free workshop, free tickets`;

/** In the same clause as a food, says that the food is not free. */
export const NO_OFFER_PHRASES = `for sale, sale, sell, sells, selling, sold, purchase, purchased,
  buy your, to buy, can buy, pay, priced, prices, cash, venmo, concessions, meal swipe, swipe,
  meal plan, dining dollars, bring your own, byo, bring a dish, bring a snack, bring a lunch,
  bring a bag, bring a brown, bring a picnic, bring your lunch, bring your dinner, bring lunch,
  bring dinner, bring snacks, bring food, pack a, pack your, on your own, before you come,
  before you arrive, concession, farm stand, market, potluck, not provided, not be provided,
  not served, not be served, not included, not allowed, not permitted, no food, no outside,
  no refreshments, no snacks, no lunch, no dinner, no meal, no free, isnt provided, arent provided,
  wont be, eat before, eat beforehand, donate, donation, donations, fundraiser, invitation only,
  vendors, discount, dollars, at the counter, at the register, at your own expense, at own expense,
  for a fee, extra charge, additional cost, nearby restaurants, local restaurants, vending`;

/** In the same clause as a food, says that the food is the subject and not an offer. */
export const FOOD_SUBJECT_PHRASES = `policy, policies, debate, debates, economist, economists,
  economics, insecurity, food system, food systems, food security, food waste, food bank, food drive,
  food choices, food access, school meal, school meals, school lunch, school lunches, theorem,
  such thing, research on, study of, history of, examines, examine, explores, discusses, argues, diet,
  nutrition, recipes, shelter, in need, local families, the pantry, pantrys, box up, sort and pack, low income, unhoused, homeless, seniors,
  food for thought, documentary, film about, book about, talk about, lecture on, the science of`;

/** "Gluten-free" and "feel free" do not mean free of charge. */
export const NOT_COST_FREE_PREFIXES = `gluten, dairy, nut, sugar, fat, meat, alcohol, caffeine, soy,
  allergen, guilt, stress, substance, cruelty, cage, feel, phone, screen, judgment, car, hands`;

/** "Free parking" and "free speech" say nothing of what food or entry costs. */
export const NOT_COST_FREE_SUFFIXES = `admission, entry, speech, will, time, range, throw, parking,
  wifi, wi fi, shuttle, childcare, trade, market, press, agent, weights, verse`;
