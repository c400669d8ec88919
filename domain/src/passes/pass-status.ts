import type { CampusEvent } from '../events/event';
import type { Pass } from './pass';

export const SCAN_STATUSES = ['valid', 'alreadyUsed', 'wrongEvent', 'revoked'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

/**
 * Returns the status that the guest's screen and the scanner both go by. A pass is revoked while
 * its event is unpublished or deleted (null), even when the pass document still says `active`.
 */
export function getPassStatus(
  pass: Pick<Pass, 'status'>,
  event: Pick<CampusEvent, 'status'> | null,
): Pass['status'] {
  return event?.status === 'published' ? pass.status : 'revoked';
}

/** Decides a scan at the door of `event`. `pass` is null when no pass has the token's hash. */
export function getScanStatus(
  pass: Pass | null,
  event: Pick<CampusEvent, 'id' | 'status'>,
  scanId: string,
): ScanStatus {
  if (!pass) return 'revoked';
  if (pass.eventId !== event.id) return 'wrongEvent';
  if (getPassStatus(pass, event) === 'revoked') return 'revoked';
  if (pass.status === 'used' && pass.scanId !== scanId) return 'alreadyUsed';
  return 'valid';
}
