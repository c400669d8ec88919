import {
  addDays,
  getDayDifference,
  getInstant,
  getLocalDate,
  type LocalDate,
} from '@quadhop/domain/time/campus-time';
import { HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';

import { CYCLE_DAY_COUNT, type UniversityListing } from './university-listings';

const STALE_DAY_COUNT = 3;

/** Returns the date from which a feed lists. A stale feed is a copy from some days ago. */
export function getFeedDate(isStale: boolean): LocalDate {
  return addDays(getLocalDate(new Date()), isStale ? -STALE_DAY_COUNT : 0);
}

/** The dates depend only on the calendar, so an event keeps its date and id from day to day. */
export function getListingDates(listing: UniversityListing, firstDate: LocalDate): LocalDate[] {
  return Array.from({ length: CYCLE_DAY_COUNT }, (_, offset) => addDays(firstDate, offset)).filter(
    (date) =>
      listing.cycleDay === undefined ||
      getDayDifference('1970-01-01', date) % CYCLE_DAY_COUNT === listing.cycleDay,
  );
}

/** "2027-01-15T18:30:00-08:00". An `hour` of 24 or more falls on the next day. */
export function formatCampusDateTime(date: LocalDate, hour: number): string {
  const minuteOfDay = Math.round(hour * 60);
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetHours = (getInstant(date, minuteOfDay).getTime() - wallClockMs) / HOUR_MS;
  const wallClockText = new Date(wallClockMs).toISOString().slice(0, 19);
  return `${wallClockText}-${String(offsetHours).padStart(2, '0')}:00`;
}
