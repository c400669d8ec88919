import type { Command } from 'commander';

import { createServerContext } from '../platform/context';
import { setModerator } from './set-moderator';

export function addModerationCommands(program: Command): void {
  program
    .command('grant-moderator')
    .description('Make a member a moderator.')
    .argument('<email>', 'the address with which the member signed in')
    .action(async (email: string) => {
      await setModerator(createServerContext(), email, true);
      console.log(`${email} is a moderator.`);
    });

  program
    .command('revoke-moderator')
    .description('Remove the moderator role from a member.')
    .argument('<email>', 'the address with which the member signed in')
    .action(async (email: string) => {
      await setModerator(createServerContext(), email, false);
      console.log(`${email} is not a moderator.`);
    });
}
