import { Command } from 'commander';

import { addAssistantCommands } from '../assistant/commands';
import { addImportCommands } from '../imports/commands';
import { addModerationCommands } from '../moderation/commands';
import { addTransitCommands } from '../transit/commands';
import { addVenueCommands } from '../venues/commands';

const program = new Command('admin').description('Operator commands for a Quadhop deployment.');
addModerationCommands(program);
addImportCommands(program);
addVenueCommands(program);
addTransitCommands(program);
addAssistantCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
});
