import { isExpired } from '@quadhop/domain/transit/freshness';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import type { UnavailableReason } from '@quadhop/domain/transit/snapshot';
import type { Firestore } from 'firebase-admin/firestore';

import type { OperatorView } from './arrivals/describe-run';
import { createTimetable, type Timetable } from './arrivals/timetable';
import { getOrCreate } from './collections';
import { KeyedCache } from './keyed-cache';
import { logFailure } from './log-failure';
import { FeedCache } from './realtime/feed-cache';
import { readRealtime } from './realtime/read-realtime';
import { ScheduleCache } from './schedule/schedule-cache';
import { readTransitSources, type TransitSources } from './sources';

export type OperatorResult =
  | { status: 'available'; view: OperatorView }
  | { status: 'unavailable'; reason: UnavailableReason };

/** What one function instance keeps in memory between requests. */
export class TransitInstance {
  readonly schedules: ScheduleCache;
  private readonly feeds: FeedCache;
  private readonly sources: TransitSources;
  private readonly timetables = new KeyedCache<Timetable | null>();

  constructor(db: Firestore, sources: TransitSources) {
    this.schedules = new ScheduleCache(db);
    this.feeds = new FeedCache(db);
    this.sources = sources;
  }

  /** Never throws, so that one operator's failure leaves the others working. */
  async loadOperator(operatorId: OperatorId, now: Date): Promise<OperatorResult> {
    try {
      return await this.loadTimetable(operatorId, now);
    } catch (error) {
      logFailure(`loading operator ${operatorId}`, error);
      return { status: 'unavailable', reason: 'sourceFailed' };
    }
  }

  private async loadTimetable(operatorId: OperatorId, now: Date): Promise<OperatorResult> {
    const nowMs = now.getTime();
    const manifest = await this.schedules.getManifest(now);
    const scheduleVersion = manifest[operatorId]?.version;
    if (!scheduleVersion) return { status: 'unavailable', reason: 'noSchedule' };

    const [index, responses] = await Promise.all([
      this.schedules.getIndex(manifest, operatorId),
      readRealtime(this.feeds, this.sources[operatorId].realtime, now),
    ]);
    if (!index?.calendar.isInEffect(nowMs)) return { status: 'unavailable', reason: 'noSchedule' };

    const version = `${scheduleVersion},${responses.version}`;
    const timetable = await this.timetables.get(operatorId, version, async () => {
      const data = await responses.decode(index);
      return data && createTimetable(index, data);
    });
    if (!timetable) return { status: 'unavailable', reason: 'sourceFailed' };
    if (isExpired(new Date(timetable.updatedAtMs), now))
      return { status: 'unavailable', reason: 'dataExpired' };
    return { status: 'available', view: { operatorId, timetable, nowMs } };
  }
}

const instances = new WeakMap<Firestore, TransitInstance>();

export function getTransitInstance(db: Firestore): TransitInstance {
  return getOrCreate(instances, db, () => new TransitInstance(db, readTransitSources()));
}
