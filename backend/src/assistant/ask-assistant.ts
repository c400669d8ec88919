import { randomUUID } from 'node:crypto';

import type { askAssistantContract } from '@quadhop/domain/assistant/contracts';
import type { RequestOutput, ResponseInput } from '@quadhop/domain/contract';
import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import { DAY_MS } from '@quadhop/domain/time/durations';
import { venueSchema } from '@quadhop/domain/venues/venue';

import type { MemberContext } from '../platform/context';
import { parseDocument, parseDocuments } from '../platform/documents';
import { getSha256 } from '../platform/hash';
import { consumeRateLimit, type RateLimit } from '../platform/rate-limit';
import { assertMessageAllowed, countMessage } from './usage';

/** Bounds the reads of retries and failed calls, which the daily message limit does not count. */
const CALL_LIMIT: RateLimit = { name: 'askAssistant', maxCount: 150, windowMs: DAY_MS };

async function readPublishedEvents(
  { db }: MemberContext,
  eventIds: string[],
): Promise<CampusEvent[]> {
  if (eventIds.length === 0) return [];
  const snapshots = await db.getAll(...[...new Set(eventIds)].map((id) => db.doc(`events/${id}`)));
  return snapshots
    .flatMap((snapshot) => parseDocument(eventSchema, snapshot) ?? [])
    .filter((event) => event.status === 'published');
}

export async function askAssistant(
  request: RequestOutput<typeof askAssistantContract>,
  context: MemberContext,
): Promise<ResponseInput<typeof askAssistantContract>> {
  const { messageId = randomUUID(), message, previousQuery = null, location = null } = request;
  // The random id is not stored, so the hash identifies a retry without revealing the message.
  const requestHash = getSha256(`${messageId}\n${message}`);
  await assertMessageAllowed(context, requestHash);
  await consumeRateLimit(context, CALL_LIMIT, context.uid);

  const [{ answerRequest }, events, venueSnapshot] = await Promise.all([
    import('./answer-request'),
    readPublishedEvents(context, request.eventIds),
    context.db.collection('venues').get(),
  ]);
  const venues = parseDocuments(venueSchema, venueSnapshot);
  const answer = answerRequest({
    message,
    previousQuery,
    events,
    venues,
    location,
    now: context.now,
  });
  await countMessage(context, requestHash);
  return answer;
}
