import type { MapMarker, MapPolyline } from '@quadhop/domain/map/map-features';
import { createVehicleItem } from '@quadhop/domain/map/marker-items';
import {
  createCampusIndex,
  createStopIndex,
  getStaticItems,
  limitMarkerItems,
} from '@quadhop/domain/map/marker-selection';
import { getRouteStops } from '@quadhop/domain/map/network-index';
import { getZoomLevel, scaleRegion, type MapRegion } from '@quadhop/domain/map/region';
import {
  getRouteLines,
  getTripLines,
  selectPolylines,
  shiftToLane,
} from '@quadhop/domain/map/route-lines';
import { getSelectedItems } from '@quadhop/domain/map/selection-features';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import type { MapModel } from './use-map-model';

/** Features just outside the view are mounted too, so that a drag reveals no empty map. */
const MOUNTED_REGION_FACTOR = 2.2;

export interface MapFeatures {
  markers: MapMarker[];
  polylines: MapPolyline[];
  /** This function never changes. */
  handleMarkerPress(markerId: string): void;
}

function usePolylines(
  { network, layers, selectedRoute, tripPath }: MapModel,
  mountedRegion: MapRegion,
  roundedZoom: number,
): MapPolyline[] {
  const lines = useMemo(
    () => getRouteLines(network.routes.filter((route) => layers.includes(route.operatorId))),
    [network, layers],
  );
  const shiftedLines = useMemo(
    () => lines.map((line) => shiftToLane(line, roundedZoom)),
    [lines, roundedZoom],
  );
  const selectedLines = useMemo(() => {
    if (!selectedRoute) return [];
    return tripPath ? getTripLines(tripPath, selectedRoute) : getRouteLines([selectedRoute]);
  }, [selectedRoute, tripPath]);
  return useMemo(
    () => selectPolylines(shiftedLines, selectedLines, mountedRegion),
    [shiftedLines, selectedLines, mountedRegion],
  );
}

/** While a route is selected, the map shows only that route's stops and vehicles. */
export function useMapFeatures(model: MapModel, mapWidth: number): MapFeatures {
  const { network, layers, layerStops, venues, region, selection, selectedRoute, now } = model;
  const { todayEvents } = model.eventsState;
  const mountedRegion = useMemo(() => scaleRegion(region, MOUNTED_REGION_FACTOR), [region]);

  const zoom = getZoomLevel(region, mapWidth);
  const polylines = usePolylines(model, mountedRegion, Math.round(zoom));

  const stopIndex = useMemo(
    () => createStopIndex(selectedRoute ? getRouteStops(network, selectedRoute) : layerStops),
    [network, selectedRoute, layerStops],
  );
  const hasVenues = !selectedRoute && layers.includes('venues');
  const hasEvents = !selectedRoute && layers.includes('events');
  const campusIndex = useMemo(
    () => createCampusIndex(hasVenues ? venues : [], hasEvents ? todayEvents : []),
    [hasVenues, venues, hasEvents, todayEvents],
  );
  const staticItems = useMemo(
    () => getStaticItems({ ...stopIndex, ...campusIndex }, mountedRegion, zoom),
    [stopIndex, campusIndex, mountedRegion, zoom],
  );

  const vehicleItems = model.vehicles
    .filter(({ routeId, operatorId }) =>
      selectedRoute ? routeId === selectedRoute.id : layers.includes(operatorId),
    )
    .map((vehicle) => createVehicleItem(vehicle, network, now));
  const selectedItems = selection ? getSelectedItems(selection, model, now) : [];
  const items = limitMarkerItems({ selectedItems, vehicleItems, staticItems }, mountedRegion);

  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  });
  const { open } = model.actions;
  const handleMarkerPress = useCallback(
    (markerId: string) => {
      const item = itemsRef.current.find(({ marker }) => marker.id === markerId);
      if (item) open({ ...item.selection });
    },
    [open],
  );

  return { markers: items.map((item) => item.marker), polylines, handleMarkerPress };
}
