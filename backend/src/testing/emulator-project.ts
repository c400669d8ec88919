import { randomUUID } from 'node:crypto';

import type { User } from '@quadhop/domain/accounts/user';
import { buildUser, TEST_NOW } from '@quadhop/domain/testing/builders';
import { initializeApp } from 'firebase-admin/app';

import { createServerContext, type MemberContext, type ServerContext } from '../platform/context';
import { getDocumentData } from '../platform/documents';

/** Returns a context on a new, empty project in the running emulators. */
export function createTestContext(now: Date = TEST_NOW): ServerContext {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  return { ...createServerContext(initializeApp({ projectId }, projectId)), now };
}

export async function storeDocument<T extends { id: string }>(
  { db }: ServerContext,
  collectionName: string,
  entity: T,
): Promise<T> {
  await db.collection(collectionName).doc(entity.id).set(getDocumentData(entity));
  return entity;
}

/** Stores a member and returns the context in which they call a handler. */
export async function createTestMember(
  context: ServerContext,
  overrides: Partial<User> = {},
): Promise<MemberContext> {
  const user = await storeDocument(context, 'users', buildUser(overrides));
  return { ...context, uid: user.id, user };
}
