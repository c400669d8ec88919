import { expect, test } from 'vitest';

import { getVibe } from './vibe';

test.each([
  ['Lecture/Presentation/Talk', 'Pizza and Jazz', 'talk'],
  ['Exhibition', 'A History of Football', 'other'],
  ['Social Event/Reception', 'Open House', 'party'],
  ['Social Event/Reception', 'Boba Mixer', 'party'],
  ['Social Event/Reception', 'Football vs Cal', 'sports'],
  ['Social Event/Reception', 'Welcome Lunch', 'food'],
  ['Workshop', 'Zotero in an Hour', 'study'],
  ['Performance', 'Festival of Carols', 'music'],
  ['Performance', 'Improv Night', 'other'],
  ['Meeting', 'Friendsgiving Dinner', 'food'],
])('gives the type %j with the title %j the vibe %s', (type, title, expectedVibe) => {
  expect(getVibe([type], title, '')).toBe(expectedVibe);
});

test('reads the description when the title says nothing', () => {
  expect(getVibe([], 'Think Tank', 'Speaker: Ana Ruiz')).toBe('talk');
});

test('ignores a passing word in the description', () => {
  expect(getVibe([], 'Town Hall', 'We meet after lunch, near the music building.')).toBe('other');
});
