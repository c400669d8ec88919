import { describe, expect, it } from 'vitest';

import { buildEvent, buildVenue, TEST_NOW } from '../testing/builders';
import {
  buildNetwork,
  buildStop,
  buildVehicle,
  getPointNorth,
  getTimeInMinutes,
} from '../testing/map-builders';
import type { TransitStop } from '../transit/network';
import type { Vehicle } from '../transit/snapshot';
import type { Venue } from '../venues/venue';
import type { LocatedEvent } from './map-data';
import { createStopItem, createVehicleItem } from './marker-items';
import {
  createCampusIndex,
  createStopIndex,
  getStaticItems,
  limitMarkerItems,
  MAX_MARKER_COUNT,
  MAX_VEHICLE_COUNT,
} from './marker-selection';
import { indexNetwork } from './network-index';
import { CAMPUS_REGION } from './region';

const network = indexNetwork(buildNetwork());

function createMarkerIndex(stops: TransitStop[], venues: Venue[], events: LocatedEvent[]) {
  return { ...createStopIndex(stops), ...createCampusIndex(venues, events) };
}

function buildVehicleItem(overrides: Partial<Vehicle>) {
  const vehicle = { ...buildVehicle(overrides), operatorId: 'marguerite' as const };
  return createVehicleItem(vehicle, network, TEST_NOW);
}

describe('getStaticItems', () => {
  const index = createMarkerIndex(
    [buildStop(), buildStop({ id: 'caltrain:a', operatorId: 'caltrain', ...getPointNorth(200) })],
    [buildVenue(getPointNorth(400))],
    [{ ...buildEvent(), ...getPointNorth(0) }],
  );

  it.each([
    [8, []],
    [10, ['station']],
    [12, ['event-music', 'station']],
    [14, ['event-music', 'stop', 'station']],
    [15, ['event-music', 'stop', 'station', 'venue-library']],
  ])('at zoom %i shows %j', (zoom, expectedIcons) => {
    const items = getStaticItems(index, CAMPUS_REGION, zoom);

    expect(items).toMatchObject(expectedIcons.map((icon) => ({ marker: { icon } })));
  });

  const adjacentVenues = [0, 60].map((meters) =>
    buildVenue({ id: `venue-${meters}`, ...getPointNorth(meters) }),
  );

  it('clusters venues that would overlap', () => {
    const items = getStaticItems(createMarkerIndex([], adjacentVenues, []), CAMPUS_REGION, 15);

    expect(items).toMatchObject([
      {
        marker: { icon: 'venue-cluster-library' },
        selection: { venueIds: ['venue-0', 'venue-60'] },
      },
    ]);
  });

  it('separates the same venues when zoomed in', () => {
    const items = getStaticItems(createMarkerIndex([], adjacentVenues, []), CAMPUS_REGION, 18);

    expect(items).toHaveLength(2);
  });

  it.each([
    [15, 1],
    [16, 2],
  ])('at zoom %i shows %i of a venue and the event at it', (zoom, expectedCount) => {
    const point = getPointNorth(0);
    const sharedIndex = createMarkerIndex([], [buildVenue(point)], [{ ...buildEvent(), ...point }]);

    expect(getStaticItems(sharedIndex, CAMPUS_REGION, zoom)).toHaveLength(expectedCount);
  });

  it('keeps events at the same coordinates together at any zoom', () => {
    const events = ['a', 'b'].map((id) => ({ ...buildEvent({ id }), ...getPointNorth(0) }));

    const items = getStaticItems(createMarkerIndex([], [], events), CAMPUS_REGION, 22);

    expect(items).toMatchObject([{ selection: { eventIds: ['a', 'b'] } }]);
  });

  it('shows one stop for those that would overlap', () => {
    const stops = [buildStop(), buildStop({ id: 'marguerite:opposite', ...getPointNorth(115) })];

    const items = getStaticItems(createMarkerIndex(stops, [], []), CAMPUS_REGION, 15);

    expect(items).toMatchObject([{ marker: { icon: 'stop' } }]);
  });
});

describe('limitMarkerItems', () => {
  const staticItems = Array.from({ length: 500 }, (_, index) =>
    createStopItem(buildStop({ id: `marguerite:${index}` })),
  );
  const vehicleItems = Array.from({ length: 200 }, (_, index) =>
    buildVehicleItem({ id: `marguerite:${index}` }),
  );
  const selectedItem = createStopItem(buildStop({ id: 'marguerite:0' }), true);
  const items = limitMarkerItems(
    { selectedItems: [selectedItem], vehicleItems, staticItems },
    CAMPUS_REGION,
  );

  it('returns at most MAX_MARKER_COUNT items', () => {
    expect(items).toHaveLength(MAX_MARKER_COUNT);
  });

  it('returns at most MAX_VEHICLE_COUNT vehicles', () => {
    expect(items.filter((item) => item.marker.kind === 'vehicle')).toHaveLength(MAX_VEHICLE_COUNT);
  });

  it('replaces the plain marker of the selected item', () => {
    expect(items.filter((item) => item.marker.id === 'stop:marguerite:0')).toEqual([selectedItem]);
  });

  it('omits vehicles outside the region', () => {
    const distantVehicles = [buildVehicleItem(getPointNorth(5000))];
    const candidates = { selectedItems: [], vehicleItems: distantVehicles, staticItems: [] };

    expect(limitMarkerItems(candidates, CAMPUS_REGION)).toEqual([]);
  });
});

describe('createVehicleItem', () => {
  it('marks a position older than two minutes as stale', () => {
    expect(buildVehicleItem({ updatedAt: getTimeInMinutes(-2.1) }).marker).toMatchObject({
      isStale: true,
      label: 'Marguerite P bus to Palo Alto Transit Center, Stale',
    });
  });
});
