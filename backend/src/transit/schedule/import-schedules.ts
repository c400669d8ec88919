import { getLocalDate } from '@quadhop/domain/time/campus-time';
import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { OPERATOR_IDS, type OperatorId } from '@quadhop/domain/transit/operators';

import type { ServerContext } from '../../platform/context';
import { downloadBytes } from '../../platform/http-client';
import { getErrorMessage } from '../log-failure';
import { readTransitSources, type TransitSources } from '../sources';
import { encodeSchedule, readManifest, writeSchedule } from './schedule-store';

const DOWNLOAD_LIMITS = { timeoutMs: MINUTE_MS, maxByteCount: 50_000_000 };

export type ImportResult =
  /** `deferred`: the new schedule has not begun, so the current one stays in use. */
  | { operatorId: OperatorId; status: 'imported' | 'unchanged' | 'deferred'; version: string }
  | { operatorId: OperatorId; status: 'failed'; error: string };

export async function importSchedule(
  { db, now }: ServerContext,
  operatorId: OperatorId,
  zipBytes: Uint8Array,
): Promise<ImportResult> {
  const { compileSchedule } = await import('./compile-schedule');
  const schedule = compileSchedule(zipBytes);
  const encodedSchedule = encodeSchedule(schedule);
  const { version } = encodedSchedule;
  const currentVersion = (await readManifest(db))[operatorId]?.version;

  if (version === currentVersion) return { operatorId, status: 'unchanged', version };
  if (currentVersion && schedule.firstServiceDate > getLocalDate(now, schedule.timeZone)) {
    return { operatorId, status: 'deferred', version };
  }
  await writeSchedule(db, operatorId, encodedSchedule, currentVersion);
  return { operatorId, status: 'imported', version };
}

/** Imports every operator's schedule. One operator's failure does not stop the others. */
export async function importSchedules(
  context: ServerContext,
  sources: TransitSources = readTransitSources(),
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  // One at a time, to bound memory.
  for (const operatorId of OPERATOR_IDS) {
    try {
      const zipBytes = await downloadBytes(sources[operatorId].scheduleUrl, DOWNLOAD_LIMITS);
      results.push(await importSchedule(context, operatorId, zipBytes));
    } catch (error) {
      results.push({ operatorId, status: 'failed', error: getErrorMessage(error) });
    }
  }
  return results;
}

export function assertNoImportFailed(results: ImportResult[]): void {
  const failures = results.flatMap((result) =>
    result.status === 'failed' ? `${result.operatorId}: ${result.error}` : [],
  );
  if (failures.length > 0) throw new Error(`schedule import failed for ${failures.join('; ')}`);
}
