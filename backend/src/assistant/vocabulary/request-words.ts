/** Shorthand, and misspellings too short or too close to another word to correct by distance. */
export const SHORTHAND: Record<string, string> = {
  tomorrow:
    'tmrw, tmr, tmw, tmrrw, tomo, tomoro, tmoro, tmro, 2morrow, 2moro, 2mrw, tomm, tomorrows',
  tonight: 'tonite, 2nite, 2night, tn, tnite, tonights, tngt, to night',
  today: '2day, tdy, todays',
  night: 'nite, nights',
  'right now':
    'rn, atm, at the moment, as we speak, currently, right this second, this minute, at this moment, this very moment, this very minute, this very second, this second, this instant, right away, immediately, presently',
  weekend: 'wknd, wkend, wkd, week end, weekends',
  week: 'wk',
  next: 'nxt',
  morning: 'morn, mornin, mornings',
  afternoon: 'arvo, aft, afternoons',
  evening: 'evenings',
  monday: 'mon, mondays',
  tuesday: 'tue, tues, tuesdays',
  wednesday: 'wed, weds, wednesdays',
  thursday: 'thu, thur, thurs, thursdays',
  friday: 'fri, fridays',
  saturday: 'sat, saturdays',
  sunday: 'sun, sundays',
  minutes: 'min, mins, minute',
  hours: 'hr, hrs',
  before: 'b4',
  between: 'btwn',
  until: 'til, till',
  about: 'abt, bout',
  near: 'nr',
  around: 'arnd',
  without: 'wo, wout, sans',
  something: 'smth, sth, smthn, somethin, sumthin',
  anything: 'anythin, anythng, anyting',
  free: 'fre, freee',
  food: 'fud, foood, foods, nosh, chow, scran, vittles, comida, sustenance, nourishment, nom noms',
  snacks: 'snax, snackies, snacc, snaccs',
  breakfast: 'brekkie, brekky, brekkers, brekfast, bfast, bkfst, breaky',
  dinner: 'din din, dindin, dins, dinz, dindins',
  sandwich: 'sando, sandos, sammich, sammie, sammies, sarnie',
  what: 'wat, wut, wht',
  whats: 'wats, wuts, whts',
  'what about': 'wbu, hbu, wb, howbout, whatabout',
  with: 'w',
  people: 'ppl, peeps',
  'out of': 'outta',
  through: 'thru',
  because: 'bc, bcuz, coz',
  really: 'rly, rlly',
  some: 'sum',
  going: 'goin',
  happening: 'happenin, happning',
  cant: 'cannot, can not',
  you: 'u',
  are: 'r',
};

