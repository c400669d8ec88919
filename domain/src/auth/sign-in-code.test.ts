import { expect, it } from 'vitest';

import { TEST_NOW } from '../testing/builders';
import { addMilliseconds } from '../time/durations';
import { getCodeDigits, getResendWaitSeconds } from './sign-in-code';

it.each([
  ['012 345', '012345'],
  ['Your Quadhop sign-in code is 012345. It expires in 10 minutes.', '012345'],
  ['12a', '12'],
])('reads the digits of "%s"', (text, expectedDigits) => {
  expect(getCodeDigits(text)).toBe(expectedDigits);
});

it.each([
  [-500, 30],
  [0, 30],
  [29_999, 1],
  [30_000, 0],
  [90_000, 0],
])('waits, %i ms after a code is sent, for %i more seconds', (elapsedMs, expectedSeconds) => {
  const now = addMilliseconds(TEST_NOW, elapsedMs);
  expect(getResendWaitSeconds(TEST_NOW, now)).toBe(expectedSeconds);
});
