import { getInstant, getWeekday, type LocalDate } from '@quadhop/domain/time/campus-time';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@quadhop/domain/time/durations';

import { getOrCreate } from '../collections';
import type { Pattern, Schedule, Service, Trip } from './schedule';

const NOON_MINUTE_OF_DAY = 12 * 60;
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;

export interface ServiceDay {
  date: LocalDate;
  /** Local noon minus 12 hours, which is not midnight on a daylight-saving change date. */
  startMs: number;
  serviceIds: Set<string>;
  /** Filled on demand by `listActiveTrips`. */
  activeTripsByPattern: Map<Pattern, Trip[]>;
}

export function listActiveTrips(day: ServiceDay, pattern: Pattern): Trip[] {
  return getOrCreate(day.activeTripsByPattern, pattern, () =>
    pattern.trips.filter((trip) => day.serviceIds.has(trip.serviceId)),
  );
}

function isServiceActive(service: Service, date: LocalDate): boolean {
  if (service.addedDates.includes(date)) return true;
  if (service.removedDates.includes(date)) return false;
  return service.periods.some(
    ({ startDate, endDate, weekdays }) =>
      startDate <= date && date <= endDate && weekdays.includes(getWeekday(date)),
  );
}

function getLatestTripEndSeconds({ patterns }: Schedule): number {
  return patterns
    .flatMap((pattern) => pattern.trips)
    .reduce(
      (max, trip) => Math.max(max, trip.startSeconds + (trip.departureOffsets.at(-1) ?? 0)),
      0,
    );
}

/** Resolves service dates. Zone arithmetic is slow, so each date is computed once. */
export class ServiceCalendar {
  private readonly schedule: Schedule;
  private readonly dayLengthMs: number;
  private readonly daysByEpochDay = new Map<number, ServiceDay>();

  constructor(schedule: Schedule) {
    this.schedule = schedule;
    this.dayLengthMs = Math.max(DAY_MS, getLatestTripEndSeconds(schedule) * SECOND_MS);
  }

  getDay(date: LocalDate): ServiceDay {
    return this.getEpochDay(Date.parse(date) / DAY_MS);
  }

  /** Returns, in order, the service days whose trips can run between `startMs` and `endMs`. */
  listDays(startMs: number, endMs: number): ServiceDay[] {
    const firstEpochDay = Math.ceil((startMs - this.dayLengthMs - MAX_ZONE_OFFSET_MS) / DAY_MS);
    const lastEpochDay = Math.floor((endMs + MAX_ZONE_OFFSET_MS) / DAY_MS);
    const days: ServiceDay[] = [];
    for (let epochDay = firstEpochDay; epochDay <= lastEpochDay; epochDay += 1) {
      const day = this.getEpochDay(epochDay);
      if (day.startMs <= endMs && day.startMs + this.dayLengthMs >= startMs) days.push(day);
    }
    return days;
  }

  /** Returns at least the previous, current and next service day. */
  listAdjacentDays(timeMs: number): ServiceDay[] {
    return this.listDays(timeMs - DAY_MS, timeMs + DAY_MS);
  }

  /** Outside this period the schedule says nothing, which differs from saying that nothing runs. */
  isInEffect(timeMs: number): boolean {
    return timeMs >= this.getDay(this.schedule.firstServiceDate).startMs && !this.hasEnded(timeMs);
  }

  hasEnded(timeMs: number): boolean {
    return timeMs > this.getDay(this.schedule.lastServiceDate).startMs + this.dayLengthMs;
  }

  private getEpochDay(epochDay: number): ServiceDay {
    return getOrCreate(this.daysByEpochDay, epochDay, () => {
      const { services, timeZone } = this.schedule;
      const date = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
      const activeServices = services.filter((service) => isServiceActive(service, date));
      return {
        date,
        startMs: getInstant(date, NOON_MINUTE_OF_DAY, timeZone).getTime() - 12 * HOUR_MS,
        serviceIds: new Set(activeServices.map((service) => service.id)),
        activeTripsByPattern: new Map(),
      };
    });
  }
}
