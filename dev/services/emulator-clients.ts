import type { FirebaseClients } from '@quadhop/frontend/services/firebase/backend-services';
import { createFirebaseClients } from '@quadhop/frontend/services/firebase/firebase-clients';
import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PORTS, PROJECT_ID } from '../addresses';
import { DEV_HOST, IS_BROWSER } from './environment';

export function createEmulatorClients(): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
    IS_BROWSER ? browserLocalPersistence : undefined,
  );
  connectAuthEmulator(clients.auth, `http://${DEV_HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, DEV_HOST, PORTS.functions);
  return clients;
}
