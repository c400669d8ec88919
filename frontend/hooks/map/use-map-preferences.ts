import type { MapLayer } from '@quadhop/domain/map/layers';
import { getStops, type NetworkIndex } from '@quadhop/domain/map/network-index';
import { MAX_SAVED_STOP_COUNT } from '@quadhop/domain/map/sheet-stops';
import type { TransitStop } from '@quadhop/domain/transit/network';
import { useMemo } from 'react';

import { MAP_LAYERS_STORE, SAVED_STOP_IDS_STORE } from '../../stores/map-stores';
import { showToast } from '../../stores/overlay-store';
import { useMemberState } from '../use-member-state';

function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function useMapLayers(): { layers: MapLayer[]; toggleLayer(layer: MapLayer): void } {
  const [layers, setLayers] = useMemberState(MAP_LAYERS_STORE);
  return { layers, toggleLayer: (layer) => setLayers(toggleItem(layers, layer)) };
}

/** A saved stop that `network` no longer has is left out, and does not count toward the limit. */
export function useSavedStops(network: NetworkIndex): {
  savedStops: TransitStop[];
  toggleSavedStop(stopId: string): void;
} {
  const [savedStopIds, setSavedStopIds] = useMemberState(SAVED_STOP_IDS_STORE);
  const savedStops = useMemo(() => getStops(network, savedStopIds), [network, savedStopIds]);

  function toggleSavedStop(stopId: string): void {
    const currentIds = savedStops.map((stop) => stop.id);
    const nextIds = toggleItem(currentIds, stopId);
    if (nextIds.length > MAX_SAVED_STOP_COUNT) {
      showToast(`You can save up to ${MAX_SAVED_STOP_COUNT} stops. Remove one first.`, 'error');
    } else {
      setSavedStopIds(nextIds);
    }
  }
  return { savedStops, toggleSavedStop };
}
