import { useCallback } from 'react';

import type { PermissionStatus } from '../../services/services';
import { NOTIFICATION_PERMISSION } from '../../stores/passes-stores';
import { useMemberState } from '../use-member-state';
import { useServices } from '../use-services';

export interface NotificationPermission {
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const [permission, setPermission] = useMemberState(NOTIFICATION_PERMISSION);
  return {
    permission,
    refreshPermission: useCallback(
      () => push.getPermission().then(setPermission),
      [push, setPermission],
    ),
    requestPermission: () => push.requestPermission().then(setPermission),
  };
}
