import { describe, expect, it } from 'vitest';

import { getDistanceMeters } from '../geo/distance';
import { BART_STATION, buildRoute, OVAL_STOP } from '../testing/map-builders';
import { CAMPUS_REGION, getStreetRegion } from './region';
import { getRouteLines, selectPolylines, shiftToLane } from './route-lines';

const lines = getRouteLines([buildRoute(), buildRoute({ id: 'marguerite:x' })]);

describe('getRouteLines', () => {
  it('gives routes that share a stop different lanes', () => {
    expect(lines.map((line) => line.lane)).toEqual([0, 1]);
  });

  it('leaves a route that shares no stop on its street', () => {
    const variants = buildRoute().variants.map((variant) => ({ ...variant, stopIds: ['other'] }));

    const separateLines = getRouteLines([buildRoute(), buildRoute({ variants })]);

    expect(separateLines.map((line) => line.lane)).toEqual([0, 0]);
  });
});

describe('shiftToLane', () => {
  it.each([
    [15, 20],
    [17, 5],
  ])('at zoom %i moves the second lane by %i metres', (zoom, expectedMeters) => {
    const { points } = shiftToLane({ ...lines[1], points: [OVAL_STOP] }, zoom);

    expect(getDistanceMeters(points[0], OVAL_STOP)).toBeCloseTo(expectedMeters, 0);
  });
});

describe('selectPolylines', () => {
  it('draws every line alike without a selection', () => {
    const polylines = selectPolylines(lines, [], CAMPUS_REGION);

    expect(polylines.map((line) => line.emphasis)).toEqual(['normal', 'normal']);
  });

  it('draws the selected route last and dims the others', () => {
    expect(selectPolylines(lines, getRouteLines([buildRoute()]), CAMPUS_REGION)).toMatchObject([
      { id: 'marguerite:x:0', emphasis: 'dimmed' },
      { id: 'marguerite:p:0', emphasis: 'highlighted' },
    ]);
  });

  it('omits lines outside the region', () => {
    expect(selectPolylines(lines, [], getStreetRegion(BART_STATION))).toEqual([]);
  });
});
