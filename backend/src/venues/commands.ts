import type { Command } from 'commander';

import { printJson, readInputFile } from '../admin/command-io';
import { createServerContext } from '../platform/context';
import { importLibraryHours, readLibraryHoursUrl } from './import-library-hours';
import { importVenues } from './import-venues';
import { parseVenuesCsv } from './parse-venues-csv';
import { VENUES_CSV_PATH } from './venues-csv-path';

export function addVenueCommands(program: Command): void {
  program
    .command('preview-venues')
    .description('print the venues and the rejected rows of a CSV file, without writing')
    .argument('<file>')
    .action(async (file: string) => printJson(parseVenuesCsv(await readInputFile(file))));

  program
    .command('import-venues')
    .description('write the venues of a CSV file, or nothing when a row is rejected')
    .argument('[file]', 'the CSV file', VENUES_CSV_PATH)
    .option('--delete-missing', 'delete the stored venues that the file does not list')
    .action(async (file: string, options: { deleteMissing?: boolean }) => {
      printJson(await importVenues(createServerContext(), await readInputFile(file), options));
    });

  program
    .command('import-library-hours')
    .description("import the libraries' hours from LIBRARY_HOURS_URL now")
    .action(async () => {
      const serviceUrl = readLibraryHoursUrl();
      if (!serviceUrl) throw new Error('LIBRARY_HOURS_URL is not set');
      printJson(await importLibraryHours(createServerContext(), serviceUrl));
    });
}
