import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import type { Pass } from '@quadhop/domain/passes/pass';
import * as z from 'zod';

import type { PermissionStatus } from '../services/services';
import type { MemberStoreDefinition } from './member-session';

/** The event of each pass, by event id. Null means that it is hidden or deleted. */
export const PASS_EVENTS: MemberStoreDefinition<Record<string, CampusEvent | null>> = {
  initialState: {},
  persistence: { key: 'passEvents', schema: z.record(z.string(), eventSchema.nullable()) },
};

/** The outcome of the last request for `PASS_EVENTS`. Incrementing `retryCount` repeats it. */
export const PASS_EVENT_REQUEST: MemberStoreDefinition<{ error: unknown; retryCount: number }> = {
  initialState: { error: null, retryCount: 0 },
};

/** A pass that `createPass` has confirmed and the listener has not delivered yet. */
export const UNSYNCED_PASS: MemberStoreDefinition<{ pass: Pass | null }> = {
  initialState: { pass: null },
};

/** The tokens issued since launch, by event id, so that a failing secure store loses no pass. */
export const ISSUED_TOKENS: MemberStoreDefinition<Record<string, string>> = { initialState: {} };

export const NOTIFICATION_PERMISSION: MemberStoreDefinition<PermissionStatus | null> = {
  initialState: null,
};

export function getTokenSecretName(eventId: string): string {
  return `pass.${eventId}`;
}
