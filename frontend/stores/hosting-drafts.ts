import { eventDraftSchema, type EventDraft } from '@quadhop/domain/hosting/event-draft';
import * as z from 'zod';

import type { MemberStoreDefinition } from './member-session';

const MAX_DRAFT_COUNT = 10;

/** The unfinished event forms, most recently edited first. */
export const EVENT_DRAFTS: MemberStoreDefinition<EventDraft[]> = {
  initialState: [],
  persistence: { key: 'eventDrafts', schema: z.array(eventDraftSchema) },
};

/** `eventId` null finds the draft of a new event. */
export function findDraft(drafts: EventDraft[], eventId: string | null): EventDraft | undefined {
  return drafts.find((draft) => (draft.baseRevision === 0 ? null : draft.eventId) === eventId);
}

export function removeDraft(drafts: EventDraft[], eventId: string): EventDraft[] {
  return drafts.filter((draft) => draft.eventId !== eventId);
}

export function putDraft(drafts: EventDraft[], draft: EventDraft): EventDraft[] {
  return [draft, ...removeDraft(drafts, draft.eventId)].slice(0, MAX_DRAFT_COUNT);
}
