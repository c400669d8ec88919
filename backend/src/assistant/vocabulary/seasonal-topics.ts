import type { TopicDefinitions } from './topic';

/** Holidays and campus traditions, whose events seldom name them. */
export const SEASONAL_TOPICS: TopicDefinitions = {
  Halloween: {
    names: 'halloween, spooky, halloweekend',
    requests: 'spooky season, scary, creepy',
    clues: `costume, pumpkin, jack o lantern, haunted, trick or treat, horror, ghost story, ghost tour,
      monster mash, zombie`,
  },
  Thanksgiving: { names: 'thanksgiving, friendsgiving', clues: 'turkey trot, turkey dinner' },
  'winter holidays': {
    names: 'christmas, xmas, holiday',
    requests: 'festive, holiday season',
    clues: 'carol, caroling, hanukkah, kwanzaa, gingerbread, ornament, nutcracker, santa, messiah',
    exceptions: 'santa clara, santa cruz, santa barbara, billie holiday',
  },
  'Valentine’s Day': {
    names: 'valentine, valentines day, galentine',
    requests: 'vday',
    clues: 'cupid, love song, speed dating',
  },
  'Earth Day': { names: 'earth day, earth week, earth month' },
  'Day of the Dead': {
    names: 'day of the dead, dia de los muertos',
    clues: 'ofrenda, sugar skull',
  },
  Diwali: { names: 'diwali, deepavali, festival of lights', clues: 'diya, rangoli' },
  Ramadan: { names: 'ramadan, iftar, eid', clues: 'suhoor, break the fast' },
  graduation: { names: 'graduation, commencement', clues: 'baccalaureate, wacky walk' },
};