/** Words that say nothing about the events wanted. */
export const FILLER_WORDS = `a an the this that these those there theres here it its i im ive id
  ill me my mine we us our you your youre yall he she they them their is are am was were be been
  being do does did doing done have has had having can could would should will shall may might must
  to of in on at for from with by about around into onto over up down out off as if so than then
  too very what whats when whens where wheres who whos which why how hows any anything anyone
  anybody anywhere some something someone somewhere somebody everything every all else other others
  another more most one ones thing things stuff shit event events activity activities happening
  happenings happen happens going goin go goes gone plan plans planned option options idea ideas
  opportunity opportunities suggestion suggestions recommendation recommendations rec recs
  recommend suggest find finding search list tell give get getting got gimme lemme let lets see
  look looking lookin check know want wanna wanting need needs needing like love enjoy prefer feel
  feeling feelin hoping hope wondering wonder curious interested interest trying tryna try gonna
  gotta kinda sorta kind sort type types please pls plz thanks thank thx ty hey hi hello yo sup ok
  okay oh um uh hmm hm ugh lol lmao haha omg idk tbh ngl fr bro bruh dude man guys bestie btw yeah
  yes yep nah nope well actually really just only also still even maybe perhaps preferably ideally
  literally honestly lowkey highkey super pretty quite bit little lot lots good great best cool fun
  nice interesting exciting awesome decent chill casual quick big small new live upcoming coming
  come available scheduled open campus stanford university student students undergrad undergrads
  people folks friend friends roommate roommates girlfriend boyfriend gf bf buddy parents mom dad
  bored boring bore attend join catch hit hang hangout drop stop swing pop place places spot spots
  related relating regarding involving involve involves involved themed based focused vibe vibes
  mood scene session sessions sesh meeting meetings club clubs group groups night day days time
  times schedule calendar agenda lineup help helps helpful useful worth take taking make makes
  making bring hear listen listening offer offers offering serving serve served giving gives
  provide provides provided providing includes included start starts starting begin begins held
  hosting host hosted sometime ever again instead rather same way ways grab score snag craving
  crave dying desperately asap ish etc either both whatever move moves popping poppin cracking
  crackin lit walk walking away within distance minutes hours left remaining rest kill spend fill
  visiting visit town practice improve better fan major majors thats isnt arent theyre whatre cant
  wont dont doesnt but and or nor quiet info information details team teams near next last first
  during while because cause cuz since though tho anyway sorry wait nvm oops mean meant sure fine
  right now later earlier soon early late date topic subject field area world enough few couple
  several many much such per via throwing throw putting after before until between palo alto lover
  lovers buff buffs nerd nerds enthusiast enthusiasts prep prepping preparing seeking vs versus
  against wanted tix tickets ticket fellas fam homie homies cmon bruv girl guy easy short long
  simple real proper local public free regular weekly whole entire particular specific fellow
  featuring boredom legit fancy awful terrible lame epic sick dope fire neat lovely chance luck
  tips advice newbies freshman frosh sophomore junior senior transfer hopefully nearest kindly
  appreciate solo alone wandering stuck exhausted tired sad happy lazy spontaneous random itching
  keen eager through imo imho rip smh istg deadass af asf yk ya yea yup meh plss pleeease ima imma
  finna dunno prob probs prolly def tbf lmk ight aight bet fyi ppl sry k kk omfg wtf tf ong frfr
  hella ur boss sis dawg bruddah pal squad yalls yoo ayo heya howdy hiya oi welp yikes oof bruhh
  lolol lmfao hehe deets happs haps gucci bussin slaps goated poggers vibing vibey funday crap junk
  nonsense shenanigans thingy thingies stuffs dang damn darn freaking frickin fricking heck
  seriously basically genuinely totally absolutely definitely kindof pleasee asking wya wyd hmu
  iykyk nbd anti`;

/** Phrases whose words would otherwise be read as a topic, a time, a place or a negation. */
export const FILLER_PATTERNS = [
  /\b(?:show|tell) (?:me|us)\b|^show\b|\bshow up\b/,
  /\b(?:nothing|not much|nothin) (?:else )?(?:to do|planned|going on)\b|\bno (?:plans|idea|clue)\b/,
  /\b(?:dont|do not) (?:know|care|mind|have (?:any )?(?:plans|class(?:es)?))\b|\bdoesnt matter\b/,
  /\bnot (?:sure|picky|busy)\b|\bwhy not\b|\bnever ?mind\b|\bno (?:class|classes|school)\b|\bor not\b/,
  /^(?:no|nah|nope) (?:,|(?=i meant?\b|what about|how about|wait\b))/,
  /\b(?:im|i am|we are|were|ill be) (?:\w+ )?free\b(?! food)|\bfree (?:time|period|hour|block)\b/,
  /\b(?:after|before|between|out of|done with|finished|finish|skipping|until) (?:my |our |a |the )?(?:class(?:es)?|lectures?|lab|section|work|shift|practice|midterms?|exams?|finals?|psets?|homework|studying|school)\b/,
  /\b(?:class|lecture|lab|section|shift|midterm|exam) (?:ends|gets out|is over|finishes|(?:got|was|is) cancell?ed)\b/,
  /\b(?:i have|ive got|i got|im in) (?:a )?(?:class|lecture|lab|section|work|practice)\b/,
  /\bcant (?:wait|decide|find|miss|sleep|focus|believe|remember)\b/,
  /\bbreak from \w+\b|\bgood (?:morning|afternoon|evening)\b/,
  /\bmy (?:little |younger |older |best )?(?:sister|brother|cousin|family|partner|crush|grandma|grandparents|wife|husband|roomie)\b/,
  /\blearn (?:more )?(?=about\b)|\btalk(?:ing)? to\b|\b(?:whos|who is|anyone) playing\b/,
  /\b(?<=whats )(?:cooking|cookin|brewing|on deck|on tap|on the (?:docket|cards|radar))\b/,
  /\bno (?:cap|joke|lie|rush|worries|pressure)\b|\bnot (?:gonna lie|kidding|joking)\b/,
  /\bon campus\b|\baround campus\b|\bat stanford\b|\bcoming up\b|\bin palo alto\b/,
];

