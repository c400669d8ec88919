import type { Answer } from '@quadhop/domain/assistant/contracts';
import { eventSchema } from '@quadhop/domain/events/event';
import { coordinatesSchema } from '@quadhop/domain/geo/distance';
import { isoDateSchema } from '@quadhop/domain/schemas';
import { venueSchema } from '@quadhop/domain/venues/venue';
import * as z from 'zod';

import { answerRequest } from './answer-request';

const caseSchema = z.object({
  message: z.string(),
  previousMessage: z.string().nullish(),
  location: coordinatesSchema.nullish(),
  expectedEventIds: z.array(z.string()).default([]),
  acceptableEventIds: z.array(z.string()).default([]),
  expectsLocationQuestion: z.boolean().default(false),
});
export type AnswerCase = z.infer<typeof caseSchema>;

const { shape } = eventSchema;
const caseEventSchema = eventSchema
  .pick({ id: true, title: true, vibe: true, startAt: true, endAt: true })
  .extend({
    description: shape.description.default(''),
    isAllDay: shape.isAllDay.default(false),
    venueText: shape.venueText.default(null),
    lat: shape.lat.default(null),
    lng: shape.lng.default(null),
    status: shape.status.default('published'),
  });

const caseFileSchema = z.object({
  now: isoDateSchema,
  venues: z.array(venueSchema.pick({ name: true, lat: true, lng: true })).default([]),
  events: z.array(caseEventSchema),
  cases: z.array(caseSchema),
});
export type CaseFile = z.infer<typeof caseFileSchema>;

export function parseCaseFile(fileBytes: Buffer): CaseFile {
  const result = caseFileSchema.safeParse(JSON.parse(fileBytes.toString()));
  if (!result.success) throw new Error(`invalid case file: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Answers the case's message, after its previous message when it has one. */
export function answerCase({ now, venues, events }: CaseFile, labelledCase: AnswerCase): Answer {
  const { message, previousMessage, location = null } = labelledCase;
  const publishedEvents = events.filter((event) => event.status === 'published');
  const request = { events: publishedEvents, venues, location, now, previousQuery: null };
  const previousAnswer = previousMessage
    ? answerRequest({ ...request, message: previousMessage })
    : null;
  return answerRequest({ ...request, message, previousQuery: previousAnswer?.query ?? null });
}

/** A correct answer cites every expected event, no unacceptable one, and asks only when it must. */
export function isAnswerCorrect(answer: Answer, labelledCase: AnswerCase): boolean {
  const { expectedEventIds, acceptableEventIds, expectsLocationQuestion } = labelledCase;
  const allowedEventIds = [...expectedEventIds, ...acceptableEventIds];
  return (
    expectedEventIds.every((id) => answer.citedEventIds.includes(id)) &&
    answer.citedEventIds.every((id) => allowedEventIds.includes(id)) &&
    answer.isLocationRequired === expectsLocationQuestion
  );
}

export function findFailedCases(caseFile: CaseFile): AnswerCase[] {
  return caseFile.cases.filter((each) => !isAnswerCorrect(answerCase(caseFile, each), each));
}
