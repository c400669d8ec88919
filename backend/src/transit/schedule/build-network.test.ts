import { decodePath } from '@quadhop/domain/transit/decode-path';
import { OPERATORS } from '@quadhop/domain/transit/operators';
import { describe, expect, it } from 'vitest';

import { buildScheduleIndex, LINE_TRIP } from '../testing/gtfs-builders';
import { buildOperatorNetwork } from './build-network';

function buildNetwork(...parameters: Parameters<typeof buildScheduleIndex>) {
  return buildOperatorNetwork('samtrans', buildScheduleIndex(...parameters));
}

describe('the network', () => {
  const twoRouteTrips = [
    { id: 't1', stops: 'A 08:10, S1 08:20' },
    { id: 't2', stops: 'S2 08:10, B 08:20', routeId: 'r2' },
  ];

  it('lists served stations, without platforms, with their routes', () => {
    const { stops } = buildNetwork(twoRouteTrips);

    expect(stops.map(({ name, routeIds }) => [name, routeIds])).toEqual([
      ['Stop A', ['samtrans:r1']],
      ['Stop B', ['samtrans:r2']],
      ['Station', ['samtrans:r1', 'samtrans:r2']],
    ]);
  });

  it('gives a route without a colour the operator’s', () => {
    expect(buildNetwork(twoRouteTrips).routes.map((route) => route.color)).toEqual([
      '#B3362C',
      OPERATORS.samtrans.color,
    ]);
  });

  it('leaves out a route without trips', () => {
    expect(buildNetwork([LINE_TRIP]).routes).toMatchObject([{ id: 'samtrans:r1' }]);
  });

  it('has a variant per direction and branch, and none for a short run', () => {
    const { routes } = buildNetwork([
      LINE_TRIP,
      { id: 'short', stops: 'A 09:00, B 09:10', headsign: 'Short' },
      { id: 'branch', stops: 'A 09:00, B 09:10, G 09:20', headsign: 'Branch' },
      { id: 'return', stops: 'B 09:00, A 09:10', headsign: 'Return', directionId: 1 },
    ]);

    expect(routes[0].variants.map((variant) => variant.headsign)).toEqual([
      'Uptown',
      'Branch',
      'Return',
    ]);
  });

  it('draws a shape in sequence order without its collinear points', () => {
    const { routes } = buildNetwork([LINE_TRIP], {
      'trips.txt': 'route_id,service_id,trip_id,shape_id\nr1,daily,t1,s',
      'shapes.txt':
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,37.42,-122.16,10\ns,37.4,-122.17,1\ns,37.41,-122.17,2\ns,37.42,-122.17,3',
    });

    expect(decodePath(routes[0].variants[0].encodedPath)).toEqual([
      { lat: 37.4, lng: -122.17 },
      { lat: 37.42, lng: -122.17 },
      { lat: 37.42, lng: -122.16 },
    ]);
  });

  it('joins the stops when the feed has no shapes', () => {
    const { routes } = buildNetwork([LINE_TRIP]);

    expect(decodePath(routes[0].variants[0].encodedPath)).toEqual([
      { lat: 37.4, lng: -122.17 },
      { lat: 37.44, lng: -122.17 },
    ]);
  });
});
