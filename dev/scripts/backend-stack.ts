import { buildFunctions } from '@quadhop/backend/scripts/functions-bundle';

import { LOOPBACK_HOST, PORTS } from '../addresses';
import { eventFeeds } from '../sample-feeds/events';
import { createTransitFeeds } from '../sample-feeds/transit/transit-feeds';
import type { SampleFeedGroup } from '../server/sample-feed';
import { startEmulators } from './emulators';
import { getFunctionsEnvironment, writeFunctionsEnvironment } from './functions-environment';
import { assertEmulatorToolsInstalled, assertPortsFree } from './prerequisites';
import { startServers } from './servers';

export interface StackOptions {
  /** The address at which the app reaches this machine. */
  publicHost: string;
  /** Whether the functions read the real feeds and not the sample feeds. */
  isLive: boolean;
  /** Whether the sample transit feeds run the schedules in `REAL_DATA_DIRECTORY`. */
  usesCaptures: boolean;
}

/** Captured schedules have no service at night, so tests always use the sample schedules. */
export const TEST_STACK_OPTIONS: StackOptions = {
  publicHost: LOOPBACK_HOST,
  isLive: false,
  usesCaptures: false,
};

function getListenHost({ publicHost }: StackOptions): string {
  return publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

export function createFeedGroups({ usesCaptures }: StackOptions): SampleFeedGroup[] {
  return [createTransitFeeds({ usesCaptures, getNowMs: Date.now }), eventFeeds];
}

export async function assertStackCanStart(options: StackOptions): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsFree(Object.values(PORTS), getListenHost(options));
}

/** Starts the emulators, with empty databases, and the servers that the functions call. */
export async function startBackendStack(options: StackOptions): Promise<void> {
  const feedGroups = createFeedGroups(options);
  const listenHost = getListenHost(options);
  console.log('Starting the emulators…');
  await buildFunctions();
  await writeFunctionsEnvironment(getFunctionsEnvironment(feedGroups, options));
  await Promise.all([startEmulators(listenHost), startServers(feedGroups, listenHost)]);
}
