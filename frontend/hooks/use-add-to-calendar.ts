import type { CampusEvent } from '@quadhop/domain/events/event';
import { createCalendarEntry } from '@quadhop/domain/passes/calendar-entry';

import { requestConfirmation, showToast } from '../stores/overlay-store';
import { useLinks } from './use-links';
import { useServices } from './use-services';

/** Returns a function that opens the phone's calendar form for an event. It works offline. */
export function useAddToCalendar(): (event: CampusEvent) => void {
  const { calendar } = useServices();
  const { openSettings } = useLinks();

  async function addEvent(event: CampusEvent): Promise<void> {
    const result = await calendar.addEntry(createCalendarEntry(event));
    if (result === 'saved') showToast('Added to your calendar');
    if (result !== 'permissionDenied') return;
    const isConfirmed = await requestConfirmation({
      title: 'Calendar access is off',
      message: 'Allow Quadhop to use your calendar in Settings, then add the event again.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openSettings();
  }

  return (event) =>
    void addEvent(event).catch(() => showToast('Your calendar couldn’t be opened.', 'error'));
}
