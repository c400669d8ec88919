import { CAMPUS } from '@quadhop/domain/campus';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { MapLayer } from '@quadhop/domain/map/layers';
import { getVehicles } from '@quadhop/domain/map/live-transit';
import type { MapData } from '@quadhop/domain/map/map-data';
import { findRoute } from '@quadhop/domain/map/network-index';
import type { MapRegion } from '@quadhop/domain/map/region';
import { getSelectedRouteId } from '@quadhop/domain/map/selection';
import {
  findSelectionStop,
  getNearbyStops,
  getSearchOrigin,
} from '@quadhop/domain/map/sheet-stops';
import type { TransitRoute, TransitStop } from '@quadhop/domain/transit/network';
import { OPERATOR_IDS } from '@quadhop/domain/transit/operators';
import type { Venue } from '@quadhop/domain/venues/venue';
import { createContext, use, useMemo, useState } from 'react';

import type { MapTabParams } from '../../navigation/map-screens';
import { useVenues } from '../use-directory';
import type { LiveData } from '../use-live-data';
import { useLocation } from '../use-location';
import { useLiveTransit, type LiveTransitState } from './use-live-transit';
import { useMapEvents, type MapEvents } from './use-map-events';
import { useMapLayers, useSavedStops } from './use-map-preferences';
import { useMapSelection, type MapSelectionState } from './use-map-selection';
import { useServerNow } from './use-server-clock';
import { useTransitNetwork, type TransitNetworkState } from './use-transit-network';

const NO_VENUES: Venue[] = [];

/** What the map, its overlays and the sheet's panels share. */
export interface MapModel extends MapData, MapSelectionState {
  /** The server's time. */
  now: Date;
  region: MapRegion;
  location: Coordinates | null;
  /** The point that lists are sorted from: `location` itself, or the map's centre. */
  origin: Coordinates;
  layers: MapLayer[];
  /** The stops of the operators that are turned on. */
  layerStops: TransitStop[];
  savedStops: TransitStop[];
  nearbyStops: TransitStop[];
  selectedRoute: TransitRoute | undefined;
  /** The selected stop, the stop of a selected departure, or a selected route's nearest stop. */
  selectedStop: TransitStop | undefined;
  /** The encoded line of the selected departure's or vehicle's trip, once its panel has loaded it. */
  tripPath: string | null;
  setTripPath(tripPath: string | null): void;
  transit: LiveTransitState;
  networkState: TransitNetworkState;
  venuesState: LiveData<Venue[]>;
  eventsState: MapEvents;
}

export const MapModelContext = createContext<MapModel | null>(null);

export function useMapModel(): MapModel {
  const model = use(MapModelContext);
  if (!model) throw new Error('useMapModel requires a MapModelContext provider');
  return model;
}

/** Loads and polls what the visible `region` and the sheet need. The Map screen calls it once. */
export function useCreateMapModel(params: MapTabParams | undefined, region: MapRegion): MapModel {
  const now = useServerNow();
  const { coordinates: location } = useLocation();
  const selectionState = useMapSelection(params);
  const { selection } = selectionState;
  const networkState = useTransitNetwork();
  const { network } = networkState;
  const venuesState = useVenues();
  const eventsState = useMapEvents(selection);
  const { layers } = useMapLayers();
  const { savedStops } = useSavedStops(network);
  const [tripPath, setTripPath] = useState<string | null>(null);

  const origin = getSearchOrigin(location, region);
  const layerStops = useMemo(
    () => network.stops.filter((stop) => layers.includes(stop.operatorId)),
    [network, layers],
  );
  const nearbyStops = useMemo(
    () => getNearbyStops(layerStops, savedStops, origin),
    [layerStops, savedStops, origin],
  );

  const selectedRoute = findRoute(network, getSelectedRouteId(selection));
  const selectedStop = selection
    ? findSelectionStop(selection, network, location ?? CAMPUS.center)
    : undefined;
  const operatorIds = OPERATOR_IDS.filter(
    (id) => layers.includes(id) || id === selectedRoute?.operatorId,
  );
  const selectedStops = selectedStop ? [selectedStop] : [];
  const polledStops = selection ? selectedStops : [...savedStops, ...nearbyStops];
  const transit = useLiveTransit(operatorIds, polledStops, now);

  return {
    ...selectionState,
    now,
    region,
    location,
    origin,
    layers,
    layerStops,
    savedStops,
    nearbyStops,
    selectedRoute,
    selectedStop,
    tripPath: selection?.kind === 'route' ? null : tripPath,
    setTripPath,
    network,
    // A vehicle has no badge until the routes have loaded.
    vehicles: network.routes.length > 0 ? getVehicles(transit.live, now) : [],
    venues: venuesState.data ?? NO_VENUES,
    events: eventsState.events,
    transit,
    networkState,
    venuesState,
    eventsState,
  };
}
