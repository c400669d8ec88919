import { TEST_NOW } from '@quadhop/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import { CAPTURES, createCapturedGtfs } from './captured-gtfs';
import { Simulation } from './simulation';

describe('a captured schedule', () => {
  it.each(Object.values(CAPTURES))('from $directory runs trips after it has expired', (capture) => {
    const simulation = new Simulation(createCapturedGtfs(capture), { hasCancellations: false });

    expect(simulation.getState(TEST_NOW.getTime()).trips.length).toBeGreaterThan(5);
  });
});
