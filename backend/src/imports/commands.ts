import { httpUrlSchema } from '@quadhop/domain/schemas';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { parseInstantOption, printJson, readInputFile } from '../admin/command-io';
import { createServerContext } from '../platform/context';
import { parseVenuesCsv } from '../venues/parse-venues-csv';
import { VENUES_CSV_PATH } from '../venues/venues-csv-path';
import { readEventSources, SOURCE_FORMATS, type EventSource } from './event-source';
import { IMPORT_DAY_COUNT } from './feed';
import { importEvents } from './import-events';
import { previewEvents } from './preview-events';

const MAX_PREVIEW_DAY_COUNT = 10_000;

interface PreviewFlags {
  format: EventSource['format'];
  now: Date;
  dayCount: number;
  sourceUrl?: string;
  defaultVenue?: string;
}

function parseDayCountOption(value: string): number {
  const dayCount = Number(value);
  if (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_PREVIEW_DAY_COUNT) {
    return dayCount;
  }
  throw new InvalidArgumentError(`Expected a whole number from 1 to ${MAX_PREVIEW_DAY_COUNT}.`);
}

function parseUrlOption(value: string): string {
  if (httpUrlSchema.safeParse(value).success) return value;
  throw new InvalidArgumentError('Expected an http(s) URL.');
}

async function runPreview(file: string, { sourceUrl, ...flags }: PreviewFlags): Promise<void> {
  const { venues } = parseVenuesCsv(await readInputFile(VENUES_CSV_PATH));
  printJson(previewEvents(await readInputFile(file), { ...flags, fallbackUrl: sourceUrl, venues }));
}

async function runImport(): Promise<void> {
  const summary = await importEvents(createServerContext(), readEventSources());
  printJson(summary);
  if (summary.failures.length > 0) process.exitCode = 1;
}

export function addImportCommands(program: Command): void {
  program
    .command('preview-events')
    .description('print the events and the rejected records of a calendar file, without writing')
    .argument('<file>')
    .addOption(new Option('--format <format>').choices(SOURCE_FORMATS).makeOptionMandatory())
    .option('--now <instant>', 'the start of the import window', parseInstantOption, new Date())
    .option('--day-count <count>', 'the days in the window', parseDayCountOption, IMPORT_DAY_COUNT)
    .option('--source-url <url>', 'the link of a record that has none', parseUrlOption)
    .option('--default-venue <text>', 'the location of a record that has none')
    .action(runPreview);

  program
    .command('import-events')
    .description('import the calendars in EVENT_SOURCES now')
    .action(runImport);
}
