import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getRealDataPath } from '@quadhop/backend/src/testing/real-data';
import { addDays, getDayDifference } from '@quadhop/domain/time/campus-time';
import { Router } from 'express';
import * as z from 'zod';

import type { SampleFeed } from '../../server/sample-feed';
import { getLocalistPage } from './localist-page';
import { formatCampusDateTime, getFeedDate } from './sample-dates';

const instanceSchema = z.looseObject({ start: z.string(), end: z.string().nullable() });
const itemSchema = z.object({
  event: z.looseObject({
    // The photos are on the vendor's servers, and the sample campus needs no internet.
    photo_url: z.unknown().transform(() => null),
    event_instances: z.tuple([z.object({ event_instance: instanceSchema })]),
  }),
});
const pageSchema = z.object({ events: z.array(itemSchema) });
type CapturedItem = z.infer<typeof itemSchema>;

function getInstance(item: CapturedItem): z.infer<typeof instanceSchema> {
  return item.event.event_instances[0].event_instance;
}

/** Keeps the wall-clock time, also across a daylight-saving change. */
function shiftDateTime(dateTime: string, dayCount: number): string {
  const hour = Number(dateTime.slice(11, 13)) + Number(dateTime.slice(14, 16)) / 60;
  return formatCampusDateTime(addDays(dateTime.slice(0, 10), dayCount), hour);
}

/** Returns the items of one capture, moved so that its first day is today. */
async function readCapture(directory: string): Promise<CapturedItem[]> {
  const pageNames = (await readdir(directory)).filter((name) => /page\d+\.json$/.test(name));
  const pageTexts = await Promise.all(
    pageNames.map((name) => readFile(path.join(directory, name), 'utf8')),
  );
  const items = pageTexts.flatMap((text) => pageSchema.parse(JSON.parse(text)).events);
  const [firstStart = ''] = items.map((item) => getInstance(item).start).sort();
  const dayCount = getDayDifference(firstStart.slice(0, 10), getFeedDate(false));
  for (const instance of items.map(getInstance)) {
    instance.start = shiftDateTime(instance.start, dayCount);
    instance.end &&= shiftDateTime(instance.end, dayCount);
  }
  return items;
}

/** Serves the Stanford records in `REAL_DATA_DIRECTORY` at current dates. */
export const capturedFeed: SampleFeed = {
  id: 'captured-events',
  label: 'Captured Stanford calendar (Localist)',
  createRouter: () =>
    Router().get('/api/2/events', async (request, response) => {
      const directory = getRealDataPath('events/localist');
      const captures = await Promise.all(
        (await readdir(directory)).map((name) => readCapture(path.join(directory, name))),
      );
      response.json(getLocalistPage(captures.flat(), request.query));
    }),
};
