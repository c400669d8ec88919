import type { MapPolyline } from '@quadhop/domain/map/map-features';
import type { VenueCategory } from '@quadhop/domain/venues/venue';

/** The base map, for Android's map style. */
export const BASE_MAP_COLORS = {
  light: {
    land: '#F1EEDD',
    building: '#E5DFC8',
    park: '#D3E5C0',
    water: '#BFDDE6',
    road: '#FFFFFF',
    label: '#52686B',
  },
  dark: {
    land: '#0F2225',
    building: '#183236',
    park: '#17392D',
    water: '#123C4C',
    road: '#28464B',
    label: '#9DB4B4',
  },
} as const;

/** Markers look the same on the light and the dark map. */
export const MARKER_COLORS = {
  outline: '#FFFFFF',
  ink: '#16282B',
  cluster: '#0F4A50',
  pin: '#B5402F',
  highlight: '#F08A7A',
  userLocation: '#2B7BF3',
  stale: '#647376',
} as const;

export const VENUE_STYLES = {
  library: { color: '#0E6F7C', icon: 'library' },
  dining: { color: '#C4531B', icon: 'restaurant' },
  cafe: { color: '#A8601C', icon: 'cafe' },
  athletics: { color: '#17784A', icon: 'barbell' },
  arts: { color: '#8A3A9C', icon: 'color-palette' },
  academic: { color: '#2F5296', icon: 'school' },
  community: { color: '#B8306F', icon: 'people' },
  outdoors: { color: '#4C7A22', icon: 'leaf' },
  residence: { color: '#6B5B45', icon: 'home' },
  other: { color: '#52686B', icon: 'business' },
} as const satisfies Record<VenueCategory, { color: string; icon: string }>;

/** `alpha` is the last two digits of a `#RRGGBBAA` colour. */
export const ROUTE_LINE_STYLES: Record<
  MapPolyline['emphasis'],
  { width: number; alpha: string; zIndex: number }
> = {
  dimmed: { width: 3, alpha: '38', zIndex: 0 },
  normal: { width: 4, alpha: 'FF', zIndex: 1 },
  highlighted: { width: 6, alpha: 'FF', zIndex: 2 },
};

export const VEHICLE_FONT_SIZES = { regular: 13, compact: 9 } as const;
