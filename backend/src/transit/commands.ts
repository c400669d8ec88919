import type { Command } from 'commander';

export function addTransitCommands(_program: Command): void {}
