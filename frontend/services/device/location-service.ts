import * as Location from 'expo-location';

import type { LocationService } from '../services';
import { getPermissionStatus } from './permission-status';

const MIN_MOVEMENT_METERS = 25;

export const locationService: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionStatus),
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: MIN_MOVEMENT_METERS,
        // Android's "turn on location" dialog pauses the app. The watch restarts when the app
        // resumes, so a declined dialog would reopen without end.
        mayShowUserSettingsDialog: false,
      },
      ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => subscription.remove();
  },
};
