import { FUNCTIONS_REGION } from '@quadhop/domain/campus';

/** Firebase never contacts a real service for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-quadhop';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports repeat those in firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  devServer: 8090,
  smtp: 2525,
  metro: 8081,
} as const;

export function getAppUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.metro}`;
}

export function getDevServerUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.devServer}`;
}

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getSharePageUrl(host: string = LOOPBACK_HOST): string {
  return `${getFunctionsUrl(host)}/getSharePage`;
}
