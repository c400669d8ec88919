import type { Command } from 'commander';

import { printJson, readInputFile } from '../admin/command-io';

export function addAssistantCommands(program: Command): void {
  program
    .command('preview-answers')
    .description('Print the assistant’s answer to each case of a JSON file.')
    .argument('<file>', 'a file of {now, venues, events, cases}')
    .action(async (filePath: string) => {
      const { answerCase, parseCaseFile } = await import('./answer-cases');
      const caseFile = parseCaseFile(await readInputFile(filePath));
      const answers = caseFile.cases.map((each) => {
        const { text, citedEventIds, isLocationRequired } = answerCase(caseFile, each);
        return { text, citedEventIds, isLocationRequired };
      });
      printJson(answers);
    });
}
