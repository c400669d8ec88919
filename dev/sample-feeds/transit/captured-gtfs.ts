import { compileSchedule } from '@quadhop/backend/src/transit/schedule/compile-schedule';
import { openGtfsArchive } from '@quadhop/backend/src/transit/schedule/gtfs-archive';
import { ServiceCalendar } from '@quadhop/backend/src/transit/schedule/service-calendar';
import { CAPTURE_DIRECTORIES, readCapture } from '@quadhop/backend/src/transit/testing/captures';
import {
  createCalendarRow,
  createGtfsZip,
} from '@quadhop/backend/src/transit/testing/wire-formats';
import { addDays, getWeekday, type LocalDate } from '@quadhop/domain/time/campus-time';

export interface Capture {
  directory: string;
  /** The first day of a week of regular service in the captured schedule. */
  weekStartDate: LocalDate;
}

export const CAPTURES = {
  caltrain: { directory: CAPTURE_DIRECTORIES.caltrain, weekStartDate: '2026-03-16' },
  bart: { directory: CAPTURE_DIRECTORIES.bart, weekStartDate: '2026-10-12' },
  samtrans: { directory: CAPTURE_DIRECTORIES.samtrans, weekStartDate: '2018-03-19' },
} satisfies Record<string, Capture>;

/** Returns the captured schedule with one of its weeks repeating, so that it never expires. */
export function createCapturedGtfs({ directory, weekStartDate }: Capture): Buffer {
  const zipBytes = readCapture(directory);
  const schedule = compileSchedule(zipBytes);
  const calendar = new ServiceCalendar(schedule);
  const days = Array.from({ length: 7 }, (_, dayIndex) =>
    calendar.getDay(addDays(weekStartDate, dayIndex)),
  );
  const calendarRows = schedule.services.map(({ id }) => {
    const activeDays = days.filter((day) => day.serviceIds.has(id));
    return createCalendarRow(
      id,
      activeDays.map((day) => getWeekday(day.date)),
    );
  });
  const archive = openGtfsArchive(zipBytes);
  archive.delete('calendar_dates.txt');
  return createGtfsZip({ ...Object.fromEntries(archive), 'calendar.txt': calendarRows });
}
