import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

/** Polls `isMet` until it returns true. `description` completes "waiting until …" in the error. */
export async function waitUntil(description: string, isMet: () => Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`timeout after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
