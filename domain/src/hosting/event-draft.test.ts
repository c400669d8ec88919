import { describe, expect, it } from 'vitest';

import { buildEvent, TEST_NOW } from '../testing/builders';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { eventDetailsSchema } from './event-details';
import {
  createEditDraft,
  createNewDraft,
  eventDraftSchema,
  getDetailsInput,
  isDraftChanged,
  rebaseDraft,
  refreshDefaultTimes,
  type EventFormValues,
} from './event-draft';
import { getDefaultTimes } from './event-times';
import { describeConflict, validateForm } from './form-errors';

const event = buildEvent({ rsvpCount: 14 });
const draft = createEditDraft(event);
const { startAt } = event;

function getTimes(durationMs: number) {
  return { times: { startAt, endAt: addMilliseconds(startAt, durationMs) } };
}

describe('validateForm', () => {
  it.each<Partial<EventFormValues>>([
    { title: 'abc' },
    { title: 'a'.repeat(80) },
    getTimes(1),
    getTimes(DAY_MS),
    { capacityText: '14' },
    { vibe: null },
    { venue: { venueId: null, venueText: null, lat: 37, lng: -122 } },
  ])('accepts %j', (change) => {
    expect(validateForm({ ...draft.values, ...change }, event, TEST_NOW)).toEqual({});
  });

  it.each<[Partial<EventFormValues>, string]>([
    [{ title: ' ab ' }, 'Enter a title of at least 3 characters.'],
    [{ title: 'a'.repeat(81) }, 'Use at most 80 characters.'],
    [{ description: 'a'.repeat(2001) }, 'Use at most 2000 characters.'],
    [getTimes(0), 'The end time must be after the start time.'],
    [getTimes(DAY_MS + 1), 'An event can last at most 24 hours.'],
    [{ times: { startAt: new Date(0), endAt: new Date(1) } }, 'The end time has already passed.'],
    [{ venue: null }, 'Choose a venue.'],
    [{ capacityText: '13' }, '14 people are already going.'],
    [{ capacityText: '0' }, 'Enter a whole number from 1 to 100,000.'],
    [{ capacityText: '20.5' }, 'Enter a whole number from 1 to 100,000.'],
    [{ capacityText: 'many' }, 'Enter a whole number from 1 to 100,000.'],
  ])('reports an error under the changed field (case %#)', (change, expectedMessage) => {
    const errors = validateForm({ ...draft.values, ...change }, event, TEST_NOW);
    expect(Object.entries(errors)).toEqual([[Object.keys(change)[0], expectedMessage]]);
  });

  it('reports several fields at once', () => {
    const values = { ...draft.values, title: '', venue: null, ...getTimes(-1) };
    expect(Object.keys(validateForm(values, null, TEST_NOW))).toEqual(['title', 'times', 'venue']);
  });

  it('accepts an edit of an ended event that keeps its end time', () => {
    expect(validateForm(draft.values, event, addMilliseconds(startAt, DAY_MS))).toEqual({});
  });
});

describe('eventDetailsSchema', () => {
  const input = getDetailsInput(draft.values);

  it('puts a title on one line', () => {
    expect(eventDetailsSchema.parse({ ...input, title: 'Jazz\r\n night' }).title).toBe(
      'Jazz night',
    );
  });

  it('refuses a song that links outside Apple Music', () => {
    const song = {
      catalogId: '1',
      title: 'A',
      artist: 'B',
      url: 'https://music.apple.com.example/1',
    };
    expect(eventDetailsSchema.safeParse({ ...input, song }).success).toBe(false);
  });
});

describe('a draft', () => {
  const editedDraft = { ...draft, values: { ...draft.values, title: 'Mine' } };

  it('is unchanged after a round trip through JSON', () => {
    const restoredDraft = eventDraftSchema.parse(JSON.parse(JSON.stringify(draft)));
    expect(restoredDraft).toEqual(draft);
    expect(isDraftChanged(restoredDraft)).toBe(false);
  });

  it('keeps its own edits and takes the others when it is rebased', () => {
    const latestEvent = { ...event, title: 'Theirs', description: 'Theirs', revision: 2 };
    expect(rebaseDraft(editedDraft, latestEvent)).toMatchObject({
      baseRevision: 2,
      values: { title: 'Mine', description: 'Theirs' },
    });
  });

  it('names the fields that a save would replace', () => {
    const latestEvent = { ...event, title: 'Theirs', description: 'Theirs' };
    expect(describeConflict(editedDraft, latestEvent)).toContain('replaces their title with yours');
  });
});

describe('refreshDefaultTimes', () => {
  const newDraft = createNewDraft('new', TEST_NOW);
  const nextWeek = addMilliseconds(TEST_NOW, 7 * DAY_MS);

  it('renews default times that have passed', () => {
    expect(refreshDefaultTimes(newDraft, nextWeek).values.times).toEqual(getDefaultTimes(nextWeek));
  });

  it('keeps times that the host picked', () => {
    const pickedDraft = { ...newDraft, values: { ...newDraft.values, ...getTimes(DAY_MS) } };
    expect(refreshDefaultTimes(pickedDraft, nextWeek)).toBe(pickedDraft);
  });

  it('keeps the times of a published event', () => {
    expect(refreshDefaultTimes(draft, nextWeek)).toBe(draft);
  });
});
