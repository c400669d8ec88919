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
