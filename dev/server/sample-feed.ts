import type { Router } from 'express';

/** One upstream source, which the dev server mounts at `/feeds/<id>`. */
export interface SampleFeed {
  id: string;
  label: string;
  /** The server applies the timeout and failure faults. `isStale` reports the stale fault. */
  createRouter(isStale: () => boolean): Router;
}

export interface SampleFeedGroup {
  feeds: SampleFeed[];
  /** Returns the variables and secrets that point the functions at `<feedsUrl>/<id>`. */
  getEnvironment(feedsUrl: string): Record<string, string>;
  /** The values for the real sources. A variable of the same name in the shell overrides each. */
  liveEnvironment: Record<string, string>;
}
