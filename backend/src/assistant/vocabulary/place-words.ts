/** Short names, each with the words of the venue names that it stands for, best first. */
export const VENUE_ALIASES: Record<string, string[]> = {
  memchu: ['memorial church'],
  'mem chu': ['memorial church'],
  memaud: ['memorial auditorium', 'memorial hall'],
  'mem aud': ['memorial auditorium', 'memorial hall'],
  tmu: ['tresidder'],
  tres: ['tresidder'],
  tressy: ['tresidder'],
  'student union': ['tresidder'],
  'coffee house': ['coho'],
  coffeehouse: ['coho'],
  coho: ['coho', 'coffee house'],
  dink: ['dinkelspiel'],
  lks: ['li ka shing'],
  lksc: ['li ka shing'],
  'med school': ['school medicine', 'li ka shing'],
  'medical school': ['school medicine', 'li ka shing'],
  gsb: ['graduate school business', 'knight management', 'cemex'],
  'business school': ['graduate school business', 'knight management', 'cemex'],
  'law school': ['law school', 'school law'],
  sls: ['law school', 'school law'],
  aoerc: ['arrillaga outdoor'],
  farrillaga: ['arrillaga outdoor'],
  acsr: ['arrillaga center sports'],
  nearrillaga: ['arrillaga center sports'],
  'rec center': ['recreation center'],
  gym: ['gym', 'gymnasium', 'recreation'],
  museum: ['museum', 'cantor'],
  'art museum': ['cantor'],
  'cs building': ['gates'],
  'engineering quad': ['engineering quad', 'huang'],
  seq: ['engineering quad', 'huang'],
  quad: ['main quad', 'memorial church'],
  'main quad': ['main quad', 'memorial church'],
  'the claw': ['white plaza'],
  ev: ['escondido village', 'evgr'],
  evgr: ['evgr', 'escondido village graduate'],
  'escondido village': ['escondido village', 'evgr'],
  flomo: ['florence moore'],
  lag: ['lagunita'],
  'lake lag': ['lake lagunita'],
  hoovertower: ['hoover tower'],
  hootow: ['hoover tower'],
  dschool: ['hasso plattner', 'd school'],
  tap: ['axe palm'],
  y2e2: ['y2e2', 'yang yamazaki'],
};

/** Venue words that students shorten. */
export const VENUE_WORD_ABBREVIATIONS: Record<string, string> = {
  gymnasium: 'gym',
  lib: 'library',
  aud: 'auditorium',
  bldg: 'building',
  ctr: 'center',
  centre: 'center',
  theatre: 'theater',
  amphitheatre: 'amphitheater',
  mem: 'memorial',
};

/** Words that carry no meaning in a venue name. */
export const VENUE_STOP_WORDS = 'the, of, for, and, at, in, on, a, stanford, university, campus';

/** Words that can trail a venue name in a request without being part of it. */
export const VENUE_TYPE_WORDS = `hall, building, center, auditorium, library, gym, dining, pavilion,
  plaza, field, theater, museum, dorm, area, room`;

/** Means near the member. */
export const NEAR_MEMBER_PHRASES = `near me, nearby, near by, close by, closeby, close to me,
  around me, around here, near here, close to here, next to me, by me, near us, close to us,
  from me, of me, from here, of here, where i am, where im at, my location, my current location,
  my area, my dorm, my room, my place, my office, my apartment, my house, walking distance, walkable,
  closest, nearest, not far, not too far, short walk, quick walk, in the area, my vicinity,
  the vicinity, walk far, walk too far, go far, go too far, nothing far, nothing too far,
  around the corner, i can walk to, closer, near my, close to my, near where i am, close to where i am`;
