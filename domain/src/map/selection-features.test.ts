import { describe, expect, it } from 'vitest';

import { buildVenue, TEST_NOW } from '../testing/builders';
import {
  buildArrival,
  buildNetwork,
  buildVehicle,
  OVAL_STOP,
  TERMINAL_STOP,
} from '../testing/map-builders';
import type { MapData } from './map-data';
import { indexNetwork } from './network-index';
import { CAMPUS_REGION, getStreetRegion, isInRegion, scaleRegion } from './region';
import { getTripSelection } from './selection';
import { getSelectedItems, getSelectionRegion } from './selection-features';

const vehicle = { ...buildVehicle(), operatorId: 'marguerite' as const };
const data: MapData = {
  network: indexNetwork(buildNetwork()),
  vehicles: [vehicle],
  venues: [buildVenue()],
  events: [],
};
const stopSelection = { kind: 'stop', stopId: OVAL_STOP.id } as const;
const tripSelection = getTripSelection('marguerite', OVAL_STOP.id, buildArrival());

describe('getSelectionRegion', () => {
  it('centres on a stop and keeps a close zoom level', () => {
    expect(getSelectionRegion(stopSelection, data, CAMPUS_REGION)).toEqual({
      ...CAMPUS_REGION,
      lat: OVAL_STOP.lat,
      lng: OVAL_STOP.lng,
    });
  });

  it('zooms in on a stop from far away', () => {
    const region = getSelectionRegion(stopSelection, data, scaleRegion(CAMPUS_REGION, 10));

    expect(region).toEqual(getStreetRegion(OVAL_STOP));
  });

  it.each([
    ["a departure's stop and vehicle", tripSelection, [OVAL_STOP, vehicle]],
    [
      "a route's stops",
      { kind: 'route', routeId: 'marguerite:p', variantIndex: 0 } as const,
      [OVAL_STOP, TERMINAL_STOP],
    ],
  ])('holds %s', (_, selection, expectedPoints) => {
    const region = getSelectionRegion(selection, data, CAMPUS_REGION);

    expect(expectedPoints.map((point) => isInRegion(point, region))).toEqual([true, true]);
  });

  it('is null for a venue that has not loaded', () => {
    expect(getSelectionRegion({ kind: 'venue', venueId: 'other' }, data, CAMPUS_REGION)).toBeNull();
  });
});

describe('getSelectedItems', () => {
  it('highlights a venue', () => {
    const items = getSelectedItems({ kind: 'venue', venueId: 'green-library' }, data, TEST_NOW);

    expect(items.map((item) => item.marker.id)).toEqual(['venue:green-library', 'highlight']);
  });

  it("shows a departure's stop and vehicle", () => {
    expect(getSelectedItems(tripSelection, data, TEST_NOW)).toMatchObject([
      { marker: { icon: 'stop-selected' } },
      { marker: { id: 'vehicle:marguerite:bus-1' } },
    ]);
  });

  it("does not take another operator's vehicle with the same trip id", () => {
    const vehicles = [{ ...vehicle, operatorId: 'caltrain' as const }];

    expect(getSelectedItems(tripSelection, { ...data, vehicles }, TEST_NOW)).toHaveLength(1);
  });
});
