import { profileSchema } from '@quadhop/domain/accounts/user';
import { clubSchema } from '@quadhop/domain/clubs/club';
import { eventSchema } from '@quadhop/domain/events/event';
import * as z from 'zod';

import type { MemberStoreDefinition } from './member-session';

/** How many documents stay on the phone besides those that have a listener. */
const MAX_INACTIVE_COUNT = 60;

/** Documents by id, least recently received first. Null marks a deleted or unreadable one. */
export type ReferenceEntries<T> = [id: string, document: T | null][];

export interface ReferenceStoreDefinition<T> extends MemberStoreDefinition<ReferenceEntries<T>> {
  collection: string;
  schema: z.ZodType<T>;
}

function defineReferenceStore<T>(
  collection: string,
  schema: z.ZodType<T>,
): ReferenceStoreDefinition<T> {
  const entriesSchema = z.array(z.tuple([z.string(), schema.nullable()]));
  return {
    collection,
    schema,
    initialState: [],
    persistence: { key: `feed.${collection}`, schema: entriesSchema },
  };
}

/** The names and events that posts refer to, kept so that the saved feed is complete offline. */
export const PROFILE_REFERENCES = defineReferenceStore('profiles', profileSchema);
export const CLUB_REFERENCES = defineReferenceStore('clubs', clubSchema);
export const EVENT_REFERENCES = defineReferenceStore('events', eventSchema);

export function addReferenceEntry<T>(
  entries: ReferenceEntries<T>,
  entry: ReferenceEntries<T>[number],
  activeCount: number,
): ReferenceEntries<T> {
  const otherEntries = entries.filter(([id]) => id !== entry[0]);
  return [...otherEntries, entry].slice(-(activeCount + MAX_INACTIVE_COUNT));
}
