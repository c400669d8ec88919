import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getPlainText, shortenText } from './plain-text';

describe('getPlainText', () => {
  test.each([
    ['Q&amp;A at the caf&eacute; &#8212; free', 'Q&A at the café — free'],
    ['<p>First</p><p>Second<br/>line</p>', 'First\n\nSecond\nline'],
    ['<ul><li>Tea</li><li>Cake</li></ul>', '• Tea\n• Cake'],
    ['<style>p { color: red }</style>Hi<script>alert(1)</script>', 'Hi'],
    ['two\u00a0 \t words\u200b', 'two words'],
  ])('turns %j into %j', (html, expectedText) => {
    expect(getPlainText(html)).toBe(expectedText);
  });

  test.each(['p < 0.05 and n > 30', 'Ask <ana@example.org>', 'https://x.example/?a=1&copy=2'])(
    'leaves %j as it is',
    (text) => {
      expect(getPlainText(text)).toBe(text);
    },
  );
});

describe('shortenText', () => {
  test('leaves a text of exactly the limit', () => {
    expect(shortenText('one two three', 13)).toBe('one two three');
  });

  test('cuts a longer text at a word, without its trailing comma', () => {
    expect(shortenText('one two, three', 13)).toBe('one two…');
  });

  test('never exceeds the limit or splits a character', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.integer({ min: 3, max: 12 }),
        (text, limit) => {
          const shortenedText = shortenText(text, limit);
          expect(shortenedText.length).toBeLessThanOrEqual(limit);
          expect(shortenedText).not.toMatch(/\p{Surrogate}/u);
        },
      ),
      { seed: 1 },
    );
  });
});
