import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`environment variable ${name} was not set when the app was built`);
  return value;
}

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time, so each is spelled out. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
