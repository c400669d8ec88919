import { describe, expect, it } from 'vitest';

import { TEST_PASS_TOKEN } from '../testing/pass-builders';
import { formatPassCode, parsePassCode } from './pass-code';

describe('formatPassCode', () => {
  it('encodes only the event id and the token', () => {
    expect(formatPassCode({ eventId: 'e1', token: TEST_PASS_TOKEN })).toBe(`e1.${TEST_PASS_TOKEN}`);
  });
});

describe('parsePassCode', () => {
  it('returns the event id and the token', () => {
    expect(parsePassCode(`stanford_1-a.${TEST_PASS_TOKEN}`)).toEqual({
      eventId: 'stanford_1-a',
      token: TEST_PASS_TOKEN,
    });
  });

  it.each([
    ['empty text', ''],
    ['a URL', 'https://quadhop.example/e/abc'],
    ['a missing event id', `.${TEST_PASS_TOKEN}`],
    ['a short token', `e1.${TEST_PASS_TOKEN.slice(1)}`],
    ['a long token', `e1.${TEST_PASS_TOKEN}A`],
    ['a third part', `e1.${TEST_PASS_TOKEN}.x`],
    ['a path as the event id', `a/b.${TEST_PASS_TOKEN}`],
  ])('returns null for %s', (_description, text) => {
    expect(parsePassCode(text)).toBeNull();
  });
});
