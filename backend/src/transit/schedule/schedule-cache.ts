import { SECOND_MS } from '@quadhop/domain/time/durations';
import { OPERATOR_IDS, type OperatorId } from '@quadhop/domain/transit/operators';
import type { Firestore } from 'firebase-admin/firestore';

import { createScheduleIndex, type ScheduleIndex } from './schedule-index';
import { readManifest, readSchedule, type Manifest } from './schedule-store';
import { KeyedCache } from '../keyed-cache';

const MANIFEST_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export function getNetworkVersion(manifest: Manifest): string {
  return OPERATOR_IDS.map((operatorId) => manifest[operatorId]?.version ?? 'none').join('.');
}

/** One instance's copy of the stored schedules. An operator's is loaded on first use. */
export class ScheduleCache {
  private readonly db: Firestore;
  private readonly manifests = new KeyedCache<Manifest>();
  private readonly indexes = new KeyedCache<ScheduleIndex>();

  constructor(db: Firestore) {
    this.db = db;
  }

  getManifest(now: Date): Promise<Manifest> {
    const intervalIndex = Math.floor(now.getTime() / MANIFEST_CHECK_INTERVAL_MS);
    return this.manifests.get('manifest', String(intervalIndex), () => readManifest(this.db));
  }

  /** Returns null when the operator's schedule has never been imported. */
  async getIndex(manifest: Manifest, operatorId: OperatorId): Promise<ScheduleIndex | null> {
    const entry = manifest[operatorId];
    if (!entry) return null;
    return this.indexes.get(operatorId, entry.version, async () =>
      createScheduleIndex(await readSchedule(this.db, operatorId, entry)),
    );
  }
}
