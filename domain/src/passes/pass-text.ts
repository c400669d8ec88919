import { hasEventEnded, type CampusEvent } from '../events/event';
import { getLocalDate } from '../time/campus-time';
import { formatUpdateTime } from '../time/format-time';
import type { Pass } from './pass';
import { getPassStatus } from './pass-status';

/** Returns the sentence under a pass's status. `event` is null when it is hidden or deleted. */
export function getPassHint(pass: Pass, event: CampusEvent | null, now: Date): string {
  if (!event) return 'This event is no longer available.';
  if (event.status === 'cancelled') return 'This event was cancelled.';
  const status = getPassStatus(pass, event);
  if (status === 'revoked') return 'This pass is no longer valid.';
  if (status === 'used' && pass.usedAt) return `Checked in ${formatUseTime(pass.usedAt, now)}`;
  if (hasEventEnded(event, now)) return 'This event has ended.';
  if (event.sourceType === 'imported') {
    return 'The organizer handles entry. Check their page for tickets or registration.';
  }
  return 'Show this at the door';
}

/** "at 6:32 PM" for today, otherwise "on Jan 14, 6:32 PM" */
export function formatUseTime(usedAt: Date, now: Date): string {
  const preposition = getLocalDate(usedAt) === getLocalDate(now) ? 'at' : 'on';
  return `${preposition} ${formatUpdateTime(usedAt, now)}`;
}
