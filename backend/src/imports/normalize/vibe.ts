import type { Vibe } from '@quadhop/domain/events/event';

type VibeRule = readonly [Vibe, RegExp];

/** The first rule that matches any of a record's types decides. */
const TYPE_RULES: VibeRule[] = [
  ['talk', /lecture|\btalks?\b|seminar|conference|symposium|colloqui|speaker|defense|panel/i],
  ['sports', /sport|fitness|athletic/i],
  ['music', /music|concert/i],
  ['food', /food|dining/i],
  ['other', /exhibition|\btours?\b|film|screening|dates$|religious|support/i],
  ['study', /workshop|training|\bstudy\b/i],
  ['party', /\bsocial\b(?! (?:justice|science))|reception|\bpart(?:y|ies)\b/i],
  ['music', /performance/i],
];

/** Calendars file a football game under "Social" and a talk under "Workshop". */
const TITLE_OVERRIDES: Partial<Record<Vibe, Vibe[]>> = {
  party: ['food', 'sports', 'music'],
  study: ['talk'],
  music: ['other'],
};

const TITLE_RULES: VibeRule[] = [
  [
    'other',
    /\b(?:deadlines?|exhibitions?|tours?|auditions?|main stage|staged reading|comedy|improv)\b/i,
  ],
  [
    'talk',
    /\b(?:talks?|lectures?|lectureship|presents(?=,)|seminars?|colloquium|symposium|panel|keynote|conference|conversation with|in conversation|grand rounds|defense)\b/i,
  ],
  [
    'music',
    /\b(?:concerts?|recital|jazz|orchestra|symphony|philharmonia|choir|chorale|a cappella|quartet|ensemble|open mic|karaoke|opera|music)\b/i,
  ],
  [
    'sports',
    /\b(?:soccer|football|basketball|volleyball|baseball|softball|hockey|tennis|lacrosse|rugby|water polo|swimming|golf|cross country|pickleball|yoga|pilates|zumba|cycling|hike|5k|fun run|intramurals?|workout)\b/i,
  ],
  [
    'party',
    /\b(?:party|mixer|reception|celebration|festival|gala|happy hour|game night|trivia|social(?! [a-z]))\b/i,
  ],
  [
    'food',
    /\b(?:food|pizza|lunch|luncheon|dinner|breakfast|brunch|bbq|barbecue|picnic|potluck|pancakes|boba|coffee|ice cream|tasting|farmers['’]? market)\b/i,
  ],
  [
    'study',
    /\b(?:study|workshop|tutoring|office hours|review session|hackathon|bootcamp|reading group|writing)\b/i,
  ],
];

/** Descriptions mention many things in passing, so only unmistakable phrases count there. */
const DESCRIPTION_RULES: VibeRule[] = [
  ['food', /\bfree (?:food|pizza|lunch|dinner|boba)\b/i],
  ['music', /\b(?:live music|concert|recital)\b/i],
  [
    'talk',
    /\b(?:this (?:talk|lecture|seminar)\b|speakers?:)|(?:^|\n)abstract\b(?! (?:art|paint))/i,
  ],
];

function findVibe(rules: VibeRule[], texts: string[]): Vibe | undefined {
  return rules.find(([, pattern]) => texts.some((text) => pattern.test(text)))?.[0];
}

/** Derives the vibe from the source's types, then from keywords. */
export function getVibe(types: string[], title: string, description: string): Vibe {
  const typeVibe = findVibe(TYPE_RULES, types);
  const titleVibe = findVibe(TITLE_RULES, [title]);
  if (!typeVibe) return titleVibe ?? findVibe(DESCRIPTION_RULES, [description]) ?? 'other';
  return titleVibe && TITLE_OVERRIDES[typeVibe]?.includes(titleVibe) ? titleVibe : typeVibe;
}