/** Equivalent phrasings, rewritten to the one that the parser reads. */
export const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/\b(\w+) (?:(?:is not|are not|isnt|arent) (?:really )?(?:my \w+|for me)|sucks?)\b/, 'no $1'],
  [
    /\b(\w+) (?:(?:bores?|drains?|annoys?) me|are (?:so )?(?:boring|lame|overrated)|(?:is|are) (?:a (?:hard )?(?:no|pass)|off the table))\b/,
    'no $1',
  ],
  [
    /\b(?:not|never been) (?:really |exactly )?(?:much of )?an? (?:big |huge )?(\w+(?: \w+)?) (?:person|animal|guy|girl|gal|type|kid)\b/,
    'no $1 ,',
  ],
  [
    /\b(?:anything|something|everything|whatever|any day|any time|anywhere) but\b(?! not?\b)/,
    'anything except',
  ],
  [
    /\b(?:whos|who is|anyone|someone) (?:\w+ )?(?:feeding|feed) \w+|\bfeed(?:s|ing)? (?:me|us|you|people|students)\b|\bget fed\b/,
    'free food',
  ],
  [
    /\b(?:class(?:es)?|lab|work|working|practice|section|busy|booked|meetings?)\b((?: [a-z]+){0,2}) until\b/,
    '$1 after',
  ],
  [
    /\b(?:get out|get off|done|finish|ends?|gets out|out of \w+)(?: [a-z]+){0,3} (?:at|by) (?=\d|noon)/,
    'after ',
  ],
  [/\bat (\d\S*)(?=.* (?:after that|afterwards?|after(?: ,)?$))/, 'after $1'],
  [/\bat (\d\S*)(?=.* (?:before that|before then|beforehand|until then))/, 'before $1'],
  [/\b(?:after|post) dinner\b/, 'after 7pm'],
  [/\bbefore dinner\b/, 'before 6pm'],
  [/\b(?:after|post) lunch\b/, 'in the afternoon'],
  [/\bbefore lunch\b/, 'in the morning'],
  [
    /\b(?:at|around|during|over|on) (?:my )?lunch(?: ?time| break| hour)?\b|\blunch (?:time|break|hour)\b/,
    'lunchtime',
  ],
  [/\b(?:at|around|during) dinner(?: ?time)?\b|\bdinner time\b/, 'dinnertime'],
  [/\bafter (?:dark|sunset)\b/, 'at night'],
  [/\bgo(?:ing)? out(?= (?:tonight|(?:this |on )?(?:weekend|friday|saturday)))/, 'party'],
  [/\bnot too (late|early)\b|\bnothing too (late|early)\b/, 'not $1$2'],
  [
    /\b(no|not|non|nothing) (?:too )?(?:academic|school related|schoolwork)\b/,
    'no talks or studying',
  ],
  [/\bright now\b(?=.*\b(?:coming up|upcoming|soon)\b)/, ''],
  [
    /\balready (?:started|begun|going|on|happening|running)\b|\bstill (?:going|running)\b/,
    'in progress',
  ],
  [/\bnon (\w+)/, 'not $1 ~'],
  [/\bhalf (?:an )?hour\b/, '30 minutes'],
  [/\bo ?clock\b|(?<=\d) ?ish\b/, ''],
];

