import { readFileSync } from 'node:fs';

import { getRealDataPath } from '@quadhop/backend/src/testing/real-data';
import { compileSchedule } from '@quadhop/backend/src/transit/schedule/compile-schedule';
import { openGtfsArchive } from '@quadhop/backend/src/transit/schedule/gtfs-archive';
import { ServiceCalendar } from '@quadhop/backend/src/transit/schedule/service-calendar';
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

/** Returns the captured schedule with one of its weeks repeating, so that it never expires. */
export function createCapturedGtfs({ directory, weekStartDate }: Capture): Buffer {
  const zipBytes = readFileSync(getRealDataPath(`transit/${directory}/gtfs.zip`));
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
