import type { MapStyleElement } from 'react-native-maps';

import { BASE_MAP_COLORS } from '../../styles/map-palette';

function createMapStyle(colorScheme: 'light' | 'dark'): MapStyleElement[] {
  const colors = BASE_MAP_COLORS[colorScheme];
  const fill = (featureType: string, color: string): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  const hidden = [{ visibility: 'off' }];
  return [
    fill('all', colors.land),
    fill('poi.park', colors.park),
    fill('water', colors.water),
    fill('road', colors.road),
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.road }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    // The app draws its own venues and stops.
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'transit.station', stylers: hidden },
  ];
}

/** Google Maps reads `userInterfaceStyle` only once, so a theme change needs these styles. */
export const GOOGLE_MAP_STYLES = { light: createMapStyle('light'), dark: createMapStyle('dark') };
