import { getErrorCode, getUserMessage } from '../errors/app-error';
import type { ErrorCode } from '../errors/error-messages';
import type { CampusEvent } from '../events/event';
import { eventDetailsSchema } from './event-details';
import {
  getChangedFields,
  getDetailsInput,
  createEditDraft,
  type EventDraft,
  type EventFormValues,
} from './event-draft';
import { assertDetailsApplicable } from './save-rules';

/** The sentence under each invalid field. `form` belongs to no field. */
export type FormErrors = Partial<Record<keyof EventFormValues | 'form', string>>;

const FIELD_BY_DETAILS_KEY: Record<PropertyKey, keyof FormErrors> = {
  title: 'title',
  description: 'description',
  endAt: 'times',
  venueText: 'venue',
  capacity: 'capacityText',
};

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof FormErrors>> = {
  endTimeInPast: 'times',
  capacityBelowRsvpCount: 'capacityText',
  venueNotFound: 'venue',
  imageUnavailable: 'flyer',
};

const FIELD_LABELS: Record<keyof EventFormValues, string> = {
  title: 'title',
  description: 'description',
  vibe: 'vibe',
  times: 'time',
  venue: 'venue',
  flyer: 'flyer',
  song: 'song',
  clubId: 'hosting club',
  capacityText: 'capacity',
  invitees: 'co-hosts',
};

/** Places a refusal under the field that caused it. */
export function getRefusalErrors(error: unknown): FormErrors {
  return { [FIELD_BY_ERROR_CODE[getErrorCode(error)] ?? 'form']: getUserMessage(error) };
}

/** Applies the rules of `saveEvent`. `storedEvent` is null for a new event. */
export function validateForm(
  values: EventFormValues,
  storedEvent: CampusEvent | null,
  now: Date,
): FormErrors {
  const result = eventDetailsSchema.safeParse(getDetailsInput(values));
  if (!result.success) {
    const errors: FormErrors = {};
    for (const { path, message } of result.error.issues) {
      errors[FIELD_BY_DETAILS_KEY[path[0] ?? ''] ?? 'form'] ??= message;
    }
    return errors;
  }
  try {
    assertDetailsApplicable(result.data, storedEvent, now);
    return {};
  } catch (error) {
    return getRefusalErrors(error);
  }
}

/** Says what `event` changed since `draft` began, and which of that a save would replace. */
export function describeConflict(draft: EventDraft, event: CampusEvent): string {
  const latestValues = createEditDraft(event).values;
  const editedFields = getChangedFields(draft.baseValues, draft.values);
  const differingFields = getChangedFields(latestValues, draft.values);
  const replacedLabels = getChangedFields(draft.baseValues, latestValues)
    .filter((field) => editedFields.includes(field) && differingFields.includes(field))
    .map((field) => FIELD_LABELS[field]);
  const consequence =
    replacedLabels.length > 0
      ? `Saving again replaces their ${replacedLabels.join(', ')} with yours.`
      : 'The form now has their changes and yours. Check it and save again.';
  return `Another host changed this event while you were editing. ${consequence}`;
}
