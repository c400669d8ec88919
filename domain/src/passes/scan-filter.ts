import { SECOND_MS } from '../time/durations';

export const CODE_COOLDOWN_MS = 3 * SECOND_MS;

/** The last time, in epoch milliseconds, at which the camera reported each handled code. */
export type CodeSightings = ReadonlyMap<string, number>;

/** A handled code is ignored while it stays in view and for `CODE_COOLDOWN_MS` after. */
export function isRepeatSighting(sightings: CodeSightings, code: string, nowMs: number): boolean {
  const lastSeenMs = sightings.get(code);
  return lastSeenMs !== undefined && nowMs - lastSeenMs <= CODE_COOLDOWN_MS;
}

/** Returns `sightings` with `code` seen at `nowMs`, and without the codes whose cooldown is over. */
export function recordSighting(
  sightings: CodeSightings,
  code: string,
  nowMs: number,
): CodeSightings {
  const recentEntries = [...sightings].filter(([key]) => isRepeatSighting(sightings, key, nowMs));
  return new Map([...recentEntries, [code, nowMs]]);
}
