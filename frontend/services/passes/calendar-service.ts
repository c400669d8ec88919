// Only the legacy entry point opens the system form without access to the member's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from './pass-services';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendarService: CalendarService = {
  async addEntry(entry) {
    if (isPermissionRequired()) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'permissionDenied';
    }
    const { action } = await createEventInCalendarAsync(entry);
    return action === 'saved' ? 'saved' : 'closed';
  },
};
