import { readFile } from 'node:fs/promises';

import type { ServerContext } from '@quadhop/backend/src/platform/context';
import { importVenues } from '@quadhop/backend/src/venues/import-venues';
import { VENUES_CSV_PATH } from '@quadhop/backend/src/venues/venues-csv-path';
import Papa from 'papaparse';

const DINING_HALL_HOURS =
  'Mon-Fri 07:30-10:00, 11:00-13:30, 17:00-20:00; Sat-Sun 10:30-13:30, 17:00-20:00';
const GYM_HOURS = 'Mon-Fri 06:00-23:00; Sat-Sun 08:00-20:00';

/** Invented hours. Some venue is open and some venue is closed at every time of day. */
const SAMPLE_HOURS_BY_VENUE_ID: Record<string, string> = {
  'arrillaga-dining':
    'Mon-Fri 07:30-10:00, 11:00-15:00, 17:00-02:00; Sat-Sun 09:30-13:30, 17:00-20:30',
  'lakeside-dining': DINING_HALL_HOURS,
  'wilbur-dining': DINING_HALL_HOURS,
  'stern-dining': DINING_HALL_HOURS,
  'ricker-dining': DINING_HALL_HOURS,
  'florence-moore-dining': DINING_HALL_HOURS,
  'axe-and-palm': 'Daily 11:00-02:00',
  treehouse: 'Mon-Sat 10:00-23:00; Sun 11:00-21:00',
  coho: 'Mon-Fri 08:00-24:00; Sat-Sun 10:00-22:00',
  'coupa-cafe-green': 'Mon-Fri 07:30-18:00; Sat-Sun 09:00-17:00',
  'coupa-cafe-y2e2': 'Mon-Fri 07:30-17:00',
  'bytes-cafe': 'Mon-Fri 07:00-15:00',
  'arrillaga-recreation': GYM_HOURS,
  aoerc: GYM_HOURS,
  'cantor-arts-center': 'Mon, Fri 11:00-18:00; Thu 11:00-20:00; Sat-Sun 10:00-17:00',
  'tresidder-union': 'Daily 06:00-24:00',
  'rodin-sculpture-garden': 'Daily 00:00-24:00',
};

function addSampleHours(row: Record<string, string>): Record<string, string> {
  const hours = SAMPLE_HOURS_BY_VENUE_ID[row.id ?? ''];
  return hours ? { ...row, hours, hoursSource: `https://hours.example/${row.id}` } : row;
}

/** Imports the project's venue list, with sample hours added to it, through the CSV importer. */
export async function seedVenues(context: ServerContext): Promise<void> {
  const { data: rows } = Papa.parse<Record<string, string>>(
    await readFile(VENUES_CSV_PATH, 'utf8'),
    { header: true, skipEmptyLines: true },
  );
  await importVenues(context, Buffer.from(Papa.unparse(rows.map(addSampleHours))));
}
