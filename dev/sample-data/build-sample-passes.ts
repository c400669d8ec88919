import { randomUUID } from 'node:crypto';

import { getSha256 } from '@quadhop/backend/src/platform/hash';
import type { Pass } from '@quadhop/domain/passes/pass';
import { buildPass } from '@quadhop/domain/testing/pass-builders';

import type { BuiltSampleEvent } from './build-sample-events';

function interpolateDate(startAt: Date, endAt: Date, fraction: number): Date {
  return new Date(startAt.getTime() + (endAt.getTime() - startAt.getTime()) * fraction);
}

/**
 * Returns `rsvpCount` passes, created evenly between the event's creation and `now`. The test
 * logins hold the newest, which are unused. The other guests have a uid and no account.
 */
export function buildSamplePasses({ sample, event }: BuiltSampleEvent, now: Date): Pass[] {
  const { rsvpCount, checkedInCount = 0, guestIds = [] } = sample;
  const lastRsvpAt = event.startAt < now ? event.startAt : now;
  return Array.from({ length: rsvpCount }, (_, index) => {
    const pass = buildPass({
      eventId: event.id,
      userId: guestIds[rsvpCount - 1 - index] ?? `guest-${index}`,
      tokenHash: getSha256(randomUUID()),
      createdAt: interpolateDate(event.createdAt, lastRsvpAt, index / rsvpCount),
    });
    if (index >= checkedInCount) return pass;
    const usedAt = interpolateDate(event.startAt, now, index / checkedInCount);
    return { ...pass, status: 'used', usedAt, scanId: randomUUID() };
  });
}
