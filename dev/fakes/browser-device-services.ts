import type {
  DeviceServices,
  LocationService,
  PermissionStatus,
  SystemService,
} from '@quadhop/frontend/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeMapView } from './map-view';

// A phone's multiline input grows with its text.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

const STATUS_BY_PERMISSION_STATE: Record<PermissionState, PermissionStatus> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

const location: LocationService = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return STATUS_BY_PERMISSION_STATE[state];
  },
  requestPermission: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
      ),
    ),
  async watchPosition(onPosition) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      onPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

const system: SystemService = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () =>
    window.alert('A phone opens Settings here. Use the browser’s site settings.'),
  shareLink: async ({ url }) => void window.prompt('A phone opens its share sheet here.', url),
  copyText: (text) => navigator.clipboard.writeText(text),
  playHaptic: () => undefined,
  createId: () => crypto.randomUUID(),
  async getSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
  subscribeToConnectivity(onChange) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => onChange(navigator.onLine), {
        signal: controller.signal,
      });
    }
    onChange(navigator.onLine);
    return () => controller.abort();
  },
  subscribeToLinks(onLink) {
    onLink(window.location.href);
    window.history.replaceState(null, '', '/');
    return () => undefined;
  },
};

/** Stand-ins for the phone's APIs in the browser preview, which has no keychain. */
export const browserDeviceServices: DeviceServices = {
  storage: AsyncStorage,
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(`secure.${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secure.${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secure.${key}`),
  },
  location,
  system,
  MapView: FakeMapView,
};
