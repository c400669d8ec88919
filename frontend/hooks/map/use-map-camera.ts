import { CAMPUS } from '@quadhop/domain/campus';
import { getDistanceMeters, type Coordinates } from '@quadhop/domain/geo/distance';
import type { MapData } from '@quadhop/domain/map/map-data';
import { CAMPUS_REGION, getStreetRegion, type MapRegion } from '@quadhop/domain/map/region';
import type { MapSelection } from '@quadhop/domain/map/selection';
import { getSelectionRegion } from '@quadhop/domain/map/selection-features';
import { useState } from 'react';

import { showToast } from '../../stores/overlay-store';
import { useLocation } from '../use-location';

/** Farther from campus than this, the map opens on campus rather than on the member. */
const MAX_START_DISTANCE_METERS = 5000;

export function getStartRegion(location: Coordinates | null): MapRegion {
  const isOnCampus =
    location && getDistanceMeters(location, CAMPUS.center) <= MAX_START_DISTANCE_METERS;
  return isOnCampus ? { ...CAMPUS_REGION, ...location } : CAMPUS_REGION;
}

export interface MapCamera {
  camera: MapRegion;
  /** Centres on the member, after asking for permission if needed. */
  locateMember(): void;
}

/** Moves the camera to each new `selection`, once, as soon as `data` holds it. */
export function useMapCamera(
  selection: MapSelection | null,
  data: MapData,
  region: MapRegion,
): MapCamera {
  const { permission, coordinates, enableLocation } = useLocation();
  const [camera, setCamera] = useState(region);
  const [shownSelection, setShownSelection] = useState<MapSelection | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  const selectionRegion =
    selection && selection !== shownSelection && getSelectionRegion(selection, data, region);
  if (selectionRegion) {
    setShownSelection(selection);
    setCamera(selectionRegion);
    setIsLocating(false);
  } else if (isLocating && coordinates) {
    setCamera(getStreetRegion(coordinates));
    setIsLocating(false);
  }

  function locateMember(): void {
    setIsLocating(true);
    if (permission !== 'granted') void enableLocation();
    else if (!coordinates) showToast('Looking for you. Check that Location Services is on.');
  }

  return { camera, locateMember };
}
