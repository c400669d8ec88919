import type { Command } from 'commander';

import { printJson, readInputFile } from '../admin/command-io';
import { parseVenuesCsv } from './parse-venues-csv';

export function addVenueCommands(program: Command): void {
  program
    .command('preview-venues')
    .description('print the venues and the rejected rows of a CSV file, without writing')
    .argument('<file>')
    .action(async (file: string) => printJson(parseVenuesCsv(await readInputFile(file))));
}
