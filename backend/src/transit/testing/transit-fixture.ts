import { onTestFinished } from 'vitest';

import type { ServerContext } from '../../platform/context';
import { createTestContext } from '../../testing/emulator-project';
import { assertNoImportFailed, importSchedules } from '../schedule/import-schedules';
import { TransitInstance } from '../transit-instance';
import { getTestInstant } from './gtfs-builders';
import { startUpstreamServer, type UpstreamServer } from './upstream-server';

export interface TransitFixture {
  /** Its `now` is 08:00 on the test date. */
  context: ServerContext;
  upstream: UpstreamServer;
  /** Returns a function instance with empty memory. */
  createInstance(variables?: NodeJS.ProcessEnv): TransitInstance;
}

/** Returns an empty project and an upstream server that closes with the test. */
export async function createEmptyFixture(): Promise<TransitFixture> {
  const context = createTestContext(getTestInstant('08:00'));
  const upstream = await startUpstreamServer();
  onTestFinished(upstream.close);
  return {
    context,
    upstream,
    createInstance: (variables) => new TransitInstance(context.db, upstream.getSources(variables)),
  };
}

export async function createImportedFixture(): Promise<TransitFixture> {
  const fixture = await createEmptyFixture();
  assertNoImportFailed(await importSchedules(fixture.context, fixture.upstream.getSources()));
  return fixture;
}
