import type { Contract, RequestInput, ResponseOutput } from '@quadhop/domain/contract';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';

import type { BackendServices } from '../services';
import { throwAppError } from './firebase-error';
import { createFirestoreDatabase } from './firestore-database';

const CALL_TIMEOUT_MS = 60_000;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/**
 * When a token refresh fails, the Functions SDK sends the call without a token. The server would
 * answer `notMember`, which signs the member out and erases their passes from the phone.
 */
async function refreshExpiredToken(auth: Auth): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken().catch(throwAppError);
}

export function createBackendServices({
  auth,
  firestore,
  functions,
}: FirebaseClients): BackendServices {
  return {
    auth: {
      subscribe: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
      async signInWithToken(token) {
        await signInWithCustomToken(auth, token).catch(throwAppError);
      },
      signOut: () => signOut(auth),
    },
    database: createFirestoreDatabase(firestore),
    functions: {
      async call<C extends Contract>(contract: C, request: RequestInput<C>) {
        await refreshExpiredToken(auth);
        const callFunction = httpsCallable(functions, contract.name, { timeout: CALL_TIMEOUT_MS });
        // The SDK encodes `undefined` as null, which an optional field rejects. JSON omits it.
        const { data } = await callFunction(JSON.parse(JSON.stringify(request))).catch(
          throwAppError,
        );
        return contract.responseSchema.parse(data) as ResponseOutput<C>;
      },
    },
  };
}
