import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { MapMarker, MapPolyline } from '@quadhop/domain/map/map-features';
import type { MapRegion } from '@quadhop/domain/map/region';

/** A map view fills its parent, draws plain data and reports presses. It holds no app logic. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The area to show. The map moves whenever this is a new object, so keep it in state. */
  camera: MapRegion;
  markers: MapMarker[];
  polylines?: MapPolyline[];
  /** The heights covered by other views. `camera` and `onRegionChange` exclude them. */
  padding?: { top: number; bottom: number };
  userLocation: Coordinates | null;
  colorScheme: 'light' | 'dark';
  /** When true, the camera and the vehicles move without animation. */
  isReducedMotion: boolean;
  /** Keep this callback stable: a new one re-renders every marker. */
  onMarkerPress?: (markerId: string) => void;
  /** A press on the map itself, outside every marker. */
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the map comes to rest after a gesture or a camera move. */
  onRegionChange?: (region: MapRegion) => void;
}
