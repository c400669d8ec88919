import { createServerContext, type ServerContext } from '@quadhop/backend/src/platform/context';
import { getApps, initializeApp } from 'firebase-admin/app';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';

/** The variables that point the Admin SDK at the emulators. */
export const ADMIN_SDK_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

/** Returns an Admin SDK context on the emulator project that the dev app uses. */
export function createEmulatorContext(): ServerContext {
  Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
  const existingApp = getApps().find((app) => app.name === PROJECT_ID);
  return createServerContext(existingApp ?? initializeApp({ projectId: PROJECT_ID }, PROJECT_ID));
}