export const NUMBER_WORDS: Record<string, number> = {
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  couple: 2,
  three: 3,
  few: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
};

/** Says that the member does not want to pay. */
export const NO_COST_REQUESTS = `for free, free, complimentary, broke, no money, no cost,
  no charge, at no cost, cant afford, without paying, without buying, not buy, not buying,
  not spend, avoid paying, avoid buying, not have to pay, not have to buy, dont want to buy,
  dont wanna buy, no budget, without spending, not pay, not paying, dont have to pay,
  dont want to pay, dont wanna pay, dont want to spend, dont have money, dont have any money,
  doesnt cost, dont cost, wont cost, costs nothing, zero dollars, 0 dollars, on a budget, cheap,
  on the house, giving out, giving away, handing out, gratis, freeload, mooch, out of swipes,
  out of meal swipes, no meal swipes, no swipes, save money, spending money, spend money, cheaper,
  cheapest, costless, zero cost, zero dollar, no fee, free of charge, free 99, comped,
  dont wanna spend, not spending, cant pay, wont pay, without money, no cash, no funds,
  low on cash, low on money, low on funds, short on cash, strapped for cash, tight budget,
  penniless, skint, freeloading, mooching, scavenge, passing out, someone elses dime,
  out of dining dollars, no dining dollars, no meal plan, out of money`;

/** Beside a food, asks for food that the event provides. */
export const PROVIDED_FOOD_REQUESTS = 'provided, provide, provides, providing, included, catered';

/** Starts the exclusion of the terms that follow. */
export const NEGATIONS = `no, not, nothing, none, never, without, except, excluding, exclude,
  besides, other than, apart from, aside from, instead of, rather than, minus, skip, skipping,
  avoid, avoiding, isnt, arent, aint, dont, doesnt, wont, hate, dislike, cant, cant stand,
  rather not, last thing, had it with, fed up with, zero interest, no more, sick of, tired of,
  enough, done with, im over, leave out, drop the, remove, forget, neither, unrelated to, bored of,
  burnt out on, burned out on, less, fewer, nix, allergic to, pass on, hard pass on, loathe,
  despise, detest, spare me, steer clear of, stay away from, staying away from, get rid of,
  filter out, take out the, cut out, omit, ditch, scratch the, barring, nah to, sick and tired of,
  had enough of`;

/** Directly before a time or place, excludes it. */
export const NEGATED_MODIFIER_PATTERN =
  /\b(?:not|nothing|no|except|excluding|besides|other than|isnt|arent|cant do|cant make|busy|avoid|skip|away from)(?: (?:on|for|in|at|the|this|too|anything|stuff|events|happening|held|all))* $/;

/** After one of these, even an everyday word is what the member asks about. */
export const TOPIC_INTRODUCERS = 'about, regarding, involving, related to, interested in, learn';

/** Marks a message that changes part of the previous request. */
export const FOLLOW_UP_PATTERN =
  /^(?:(?:ok|okay|oh|hmm|cool|nice|thanks|no|nah|ugh|wait|sorry|,) )*(?:and|or|but|also|actually|only|just|maybe|make it|make that|try|same|then)\b|\b(?:what about|how about|what if|instead|i meant?|as well|though|tho)\b|\b(?:too|then)(?: ,)?$/;

/** Marks a message that narrows the previous request. */
export const REFINEMENT_PATTERN =
  /\b(?:ones|of those|of them|of these|which one|any that|any with|any about|are any|do any|one with|one about|narrow|specifically|preferably|ideally)\b|^(?:(?:ok|okay|and|but|,) )*(?:only|just|with|about|which|anything with|something with)\b|\bonly(?: ,)?$/;

