import { eventSchema, type CampusEvent } from '@quadhop/domain/events/event';
import {
  createEditDraft,
  createNewDraft,
  isDraftChanged,
  refreshDefaultTimes,
  type EventDraft,
} from '@quadhop/domain/hosting/event-draft';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { EVENT_DRAFTS, findDraft, putDraft, removeDraft } from '../../stores/hosting-drafts';
import { useLiveDocument } from '../use-live-data';
import { useServices } from '../use-services';
import { useSession } from '../use-session';

interface EventDraftState {
  draft: EventDraft;
  /** The event that an earlier visit published from this draft, when the response was lost. */
  publishedEvent: CampusEvent | null;
  setDraft: Dispatch<SetStateAction<EventDraft>>;
  /** Starts over from `event`, or from an empty form. */
  resetDraft(): void;
  removeStoredDraft(): void;
  hasStoredDraft(): boolean;
}

/** Holds the form of `event`, or of a new event when it is null, and stores every change. */
export function useEventDraft(event: CampusEvent | null): EventDraftState {
  const { system } = useServices();
  const store = useSession().getStore(EVENT_DRAFTS);

  function createDraft(): EventDraft {
    return event ? createEditDraft(event) : createNewDraft(system.createId(), new Date());
  }

  function getStoredDraft(): EventDraft | undefined {
    return findDraft(store.getState(), event?.id ?? null);
  }

  const [restoredDraft] = useState(getStoredDraft);
  const [draft, setDraft] = useState(() =>
    restoredDraft ? refreshDefaultTimes(restoredDraft, new Date()) : createDraft(),
  );
  const mayBePublished = event === null && draft.eventId === restoredDraft?.eventId;
  const publishedEvent = useLiveDocument(
    mayBePublished ? { collection: 'events', id: draft.eventId, schema: eventSchema } : null,
  );

  useEffect(() => {
    const drafts = store.getState();
    store.setState(
      isDraftChanged(draft) ? putDraft(drafts, draft) : removeDraft(drafts, draft.eventId),
      true,
    );
  }, [store, draft]);

  function removeStoredDraft(): void {
    store.setState(removeDraft(store.getState(), draft.eventId), true);
  }

  return {
    draft,
    publishedEvent: publishedEvent.data ?? null,
    setDraft,
    removeStoredDraft,
    hasStoredDraft: () => getStoredDraft() !== undefined,
    resetDraft() {
      removeStoredDraft();
      setDraft(createDraft());
    },
  };
}
