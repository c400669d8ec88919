import { buildOperatorSnapshot } from '@quadhop/backend/src/transit/arrivals/build-snapshot';
import { buildOperatorNetwork } from '@quadhop/backend/src/transit/schedule/build-network';
import { createVehicleItem, type MarkerItem } from '@quadhop/domain/map/marker-items';
import {
  createCampusIndex,
  createStopIndex,
  getStaticItems,
  limitMarkerItems,
  MAX_MARKER_COUNT,
} from '@quadhop/domain/map/marker-selection';
import { indexNetwork } from '@quadhop/domain/map/network-index';
import {
  CAMPUS_REGION,
  getZoomLevel,
  scaleRegion,
  type MapRegion,
} from '@quadhop/domain/map/region';
import { getRouteBadge } from '@quadhop/domain/map/route-badge';
import { getRouteLines } from '@quadhop/domain/map/route-lines';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import { availableOperatorSchema } from '@quadhop/domain/transit/snapshot';
import { describe, expect, it } from 'vitest';

import { createRushHourView } from './captured-operators';

const MAP_WIDTH_POINTS = 390;
const MOUNTED_REGION_FACTOR = 2.2;
const DALY_CITY_REGION = { ...CAMPUS_REGION, lat: 37.6879, lng: -122.4702 };

describe('the map of the captured schedules at rush hour', () => {
  const views = OPERATOR_IDS.map(createRushHourView);
  const networks = views.map((view) => buildOperatorNetwork(view.operatorId, view.timetable.index));
  const network = indexNetwork({
    version: 'captured',
    stops: networks.flatMap(({ stops }) => stops),
    routes: networks.flatMap(({ routes }) => routes),
  });
  const index = { ...createStopIndex(network.stops), ...createCampusIndex([], []) };
  const vehicleItems = views.flatMap((view) => {
    const snapshot = buildOperatorSnapshot(view, { stopIds: [], includesVehicles: true });
    const { operatorId, vehicles } = availableOperatorSchema.parse(snapshot);
    const now = new Date(view.nowMs);
    return vehicles.map((vehicle) => createVehicleItem({ ...vehicle, operatorId }, network, now));
  });

  function selectItems(region: MapRegion): MarkerItem[] {
    const mountedRegion = scaleRegion(region, MOUNTED_REGION_FACTOR);
    const zoom = getZoomLevel(region, MAP_WIDTH_POINTS);
    const staticItems = getStaticItems(index, mountedRegion, zoom);
    return limitMarkerItems({ selectedItems: [], vehicleItems, staticItems }, mountedRegion);
  }

  describe.each([
    ['campus', CAMPUS_REGION],
    ['Daly City', DALY_CITY_REGION],
  ])('around %s', (_, region) => {
    it.each([0.5, 1, 2, 3.5, 16, 64])('mounts 1 to 150 markers at %d times the span', (factor) => {
      const items = selectItems(scaleRegion(region, factor));

      expect(items.length).toBeGreaterThan(0);
      expect(items.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    });
  });

  it('has a line for every variant of every route', () => {
    const variantCount = network.routes.flatMap((route) => route.variants).length;

    expect(getRouteLines(network.routes)).toHaveLength(variantCount);
  });

  it('has a badge of 1 to 5 characters for every route', () => {
    const texts = network.routes.map((route) => getRouteBadge(route, route.operatorId).text);

    expect(texts.filter((text) => !/^.{1,5}$/.test(text))).toEqual([]);
  });
});
