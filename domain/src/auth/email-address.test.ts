import { describe, expect, it } from 'vitest';

import { emailAddressSchema, isUniversityAddress } from './email-address';

describe('emailAddressSchema', () => {
  it('trims and lower-cases an address', () => {
    expect(emailAddressSchema.parse('  Maya.O@Stanford.EDU\n')).toBe('maya.o@stanford.edu');
  });

  it.each([
    ['an empty text', ''],
    ['a name without a domain', 'maya'],
    ['a comma-separated list', 'a@example.com,b@stanford.edu'],
    ['a space-separated list', 'a@example.com b@stanford.edu'],
    ['a display name', 'Maya <maya@stanford.edu>'],
    ['a + alias', 'maya+2@stanford.edu'],
    ['a quoted local part', '"a@example.com"@stanford.edu'],
    ['a percent route', 'a%example.com@stanford.edu'],
    ['a header after a line break', 'maya@stanford.edu\nBcc: a@example.com'],
    ['an address over 254 characters', `${'a'.repeat(242)}@stanford.edu`],
  ])('refuses %s', (_description, text) => {
    expect(emailAddressSchema.safeParse(text).success).toBe(false);
  });
});

describe('isUniversityAddress', () => {
  it('accepts any domain of the list', () => {
    expect(isUniversityAddress('a@slac.stanford.edu', ['stanford.edu', 'slac.stanford.edu'])).toBe(
      true,
    );
  });

  it.each(['alumni.stanford.edu', 'notstanford.edu', 'stanford.edu.example.com'])(
    'refuses %s',
    (domain) => {
      expect(isUniversityAddress(`maya@${domain}`, ['stanford.edu'])).toBe(false);
    },
  );
});
