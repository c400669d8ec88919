import { warn } from 'firebase-functions/logger';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Logs only the message. A download error names the host, never the URL with its API key. */
export function logFailure(subject: string, error: unknown): void {
  warn(`${subject} failed: ${getErrorMessage(error)}`);
}
