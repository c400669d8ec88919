import type { Coordinates } from '@quadhop/domain/geo/distance';
import { useCallback, useEffect } from 'react';

import type { PermissionStatus } from '../services/services';
import { useDeviceStore } from '../stores/device-store';
import { useIsAppActive } from './use-device';
import { useServices } from './use-services';

const POSITION_TIMEOUT_MS = 10_000;

export interface MemberLocation {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  /** Null without permission, and until the first position arrives. */
  coordinates: Coordinates | null;
  /** Shows the system prompt, or opens Settings when the prompt can no longer be shown. */
  enableLocation(): Promise<void>;
}

function setLocationPermission(locationPermission: PermissionStatus): void {
  useDeviceStore.setState({ locationPermission });
  if (locationPermission !== 'granted') useDeviceStore.setState({ coordinates: null });
}

export function useLocation(): MemberLocation {
  const { location, system } = useServices();
  const permission = useDeviceStore((state) => state.locationPermission);
  const coordinates = useDeviceStore((state) => state.coordinates);
  const enableLocation = useCallback(async () => {
    if (permission === 'blocked') await system.openSettings();
    else setLocationPermission(await location.requestPermission());
  }, [location, system, permission]);
  return { permission, coordinates, enableLocation };
}

/** True when the phone reports no position despite permission, as with location services off. */
export function useIsPositionUnavailable(): boolean {
  return useDeviceStore(
    (state) =>
      state.locationPermission === 'granted' &&
      state.hasPositionTimedOut &&
      state.coordinates === null,
  );
}

/** Follows the permission and position while the app is in the foreground. The root calls it once. */
export function useLocationTracking(): void {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  const isGranted = useDeviceStore((state) => state.locationPermission === 'granted');

  useEffect(() => {
    if (isAppActive) void location.getPermission().then(setLocationPermission);
  }, [location, isAppActive]);

  useEffect(() => {
    if (!isAppActive || !isGranted) return;
    // The watch fails when location services are off. The position then stays unknown.
    const subscription = location
      .watchPosition((coordinates) => useDeviceStore.setState({ coordinates }))
      .catch(() => null);
    const timeoutId = setTimeout(
      () => useDeviceStore.setState({ hasPositionTimedOut: true }),
      POSITION_TIMEOUT_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [location, isAppActive, isGranted]);
}
