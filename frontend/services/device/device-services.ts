import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { NativeMapView } from '../native-map-view';
import type { DeviceServices } from '../services';
import { locationService } from './location-service';
import { systemService } from './system-service';

export const deviceServices: DeviceServices = {
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  location: locationService,
  system: systemService,
  MapView: NativeMapView,
};
