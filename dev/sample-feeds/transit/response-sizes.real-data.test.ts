import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import { describe, expect, it } from 'vitest';

import { createRushHourView } from './captured-operators';
import { measureResponseSizes } from './response-sizes';

describe('with the captured schedules at rush hour', () => {
  const sizes = measureResponseSizes(OPERATOR_IDS.map(createRushHourView));

  it('the network is at most 300 kB gzipped', () => {
    expect(sizes.networkByteCount).toBeLessThanOrEqual(300_000);
  });

  it('a snapshot of every vehicle and 20 busy stops is at most 10 kB gzipped', () => {
    expect(sizes.vehicleCount).toBeGreaterThan(200);
    expect(sizes.snapshotByteCount).toBeLessThanOrEqual(10_000);
  });
});
