import { describe, expect, it } from 'vitest';

import { BART_STATION, buildRoute } from '../testing/map-builders';
import { CAMPUS_REGION, getStreetRegion } from './region';
import { getRouteLines, selectPolylines } from './route-lines';

const lines = [buildRoute(), buildRoute({ id: 'marguerite:x' })].flatMap(getRouteLines);

describe('selectPolylines', () => {
  it('draws every line alike without a selection', () => {
    const polylines = selectPolylines(lines, CAMPUS_REGION, null);

    expect(polylines.map((line) => line.emphasis)).toEqual(['normal', 'normal']);
  });

  it('draws the selected route last and dims the others', () => {
    expect(selectPolylines(lines, CAMPUS_REGION, 'marguerite:p')).toMatchObject([
      { id: 'marguerite:x:0', emphasis: 'dimmed' },
      { id: 'marguerite:p:0', emphasis: 'highlighted' },
    ]);
  });

  it('omits lines outside the region', () => {
    expect(selectPolylines(lines, getStreetRegion(BART_STATION), null)).toEqual([]);
  });
});
