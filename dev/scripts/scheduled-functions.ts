import { DAY_MS, HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';

import { getFunctionsUrl } from '../addresses';
import { registerCleanup, ScriptError } from './script-lifecycle';

/** The emulator runs no schedules, so the dev scripts call each function at these intervals. */
export const SCHEDULED_FUNCTION_INTERVALS_MS = {
  importSchedules: DAY_MS,
  importEvents: HOUR_MS,
  importLibraryHours: DAY_MS,
  computeTrending: MINUTE_MS,
  removeAbandonedMedia: DAY_MS,
};

export async function runScheduledFunction(name: string): Promise<void> {
  const response = await fetch(`${getFunctionsUrl()}/${name}-0`, { method: 'POST' });
  if (response.ok) return;
  throw new ScriptError(`Scheduled function ${name} failed with HTTP status ${response.status}.`);
}

export async function runScheduledFunctions(): Promise<void> {
  await Promise.all(Object.keys(SCHEDULED_FUNCTION_INTERVALS_MS).map(runScheduledFunction));
}

function runAndLogFailure(name: string): Promise<void> {
  return runScheduledFunction(name).catch((error: unknown) => console.error(String(error)));
}

/** Runs each function now and then at its interval. A failed run is logged and is not fatal. */
export async function startScheduler(): Promise<void> {
  const firstRuns = Object.entries(SCHEDULED_FUNCTION_INTERVALS_MS).map(([name, intervalMs]) => {
    const timer = setInterval(() => void runAndLogFailure(name), intervalMs);
    registerCleanup(() => clearInterval(timer));
    return runAndLogFailure(name);
  });
  await Promise.all(firstRuns);
}
