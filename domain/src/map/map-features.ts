import type { Vibe } from '../events/event';
import type { Coordinates } from '../geo/distance';
import type { VenueCategory } from '../venues/venue';

export const CLUSTER_SIZES = ['2', '3', '4', '5', 'many'] as const;
export type ClusterSize = (typeof CLUSTER_SIZES)[number];

/** The name of a PNG in `frontend/assets/markers`. */
export type MarkerIcon =
  | 'stop'
  | 'stop-selected'
  | 'station'
  | 'highlight'
  | 'pin'
  | `venue-${VenueCategory}`
  | `venue-cluster-${VenueCategory}`
  | `event-${Vibe}`
  | `event-cluster-${ClusterSize}`;

// Every marker field is a primitive, so that a shallow comparison detects an unchanged marker.
interface MarkerBase extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
}

export interface ImageMarker extends MarkerBase {
  kind: 'image';
  icon: MarkerIcon;
}

export interface VehicleMarker extends MarkerBase {
  kind: 'vehicle';
  badgeText: string;
  /** `#RRGGBB` */
  color: string;
  /** Degrees clockwise from north. Null when the operator reports none. */
  bearing: number | null;
  isStale: boolean;
}

export type MapMarker = ImageMarker | VehicleMarker;

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  /** `#RRGGBB` */
  color: string;
  emphasis: 'normal' | 'highlighted' | 'dimmed';
}
