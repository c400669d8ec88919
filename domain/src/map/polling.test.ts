import { describe, expect, it } from 'vitest';

import { getPollDelayMs, MAX_POLL_DELAY_MS } from './polling';

describe('getPollDelayMs', () => {
  it.each([
    [0, 10_000],
    [1, 20_000],
    [3, 80_000],
    [4, MAX_POLL_DELAY_MS],
    [5000, MAX_POLL_DELAY_MS],
  ])('after %i failures returns %i ms', (failureCount, expectedDelayMs) => {
    expect(getPollDelayMs(10_000, failureCount)).toBe(expectedDelayMs);
  });
});
