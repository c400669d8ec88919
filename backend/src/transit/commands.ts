import type { Command } from 'commander';

import { parseInstantOption, printJson, readInputFile } from '../admin/command-io';

interface PreviewOptions {
  gtfs: string;
  tripUpdates?: string;
  stop: string;
  now: Date;
}

async function runPreviewArrivals(options: PreviewOptions): Promise<void> {
  const { previewArrivals } = await import('./preview-arrivals');
  printJson(
    previewArrivals({
      gtfsZip: await readInputFile(options.gtfs),
      tripUpdates: options.tripUpdates ? await readInputFile(options.tripUpdates) : null,
      stopId: options.stop,
      now: options.now,
    }),
  );
}

async function runImportSchedules(): Promise<void> {
  const { createServerContext } = await import('../platform/context');
  const { assertNoImportFailed, importSchedules } = await import('./schedule/import-schedules');
  const results = await importSchedules(createServerContext());
  printJson(results);
  assertNoImportFailed(results);
}

export function addTransitCommands(program: Command): void {
  program
    .command('import-schedules')
    .description('Import every operator’s GTFS schedule now, as the nightly job does.')
    .action(runImportSchedules);
  program
    .command('preview-arrivals')
    .description('Print a stop’s departures in the next 90 minutes, from local files.')
    .requiredOption('--gtfs <zip>', 'GTFS schedule')
    .option('--trip-updates <file>', 'GTFS-Realtime trip updates')
    .requiredOption('--stop <id>', 'stop_id of a platform or station')
    .requiredOption('--now <iso>', 'the current instant', parseInstantOption)
    .action(runPreviewArrivals);
}
