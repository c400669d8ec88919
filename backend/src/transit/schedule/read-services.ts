import { getOrCreate } from '../collections';
import { readTable, type GtfsArchive } from './gtfs-archive';
import { requireGtfsDate } from './gtfs-values';
import type { Service } from './schedule';

export const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const EXCEPTION_TYPE_ADDED = '1';

export function readServices(archive: GtfsArchive): Service[] {
  const services = new Map<string, Service>();
  const getService = (id: string): Service =>
    getOrCreate(services, id, () => ({ id, periods: [], addedDates: [], removedDates: [] }));

  readTable(
    archive,
    {
      name: 'calendar.txt',
      isOptional: true,
      requiredColumns: ['service_id', 'start_date', 'end_date', ...WEEKDAY_COLUMNS],
    },
    (row) => {
      getService(row.service_id).periods.push({
        startDate: requireGtfsDate(row.start_date, 'calendar.txt'),
        endDate: requireGtfsDate(row.end_date, 'calendar.txt'),
        weekdays: WEEKDAY_COLUMNS.flatMap((column, weekday) =>
          row[column] === '1' ? weekday : [],
        ),
      });
    },
  );
  readTable(
    archive,
    {
      name: 'calendar_dates.txt',
      isOptional: true,
      requiredColumns: ['service_id', 'date', 'exception_type'],
    },
    (row) => {
      const { addedDates, removedDates } = getService(row.service_id);
      const dates = row.exception_type === EXCEPTION_TYPE_ADDED ? addedDates : removedDates;
      dates.push(requireGtfsDate(row.date, 'calendar_dates.txt'));
    },
  );
  return [...services.values()];
}
