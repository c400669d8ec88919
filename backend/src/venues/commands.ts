import type { Command } from 'commander';

export function addVenueCommands(_program: Command): void {}
