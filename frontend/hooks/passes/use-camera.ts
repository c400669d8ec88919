import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { QrCameraService } from '../../services/passes/pass-services';
import type { PermissionStatus } from '../../services/services';
import { useIsAppActive } from '../use-device';
import { useServices } from '../use-services';

export interface Camera {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  requestPermission(): void;
  /** Mount `Preview` only while this is true. */
  isActive: boolean;
  Preview: QrCameraService['Preview'];
}

/** Asks for the camera on first use, and checks again whenever the member returns from Settings. */
export function useCamera(): Camera {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppActive) void camera.getPermission().then(setPermission);
  }, [camera, isAppActive]);

  useEffect(() => {
    if (permission === 'undetermined') void camera.requestPermission().then(setPermission);
  }, [camera, permission]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
    isActive: permission === 'granted' && isAppActive && isFocused,
    Preview: camera.Preview,
  };
}
