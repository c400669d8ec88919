import { randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildGtfsZip, LINE_TRIP, TEST_STOPS } from '../testing/gtfs-builders';
import {
  createEmptyFixture,
  createImportedFixture,
  type TransitFixture,
} from '../testing/transit-fixture';
import { TEST_API_KEY } from '../testing/upstream-server';
import { createCalendarRow } from '../testing/wire-formats';
import { compileSchedule } from './compile-schedule';
import { assertNoImportFailed, importSchedule, importSchedules } from './import-schedules';
import { readManifest, readSchedule } from './schedule-store';

const FUTURE_ZIP = buildGtfsZip([LINE_TRIP], {
  'calendar.txt': [{ ...createCalendarRow('daily'), start_date: '20270116' }],
});

async function readBartSchedule({ context }: TransitFixture) {
  const { bart } = await readManifest(context.db);
  return bart && readSchedule(context.db, 'bart', bart);
}

const runImport = ({ context, upstream }: TransitFixture) =>
  importSchedules(context, upstream.getSources());

describe('importSchedules', () => {
  it('imports the other operators when one fails', async () => {
    const fixture = await createEmptyFixture();
    fixture.upstream.replies.set('caltrain/datafeeds', 401);

    const results = await runImport(fixture);

    expect(results.map((result) => result.status)).toEqual([
      'imported',
      'failed',
      'imported',
      'imported',
    ]);
  });

  it('reports a failure without the API key', async () => {
    const fixture = await createEmptyFixture();
    fixture.upstream.replies.set('caltrain/datafeeds', 401);

    const results = await runImport(fixture);

    expect(() => assertNoImportFailed(results)).toThrow(/caltrain: .* HTTP status 401/);
    expect(JSON.stringify(results)).not.toContain(TEST_API_KEY);
  });

  it('keeps the previous version when the new archive is invalid', async () => {
    const fixture = await createImportedFixture();
    fixture.upstream.replies.set('bart/schedule', '<html>Maintenance</html>');

    await runImport(fixture);

    expect(await readBartSchedule(fixture)).toEqual(compileSchedule(buildGtfsZip([LINE_TRIP])));
  });

  it('follows a redirect', async () => {
    const fixture = await createEmptyFixture();
    fixture.upstream.replies.set('bart/schedule', (response) =>
      response.writeHead(302, { location: '/moved/schedule' }).end(),
    );

    expect(await runImport(fixture)).toContainEqual(
      expect.objectContaining({ operatorId: 'bart', status: 'imported' }),
    );
  });
});

describe('importSchedule', () => {
  it('versions by compiled content, not by the archive’s bytes', async () => {
    const { context } = await createImportedFixture();

    const result = await importSchedule(
      context,
      'bart',
      buildGtfsZip([LINE_TRIP], { 'feed_info.txt': 'feed_version\n2' }),
    );

    expect(result.status).toBe('unchanged');
  });

  it('defers a schedule that has not begun', async () => {
    const { context } = await createImportedFixture();

    expect((await importSchedule(context, 'bart', FUTURE_ZIP)).status).toBe('deferred');
  });

  it('stores a schedule that has not begun when there is no other', async () => {
    const { context } = await createEmptyFixture();

    expect((await importSchedule(context, 'bart', FUTURE_ZIP)).status).toBe('imported');
  });

  it('stores a schedule that exceeds one document', async () => {
    const fixture = await createEmptyFixture();
    const stops = TEST_STOPS.map((stop) => ({
      ...stop,
      stop_name: randomBytes(150_000).toString('hex'),
    }));
    const zip = buildGtfsZip([LINE_TRIP], { 'stops.txt': stops });

    await importSchedule(fixture.context, 'bart', zip);

    expect(await readBartSchedule(fixture)).toEqual(compileSchedule(zip));
  });

  it('keeps the chunks of only the current and the previous version', async () => {
    const { context } = await createImportedFixture();
    await importSchedule(context, 'bart', buildGtfsZip([{ ...LINE_TRIP, id: 'second' }]));

    await importSchedule(context, 'bart', buildGtfsZip([{ ...LINE_TRIP, id: 'third' }]));

    expect((await context.db.collection('transitSchedules/format-1/bart').get()).size).toBe(2);
  });
});
