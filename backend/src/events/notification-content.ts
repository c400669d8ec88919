import type { CampusEvent } from '@quadhop/domain/events/event';
import { getVenueName } from '@quadhop/domain/events/event-text';
import { collapseWhitespace } from '@quadhop/domain/hosting/event-details';
import { formatAbsoluteSchedule } from '@quadhop/domain/hosting/format-schedule';

import type { NotificationContent } from './notification-queue';

const FOOTER = 'You can turn these e-mails off in Quadhop, in the settings on the Me tab.';

function createContent(subject: string, paragraphs: string[]): NotificationContent {
  return { subject: collapseWhitespace(subject), text: [...paragraphs, FOOTER].join('\n\n') };
}

function formatTimeAndVenue(event: CampusEvent): string {
  return `${formatAbsoluteSchedule(event)} · ${getVenueName(event)}`;
}

export function createCancellationContent(event: CampusEvent): NotificationContent {
  return createContent(`Cancelled: ${event.title}`, [
    `“${event.title}” has been cancelled, and your pass is no longer valid.`,
    `It was planned for ${formatTimeAndVenue(event)}.`,
  ]);
}

/** For an imported event that its publisher cancelled and then listed again. */
export function createRestorationContent(event: CampusEvent): NotificationContent {
  return createContent(`Back on: ${event.title}`, [
    `“${event.title}” is back on, and your pass works again.`,
    formatTimeAndVenue(event),
    event.sourceUrl,
  ]);
}

/** Returns null when neither the time nor the venue differs. */
export function createChangeContent(
  previousEvent: CampusEvent,
  event: CampusEvent,
): NotificationContent | null {
  const isTimeChanged =
    previousEvent.startAt.getTime() !== event.startAt.getTime() ||
    previousEvent.endAt.getTime() !== event.endAt.getTime();
  const isVenueChanged = (['venueText', 'lat', 'lng'] as const).some(
    (field) => previousEvent[field] !== event[field],
  );
  if (!isTimeChanged && !isVenueChanged) return null;
  const change = [isTimeChanged && 'time', isVenueChanged && 'venue'].filter(Boolean).join(' and ');
  return createContent(`New ${change}: ${event.title}`, [
    `“${event.title}” has a new ${change}. Your RSVP still stands.`,
    `Now: ${formatTimeAndVenue(event)}\nWas: ${formatTimeAndVenue(previousEvent)}`,
    event.sourceUrl,
  ]);
}

export function createInviteContent(event: CampusEvent, hostName: string): NotificationContent {
  return createContent(`${hostName} invited you to co-host ${event.title}`, [
    `${hostName} invited you to co-host “${event.title}”: ${formatTimeAndVenue(event)}.`,
    'Co-hosts can edit the event and scan passes at the door. Accept or decline in Quadhop:',
    event.sourceUrl,
  ]);
}
