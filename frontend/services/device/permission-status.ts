import type { PermissionStatus } from '../services';

/** Converts the permission response of any Expo module. */
export function getPermissionStatus(response: {
  granted: boolean;
  status: string;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
