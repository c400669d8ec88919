import type { MapMarker, MarkerIcon } from '@quadhop/domain/map/map-features';

/** The width of every marker, and its touch target. */
export const MARKER_SIZE = 44;
/** The height of a marker that points at its coordinates from above. */
const PIN_HEIGHT = 52;
/** Apple Maps accepts only whole seconds. */
export const GLIDE_DURATION_MS = 2000;

export interface MarkerLayout {
  width: number;
  height: number;
  /** The part of the height, from the top, that lies above the coordinates. */
  anchorY: number;
}

const CENTERED_LAYOUT: MarkerLayout = { width: MARKER_SIZE, height: MARKER_SIZE, anchorY: 0.5 };
const PIN_LAYOUT: MarkerLayout = { width: MARKER_SIZE, height: PIN_HEIGHT, anchorY: 1 };

function isPinIcon(icon: MarkerIcon): boolean {
  return icon === 'pin' || icon.startsWith('event-');
}

export function getIconLayout(icon: MarkerIcon): MarkerLayout {
  return isPinIcon(icon) ? PIN_LAYOUT : CENTERED_LAYOUT;
}

export function getMarkerLayout(marker: MapMarker): MarkerLayout {
  return marker.kind === 'image' ? getIconLayout(marker.icon) : CENTERED_LAYOUT;
}

/** From the bottom: the highlight, stops, venues, stations, pins, the selected stop, vehicles. */
export function getMarkerZIndex(marker: MapMarker): number {
  if (marker.kind === 'vehicle') return 6;
  if (marker.icon === 'stop-selected') return 5;
  if (isPinIcon(marker.icon)) return 4;
  if (marker.icon === 'station') return 3;
  if (marker.icon.startsWith('venue-')) return 2;
  return marker.icon === 'highlight' ? 0 : 1;
}
