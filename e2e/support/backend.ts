import { randomUUID } from 'node:crypto';

import { createSignInToken } from '@quadhop/backend/src/auth/sign-in-token';
import { storeDocument } from '@quadhop/backend/src/testing/emulator-project';
import { createEmulatorContext } from '@quadhop/dev/emulator-context';
import { fetchIdToken, postCallable } from '@quadhop/dev/functions-client';
import type { User } from '@quadhop/domain/accounts/user';
import type { Contract, RequestInput, ResponseOutput } from '@quadhop/domain/contract';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { addMilliseconds, HOUR_MS } from '@quadhop/domain/time/durations';

export type Member = Pick<User, 'id' | 'isModerator'>;

/** The Admin SDK on the app's emulator project. Tests share it and never clear it. */
export const { db, auth } = createEmulatorContext();

export function createUniqueId(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

export function seedDocument<T extends { id: string }>(
  collectionName: string,
  entity: T,
): Promise<T> {
  return storeDocument(createEmulatorContext(), collectionName, entity);
}

/** Stores a new member, who has completed onboarding unless `overrides.role` is null. */
export async function createMember(overrides: Partial<User> = {}): Promise<User> {
  const user = buildUser({ id: createUniqueId('member'), createdAt: new Date(), ...overrides });
  const { id, displayName } = user;
  if (displayName) await seedDocument('profiles', { id, displayName });
  return seedDocument('users', user);
}

/** Stores a published event. By default it starts in an hour and has a unique title. */
export function createEvent(overrides: Partial<CampusEvent> = {}): Promise<CampusEvent> {
  const id = createUniqueId('event');
  const now = new Date();
  const startAt = addMilliseconds(now, HOUR_MS);
  const event = buildEvent({ id, title: `Test ${id}`, startAt, createdAt: now, ...overrides });
  return seedDocument('events', event);
}

/** Calls a function as `member` without the app. It throws when the function refuses. */
export async function callFunction<C extends Contract>(
  member: Member,
  contract: C,
  request: RequestInput<C>,
): Promise<ResponseOutput<C>> {
  const idToken = await fetchIdToken(await createSignInToken(auth, member));
  const { result, error } = await postCallable(contract.name, request, idToken);
  if (error) throw new Error(`${contract.name} failed with ${error.status}: ${error.message}`);
  return contract.responseSchema.parse(result) as ResponseOutput<C>;
}
