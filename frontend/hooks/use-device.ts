import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useDeviceStore } from '../stores/device-store';
import { useServices } from './use-services';

export function useIsOnline(): boolean {
  return useDeviceStore((state) => state.isOnline);
}

export function useIsAppActive(): boolean {
  return useDeviceStore((state) => state.isAppActive);
}

export function useIsReducedMotion(): boolean {
  return useDeviceStore((state) => state.isReducedMotion);
}

/** Keeps the hooks above current. The root component calls it once. */
export function useDeviceTracking(): void {
  const { system, database } = useServices();

  useEffect(
    () =>
      system.subscribeToConnectivity((isOnline) => {
        if (isOnline && !useDeviceStore.getState().isOnline) database.reconnect();
        useDeviceStore.setState({ isOnline });
      }),
    [system, database],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      useDeviceStore.setState({ isAppActive: status !== 'background' }),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const setReducedMotion = (isReducedMotion: boolean): void =>
      useDeviceStore.setState({ isReducedMotion });
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => subscription.remove();
  }, []);
}
