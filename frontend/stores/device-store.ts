import type { Coordinates } from '@quadhop/domain/geo/distance';
import { create } from 'zustand';

import type { PermissionStatus } from '../services/services';

interface DeviceState {
  isOnline: boolean;
  isAppActive: boolean;
  isReducedMotion: boolean;
  /** Null until the system has answered. */
  locationPermission: PermissionStatus | null;
  coordinates: Coordinates | null;
  /** True once a permitted watch has had time to report a position. */
  hasPositionTimedOut: boolean;
}

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isAppActive: true,
  isReducedMotion: false,
  locationPermission: null,
  coordinates: null,
  hasPositionTimedOut: false,
}));
