import { VENUE_ID_BY_LIBRARY_NAME } from '@quadhop/backend/src/venues/libraries';
import { addDays, getWeekday, type LocalDate } from '@quadhop/domain/time/campus-time';
import { getWeekdayName } from '@quadhop/domain/time/format-time';
import { DAYS_PER_WEEK } from '@quadhop/domain/venues/opening-period';
import { Router } from 'express';
import * as z from 'zod';

import type { SampleFeed } from '../../server/sample-feed';
import { formatCampusDateTime, getFeedDate } from './sample-dates';
import { sendSourcePage } from './source-page';

/** Campus hours from Sunday to Saturday. Null is a closed day, and 25 is 1 AM on the next day. */
type WeekHours = ([open: number, close: number] | null)[];

function buildWeek(weekday: WeekHours[0], weekend: WeekHours[0]): WeekHours {
  return [weekend, weekday, weekday, weekday, weekday, weekday, weekend];
}

const DEFAULT_WEEK = buildWeek([9, 17], null);
const WEEK_BY_VENUE_ID: Record<string, WeekHours> = {
  'green-library': buildWeek([8, 25], [10, 22]),
  'lathrop-library': buildWeek([0, 24], [0, 24]),
  'crown-law-library': buildWeek([8, 22], [10, 18]),
  'lane-medical-library': buildWeek([8, 20], [12, 18]),
  // Nobody entered this week, so the app shows "Hours not published".
  'tanner-library': buildWeek(null, null),
};

function buildDay(week: WeekHours, date: LocalDate): object {
  const hours = week[getWeekday(date)];
  return {
    day: date,
    weekday: getWeekdayName(getWeekday(date)),
    closed: !hours,
    ...(hours && {
      opens_at: formatCampusDateTime(date, hours[0]),
      closes_at: formatCampusDateTime(date, hours[1]),
    }),
  };
}

function buildResponse(firstDate: LocalDate): object {
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, offset) => addDays(firstDate, offset));
  const data = [...VENUE_ID_BY_LIBRARY_NAME].map(([name, id]) => {
    const hours = dates.map((date) => buildDay(WEEK_BY_VENUE_ID[id] ?? DEFAULT_WEEK, date));
    return { type: 'libraries', id, attributes: { name, hours } };
  });
  return { data };
}

export const libraryHoursFeed: SampleFeed = {
  id: 'library-hours',
  label: 'Library hours',
  createRouter: (isStale) =>
    Router()
      .get('/', sendSourcePage)
      .get('/libraries.json', (request, response) => {
        const requestedDate = z.iso.date().catch(getFeedDate(false)).parse(request.query.from);
        response.json(buildResponse(isStale() ? getFeedDate(true) : requestedDate));
      }),
};
