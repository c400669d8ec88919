import { describe, expect, it } from 'vitest';

import { CODE_COOLDOWN_MS, isRepeatSighting, recordSighting } from './scan-filter';

const sightings = recordSighting(new Map(), 'first', 0);

describe('isRepeatSighting', () => {
  it('ignores a code at the end of its cooldown', () => {
    expect(isRepeatSighting(sightings, 'first', CODE_COOLDOWN_MS)).toBe(true);
  });

  it('accepts a code 1 ms after its cooldown', () => {
    expect(isRepeatSighting(sightings, 'first', CODE_COOLDOWN_MS + 1)).toBe(false);
  });

  it('accepts another code at once', () => {
    expect(isRepeatSighting(sightings, 'second', 0)).toBe(false);
  });
});

describe('recordSighting', () => {
  it('extends the cooldown of a code that stays in view', () => {
    const laterSightings = recordSighting(sightings, 'first', CODE_COOLDOWN_MS);

    expect(isRepeatSighting(laterSightings, 'first', 2 * CODE_COOLDOWN_MS)).toBe(true);
  });

  it('keeps both of two codes that are in view together', () => {
    expect([...recordSighting(sightings, 'second', 1).keys()]).toEqual(['first', 'second']);
  });

  it('drops a code whose cooldown is over', () => {
    const laterSightings = recordSighting(sightings, 'second', CODE_COOLDOWN_MS + 1);

    expect([...laterSightings.keys()]).toEqual(['second']);
  });
});
