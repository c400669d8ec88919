import type { User } from '@quadhop/domain/accounts/user';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** What every handler receives, so that tests can call it in process. */
export interface ServerContext {
  db: Firestore;
  auth: Auth;
  now: Date;
}

export interface MemberContext extends ServerContext {
  uid: string;
  user: User;
}

export function createServerContext(app: App = getApps()[0] ?? initializeApp()): ServerContext {
  return { db: getFirestore(app), auth: getAuth(app), now: new Date() };
}
