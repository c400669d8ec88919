import type { TopicDefinition, TopicDefinitions } from './topic';

function defineGenre(names: string, lists: TopicDefinition = {}): TopicDefinition {
  return { names, excludedVibes: ['talk', 'study', 'sports'], ...lists };
}

function defineActivity(names: string, lists: TopicDefinition = {}): TopicDefinition {
  return { names, excludedVibes: ['talk', 'study'], ...lists };
}

/** Things to do or see. A talk that only discusses one of them does not match. */
export const ACTIVITY_TOPICS: TopicDefinitions = {
  jazz: defineGenre('jazz', {
    clues: 'bebop, big band, coltrane, ellington, miles davis, bossa nova, mingus, swing band',
    exceptions: 'jazz up',
  }),
  'classical music': defineGenre('classical', {
    clues: `chamber music, chamber group, string quartet, baroque, concerto, sonata, fugue, opera,
      bach, mozart, beethoven, brahms, chopin, schubert, haydn, debussy, mahler, handel, vivaldi,
      tchaikovsky, dvorak, ravel, liszt, rachmaninoff, organ recital, piano recital, cello, violin,
      harpsichord, requiem, early music, wind ensemble, aria`,
    includes: ['orchestra'],
  }),
  orchestra: defineGenre('orchestra, symphony, orchestral, philharmonic, symphonic'),
  'a cappella': defineGenre('a cappella, acapella, a capella, acappella'),
  choirs: defineGenre('choir, choral, chorus, chorale'),
  singing: defineGenre('sing, singing, singer, vocal', {
    clues: 'karaoke, sing along, open mic',
    includes: ['a cappella', 'choirs'],
  }),
  piano: defineGenre('piano, pianist'),
  'rock music': defineGenre('rock, punk, indie, garage band', {
    requests: 'indie rock, alt rock',
    clues: 'battle of the bands, grunge, emo, metal band, shoegaze',
    exceptions: 'rock climbing, rock wall, indie film, indie game',
  }),
  'hip-hop': defineActivity('hip hop, hiphop, rap, rapper', { clues: 'cypher, emcee, beatbox' }),
  'electronic music': defineGenre('edm, techno, house music, dj, electronic music', {
    requests: 'electronic',
    clues: 'rave, dubstep, synth, trance, drum and bass, silent disco',
  }),
  'folk music': defineGenre('folk, acoustic, bluegrass', { clues: 'singer songwriter, banjo' }),
  'K-pop': defineActivity('k pop, kpop'),
  'open mics': defineGenre('open mic, open mike, open stage'),
  dancing: defineActivity('dance, dancing, dancer', {
    requests: 'boogie, groove, bust a move, shake it, twerk, cut a rug',
    clues: `salsa, bachata, tango, waltz, ballroom, ballet, lindy hop, choreography, bhangra,
      breakdance, flamenco, folklorico, two step, disco, dj, east coast swing, west coast swing`,
    exceptions: 'and salsa, salsa bar',
    excludedVibes: ['talk', 'study', 'food'],
  }),
  theater: defineGenre('theater, theatre, stage play, a play, theatrical, musical theater', {
    requests: 'drama, acting, plays, a musical, musicals, broadway',
    clues: `shakespeare, playwright, one act, staged reading, monologue, the musical, a musical,
      student production, hamlet, macbeth, twelfth night, cast of, the cast, two act, new play`,
    exceptions: 'movie theater',
  }),
  comedy: defineGenre('comedy, comedian, stand up, standup, improv', {
    requests: 'funny, laugh, humor, joke, hilarious, make me laugh',
    clues: 'comics, sketch show, sketch group, sketch troupe, audience suggestion, punchline',
  }),
  films: {
    names: 'film, movie, screening, cinema, flick, film screening, movie night',
    clues:
      'documentary, big screen, short film, shorts, double feature, subtitles, filmmaker, 35mm',
    exceptions: `health screening, cancer screening, pressure screening, thin film, film camera,
      film score, film music, movie score, drug screening`,
    excludedVibes: ['sports', 'study', 'party'],
  },
  anime: { names: 'anime, manga', clues: 'ghibli, miyazaki, cosplay' },
  exhibitions: {
    names: 'exhibition, exhibit, gallery, museum, art show, galleries',
    clues: 'on view, retrospective, installation, curator',
    excludedVibes: ['sports', 'study', 'party', 'music'],
  },
  art: {
    names: 'art, artwork, visual art, fine art',
    requests: 'artsy, artistic, arty',
    clues: 'sculpture, printmaking, etching, lithograph, woodcut, mural, portrait, rodin, collage',
    exceptions: 'state of the art, martial art, the art of, liberal art, performing art',
    includes: ['exhibitions', 'painting', 'drawing', 'pottery', 'photography'],
    excludedVibes: ['sports', 'study', 'party', 'music'],
  },
  painting: defineActivity('paint, painting, painter', { clues: 'watercolor, acrylic, easel' }),
  drawing: defineActivity('drawing, sketching, illustration', {
    requests: 'draw, sketch, doodle',
    clues: 'sketchbook, charcoal, live model',
    exceptions: 'drawing on, drawing from, prize drawing',
  }),
  pottery: defineActivity('pottery, ceramic, clay', { clues: 'wheel throwing, kiln, glazing' }),
  photography: {
    names: 'photography, photographer, photograph, photo walk',
    requests: 'photo, camera, take pictures',
    clues: 'darkroom, dslr, camera',
  },
  knitting: defineActivity('knit, knitting, crochet, crocheting, yarn, fiber art'),
  crafts: defineActivity('craft, crafting, diy, arts and crafts, makerspace', {
    requests: 'crafty, make something, make stuff, creative, with my hands, maker',
    clues: `sewing, embroidery, origami, zine, collage, woodworking, bead, jewelry making, tie dye,
      screen printing, bookbinding, 3d printing, laser cutter, calligraphy, soldering, watercolor`,
    exceptions: 'craft beer',
    includes: ['knitting', 'pottery'],
  }),
  poetry: { names: 'poetry, poem, poet, spoken word, poetry slam', clues: 'haiku, sonnet' },
  books: {
    names: 'book club, literature, literary, book talk, book launch, author talk, author reading',
    requests: 'book, reading, author, novel, bookworm, bookish',
    clues: `novelist, memoir, new book, new novel, debut novel, short story, book signing, book swap,
      book sale, reads from, silent reading, bring a book`,
    includes: ['poetry'],
  },
  writing: {
    names: 'writing, writer, essay',
    requests: 'write, paper, pwr, thesis, proofread',
    clues: 'dissertation, thesis, draft, screenwriting, manuscript',
  },
  'board games': defineActivity('board game, boardgame, tabletop, card game', {
    clues: 'catan, codenames, scrabble, mahjong, ticket to ride, wingspan, game night, meeple',
  }),
  'role-playing games': defineActivity('dnd, d&d, dungeons and dragons, dungeons & dragons, rpg'),
  chess: defineActivity('chess', { clues: 'grandmaster, checkmate, bughouse' }),
  'video games': defineActivity('video game, videogame, gaming, esports, e sports, gamer', {
    clues: `smash bros, super smash, mario kart, nintendo, league of legends, valorant, minecraft,
      lan party, console, controller, playstation, xbox, arcade`,
  }),
  trivia: defineActivity('trivia, quiz, pub quiz, quiz bowl', { clues: 'jeopardy, kahoot' }),
  'game nights': defineActivity('game night', {
    requests: 'play games, games night',
    clues: 'poker, bingo, puzzle, scavenger hunt, escape room',
    includes: ['board games', 'role-playing games', 'chess', 'video games', 'trivia'],
  }),
  cooking: defineActivity('cooking, baking, culinary, cooking class', {
    requests: 'cook, bake',
    clues: 'recipe, teaching kitchen, from scratch, knead, you make, make your own, knife skills',
    excludedVibes: ['talk', 'study', 'music', 'sports', 'party'],
  }),
  coffee: defineActivity('coffee, espresso, latte, cold brew, cappuccino', {
    requests: 'caffeine',
  }),
  boba: defineActivity('boba, bubble tea, milk tea, pearl tea, tapioca'),
  pizza: { names: 'pizza', requests: 'za, slice', clues: 'pepperoni, slices' },
  barbecue: defineActivity('barbecue, bbq, cookout, barbeque', { clues: 'grill, grilling' }),
  donuts: { names: 'donut, doughnut' },
  'ice cream': { names: 'ice cream, icecream, gelato, sundae, froyo, frozen yogurt' },
  dessert: defineActivity('dessert, sweets, baked goods', {
    requests: 'sweet, sweet tooth, sweet treat, sugar',
    clues: 'cookie, brownie, cake, cupcake, pastry, chocolate, pie, churro, mochi, smores, candy',
    includes: ['donuts', 'ice cream'],
  }),
  'vegetarian food': { names: 'vegetarian, vegan, plant based, veggie, meatless' },
  'gluten-free food': { names: 'gluten free' },
  markets: defineActivity('flea market, thrift, thrifting, swap, bazaar, secondhand, second hand', {
    requests: 'market, shop, shopping',
    clues: 'farmers market, night market, makers market, craft fair, vendor, vintage, pop up shop',
  }),
  giveaways: defineActivity('giveaway, swag, merch, freebie', {
    requests: 'goodies',
    clues: 'free t shirt, free shirt, free sticker, raffle, giving away, handing out, free tote',
  }),
  volunteering: defineActivity('volunteer, volunteering, community service, service project', {
    requests: 'give back, giving back, help out, do some good, charity, public service, service',
    clues: `cleanup, clean up, food bank, food drive, blood drive, habitat restoration, workday,
      tree planting, pack meals, meal packing, care package, soup kitchen, day of service`,
  }),
  'blood drives': { names: 'blood drive, donate blood, give blood, blood donation, bloodmobile' },
  gardening: defineActivity('garden, gardening, planting', {
    requests: 'plant, farm, farming',
    clues: 'succulent, seedling, compost, weeding, houseplant, educational farm',
  }),
  birding: defineActivity('birding, birdwatching, bird watching, bird walk, bird'),
  dogs: defineActivity('dog, puppy, pup, doggo, canine', {
    clues: 'retriever, labrador, beagle, corgi, terrier, poodle, paws',
    exceptions: 'hot dog, downward dog',
  }),
  animals: defineActivity('animal, pet, petting zoo', {
    clues: 'kitten, cat, llama, goat, bunny, alpaca, horse, wildlife',
    includes: ['dogs', 'birding'],
  }),
  stargazing: defineActivity('stargazing, star gazing, star party, stargaze, observatory', {
    requests: 'stars, look at stars, see the stars, night sky',
    clues: 'telescope, meteor shower, constellation, night sky',
  }),
  meditation: defineActivity('meditation, meditate, mindfulness, meditating', {
    requests: 'mindful, zen',
    clues: 'breathwork, sound bath, guided breathing, contemplative, body scan, zazen',
  }),
  'ways to unwind': defineActivity('relax, relaxing, relaxation, unwind, destress, de stress', {
    requests: `stress, stressed, stressed out, stress relief, anxious, overwhelmed, burnt out,
      burned out, burnout, calm, calming, calm down, decompress, chill out, peaceful, self care,
      clear my head, wind down, recharge`,
    clues: 'stress, therapy dog, massage, restorative, self care, calm, puppy, coloring',
    includes: ['meditation', 'yoga'],
    excludedVibes: ['talk', 'study', 'party'],
  }),
  hackathons: { names: 'hackathon, hack night, hack day, game jam, datathon, treehacks' },
};
