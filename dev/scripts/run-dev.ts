import { networkInterfaces } from 'node:os';

import { program } from 'commander';

import { LOOPBACK_HOST } from '../addresses';
import { seedCampus } from '../sample-data/seed-campus';
import { assertStackCanStart, startBackendStack, type StackOptions } from './backend-stack';
import { printDevSummary } from './dev-summary';
import { startMetro } from './expo';
import { watchFunctions } from './functions-watcher';
import { startScheduler } from './scheduled-functions';
import { runScript, ScriptError, waitForExit } from './script-lifecycle';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address) return address;
  throw new ScriptError('--lan found no network address: join a network, or set LAN_ADDRESS.');
}

function parseOptions(): StackOptions {
  const { lan, live } = program
    .name('npm run dev --')
    .option('--lan', 'let a phone on the same network connect', false)
    .option('--live', 'use the real feeds, song search and media store', false)
    .parse()
    .opts<{ lan: boolean; live: boolean }>();
  return {
    publicHost: lan ? getLanAddress() : LOOPBACK_HOST,
    isLive: live,
    usesCaptures: Boolean(process.env.REAL_DATA_DIRECTORY),
  };
}

runScript(async () => {
  const options = parseOptions();
  await assertStackCanStart(options);
  await startBackendStack(options);
  await seedCampus(options.publicHost);
  await startScheduler();
  await watchFunctions();
  await startMetro(options);
  await printDevSummary(options.publicHost);
  await waitForExit();
});
