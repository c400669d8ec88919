import { getErrorCode } from '@quadhop/domain/errors/app-error';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { inviteCoHostContract, saveEventContract } from '@quadhop/domain/hosting/contracts';
import {
  getDetailsInput,
  isDraftChanged,
  rebaseDraft,
  type EventFormValues,
} from '@quadhop/domain/hosting/event-draft';
import {
  describeConflict,
  getRefusalErrors,
  validateForm,
  type FormErrors,
} from '@quadhop/domain/hosting/form-errors';
import type { UploadedImage } from '@quadhop/domain/hosting/image';
import { useState } from 'react';

import { useAction } from '../use-action';
import { useImageUpload, type ImageUpload } from '../use-image-upload';
import { useNow } from '../use-now';
import { useServices } from '../use-services';
import { useEventDraft } from './use-event-draft';

const FAILED_UPLOAD_MESSAGE = 'Upload the flyer again, or remove it.';

export interface SaveResult {
  eventId: string;
  /** The invitees whose invitation could not be sent. */
  uninvitedNames: string[];
}

export interface EventForm {
  values: EventFormValues;
  errors: FormErrors;
  flyerUpload: ImageUpload;
  /** The event that this new draft already published, and that a submit would change. */
  publishedEvent: CampusEvent | null;
  isChanged: boolean;
  isSaving: boolean;
  setValues(changes: Partial<EventFormValues>): void;
  removeFlyer(): void;
  discardChanges(): void;
  hasStoredDraft(): boolean;
  /** Resolves to false when `errors` say why nothing was saved. */
  submitForm(): Promise<boolean>;
}

/** The form that edits `event`, or creates an event when it is null. */
export function useEventForm(
  event: CampusEvent | null,
  onSaved: (result: SaveResult) => void,
): EventForm {
  const { functions, system } = useServices();
  const now = useNow();
  const { draft, publishedEvent, setDraft, resetDraft, removeStoredDraft, hasStoredDraft } =
    useEventDraft(event);
  const { eventId, values } = draft;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [refusalErrors, setRefusalErrors] = useState<FormErrors>({});
  const flyerUpload = useImageUpload(replaceFlyer);
  const validationErrors = validateForm(values, event, now);

  function setValues(changes: Partial<EventFormValues>): void {
    setDraft((current) => ({ ...current, values: { ...current.values, ...changes } }));
    setRefusalErrors({});
  }

  function discardUnsavedFlyer(): void {
    if (values.flyer?.url !== draft.baseValues.flyer?.url) flyerUpload.discardImage(values.flyer);
  }

  function replaceFlyer(flyer: UploadedImage | null): void {
    discardUnsavedFlyer();
    setValues({ flyer });
  }

  async function sendInvitations(): Promise<string[]> {
    const results = await Promise.allSettled(
      values.invitees.map(({ email }) => functions.call(inviteCoHostContract, { eventId, email })),
    );
    return values.invitees
      .filter((_, index) => results[index]?.status === 'rejected')
      .map(({ displayName }) => displayName);
  }

  function showRefusal(error: unknown): void {
    if (
      getErrorCode(error) === 'revisionConflict' &&
      event &&
      event.revision !== draft.baseRevision
    ) {
      setRefusalErrors({ form: describeConflict(draft, event) });
      setDraft((current) => rebaseDraft(current, event));
    } else {
      setRefusalErrors(getRefusalErrors(error));
    }
  }

  const save = useAction(
    async () => {
      await functions.call(saveEventContract, {
        ...getDetailsInput(values),
        eventId,
        expectedRevision: draft.baseRevision,
      });
      const uninvitedNames = await sendInvitations();
      removeStoredDraft();
      system.playHaptic('success');
      onSaved({ eventId, uninvitedNames });
    },
    { onError: showRefusal },
  );

  async function submitForm(): Promise<boolean> {
    if (flyerUpload.isUploading) return false;
    const hasFailedUpload = flyerUpload.pendingUri !== null;
    setIsSubmitted(true);
    setRefusalErrors(hasFailedUpload ? { form: FAILED_UPLOAD_MESSAGE } : {});
    if (hasFailedUpload || Object.keys(validationErrors).length > 0) return false;
    return save.run();
  }

  return {
    values,
    // The times are checked as they are picked. The other fields wait for the first submit.
    errors: {
      ...(isSubmitted ? validationErrors : { times: validationErrors.times }),
      ...refusalErrors,
    },
    flyerUpload,
    // After a submit, the event can be the one that this visit is publishing.
    publishedEvent: isSubmitted ? null : publishedEvent,
    isChanged: isDraftChanged(draft),
    isSaving: save.isPending,
    setValues,
    hasStoredDraft,
    submitForm,
    removeFlyer() {
      flyerUpload.cancelUpload();
      // Dropping a failed replacement brings back the flyer that it would have replaced.
      if (flyerUpload.pendingUri === null) replaceFlyer(null);
      else setRefusalErrors({});
    },
    discardChanges() {
      flyerUpload.cancelUpload();
      discardUnsavedFlyer();
      resetDraft();
      setIsSubmitted(false);
      setRefusalErrors({});
    },
  };
}
