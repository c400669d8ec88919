import { expect, test } from 'vitest';

import { readEventSources } from './event-source';

const SOURCE = { id: 'law', name: 'Law', format: 'ical', url: 'https://law.example/?ical=1' };

test('reads the list of sources and paces pages at one a second', () => {
  expect(readEventSources({ EVENT_SOURCES: JSON.stringify([SOURCE]) })).toEqual([
    { ...SOURCE, pageIntervalMs: 1000 },
  ]);
});

test.each([
  ['no value', undefined, 'EVENT_SOURCES'],
  ['text that is not JSON', '[{', 'expected a JSON array'],
  ['an unknown format', JSON.stringify([{ ...SOURCE, format: 'rss' }]), 'EVENT_SOURCES.0.format'],
  ['a misspelled key', JSON.stringify([{ ...SOURCE, fallbackURL: '' }]), 'fallbackURL'],
  ['a repeated id', JSON.stringify([SOURCE, SOURCE]), 'its own id'],
])('refuses %s', (_case, value, expectedMessage) => {
  expect(() => readEventSources({ EVENT_SOURCES: value })).toThrow(expectedMessage);
});
