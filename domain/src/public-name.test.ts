import { describe, expect, it } from 'vitest';

import { publicNameSchema } from './public-name';

describe('publicNameSchema', () => {
  it.each([
    'Siobhán O’Neill-Núñez',
    'Nguyễn Thị Minh',
    'Leilani Kaʻaihue',
    'अनन्या शर्मा',
    'علی\u200Cرضا',
    '迪丽热巴·迪力木拉提',
    'C++ & Coffee (Class of ’28)',
  ])('accepts %s', (name) => {
    expect(publicNameSchema.parse(name)).toBe(name);
  });

  it('collapses spaces that would push a word onto the next line', () => {
    expect(publicNameSchema.parse(' Jazz \u3000\u00A0  Society ')).toBe('Jazz Society');
  });

  it.each([
    ['a check mark', 'Jazz Society ✓'],
    ['a check mark emoji', 'Jazz Society ✅'],
    ['a letter shaped like a check mark', 'Jazz Society \uAA9C'],
    ['a letter drawn as an emoji', 'Jazz Society \u2139\uFE0F'],
    ['an enclosing circle', 'Jazz Society v\u20DD'],
    ['a glyph of the icon font', 'Jazz Society \uF21E'],
    ['the spoken label of the badge', 'Jazz Society, VERIFIED club'],
    ['a line feed', 'Jazz Society\nOfficial'],
    ['a line separator', 'Jazz Society\u2028Official'],
    ['a next-line control', 'Jazz Society\u0085Official'],
    ['a direction override', 'Jazz \u202ESociety'],
    ['the separator of a byline', 'Ada · Official'],
    ['an invisible letter', '\u3164'],
    ['an invisible word', 'Ada \u200D Official'],
    ['stacked marks', `Ada${'\u0316'.repeat(5)}`],
  ])('refuses %s', (_, name) => {
    expect(publicNameSchema.safeParse(name).success).toBe(false);
  });
});