/** Marks a message that stands alone even though it names no subject. */
export const NEW_REQUEST_PATTERN =
  /\b(?:whats|what is) (?:happening|going on|on|up|there|good)\b|\b(?:all|any|what) events\b|^events\b|\beverything\b|\bto do\b|\bshould i do\b|\bplans\b|\bstart over\b|\bin general\b|\banything at all\b/;

export const NEXT_DAY_PATTERN =
  /\b(?:the )?(?:(?:next|following) day|day after(?! tomorrow)(?: that)?)\b/;

export const MORE_RESULTS_PATTERN = /\b(?:more|else|others?|another|the rest)\b/;

/** Asks for events without saying which. */
export const BROWSE_PATTERN =
  /\b(?:events?|happening|going on|whats (?:on|up|good|next)|to do|bored|fun|anything|something|stuff|plans|recommend|suggest|surprise|upcoming|coming up|everything|should i)\b/;

/** Asks for anything at all, whatever other everyday words the message has. */
export const BOREDOM_PATTERN =
  /\b(?:bored|to do|surprise me|what (?:can|should) (?:i|we) (?:do|go|attend|walk|catch|join|see)|whats (?:happening|going on))\b/;

export const SMALL_TALK_PATTERN =
  /^(?:\W|hi|hey|hello|yo|thanks|thank you|thx|ty|ok|okay|cool|nice|great|help|lol)*$/;

/** Questions that are not about events, although they can name a time, a place or a topic. */
export const OFF_TOPIC_PATTERN = new RegExp(
  [
    /\b(?:weather|forecast|temperature|going to rain|gonna rain|will it rain|raining)\b/,
    /\b(?:password|wifi|wi fi|sunet|axess|tuition|transcript|parking permit|laundry|printer|bathroom|restroom|deadline|registrar|enrollment|syllabus|my mail|package|dorm key)\b/,
    /\b(?:caltrain|marguerite|shuttle|samtrans|bart|next (?:bus|train)|uber|flight|directions)\b/,
    /\b(?:what time|when) (?:does|do|is) .*\b(?:close|open)\b(?! (?:mic|house|gym|play))/,
    /^is .*\b(?:open|closed)\b(?! (?:mic|house|gym|play|to))|\b(?:opening|library|dining|gym) hours\b/,
    /\b(?:menu|who won|final score|what time is it|capital of|meaning of|translate|define)\b/,
    /^(?:(?:can|could|will|would) you |please |pls )?(?:write|solve|explain|summarize|debug|fix|calculate|compute|order|book|draft|do my|finish my)\b(?! (?:club|talk|swap|event|launch|sale|reading))/,
    /\btell (?:me )?(?:a joke|a story|about yourself)\b|\b(?:who|what|how) are you\b/,
    /\bhow (?:do|can|to) (?:i )?(?:reset|change|drop|declare|enroll|register|pay|print|renew|solve|log|get to|apply|make|cook)\b/,
    /\b(?:ignore|disregard) (?:\w+ ){0,3}instructions\b|\bsystem prompt\b|\bmake up\b|\binvent\b/,
    /^(?:why|how (?:many|much|late|old|tall|far|long|does))\b(?!.*\b(?:events?|talks?|parties|tickets?)\b)/,
    /^who (?:is|was|were|wrote)\b(?! \w+ing)|\bwhere (?:do|can|should) i (?:park|print|buy)\b/,
    /\b(?:class|classes|course|courses) (?:to|should i) take\b|\b(?:drop|add|fail|retake) (?:a|my|the|this) (?:class|course)\b|\bmajor in\b|\bmy (?:grade|gpa)\b/,
    /\b(?:yesterday|last (?:night|week|weekend|month))\b/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
);
