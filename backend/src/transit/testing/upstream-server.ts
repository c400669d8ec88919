import type { ServerResponse } from 'node:http';

import { readTransitSources, type TransitSources } from '../sources';
import { buildGtfsZip, LINE_TRIP } from './gtfs-builders';
import { startLoopbackServer } from './loopback-server';
import { encodeFeedMessage } from './wire-formats';

export const TEST_API_KEY = 'test-api-key';

/** A body, an HTTP status, or a function that responds when it chooses to. */
export type UpstreamReply = Buffer | string | number | ((response: ServerResponse) => void);

export interface UpstreamServer {
  url: string;
  /** By resource name, such as "caltrain/tripupdates" or "marguerite/get_stops". */
  replies: Map<string, UpstreamReply>;
  /** The resource name of each request, in order. */
  requests: string[];
  /** Returns sources whose every URL points at this server. */
  getSources(variables?: NodeJS.ProcessEnv): TransitSources;
  close(): void;
}

/** An empty feed without a timestamp, which is therefore current whenever it is fetched. */
function getDefaultReply(resourceName: string): UpstreamReply {
  if (/\/(datafeeds|schedule)$/.test(resourceName)) return buildGtfsZip([LINE_TRIP]);
  const [operatorId, service = ''] = resourceName.split('/');
  return operatorId === 'marguerite' ? JSON.stringify({ [service]: [] }) : encodeFeedMessage([], 0);
}

/** Stands in for all four operators. By default each has `LINE_TRIP` and no predictions. */
export async function startUpstreamServer(): Promise<UpstreamServer> {
  const replies = new Map<string, UpstreamReply>();
  const requests: string[] = [];
  const { url, close } = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', url);
    const resourceName = pathname.slice(1) + (searchParams.get('service') ?? '');
    requests.push(resourceName);
    const reply = replies.get(resourceName) ?? getDefaultReply(resourceName);
    if (typeof reply === 'function') reply(response);
    else if (typeof reply === 'number') response.writeHead(reply).end();
    else response.end(reply);
  });
  const getSources = (variables: NodeJS.ProcessEnv = {}): TransitSources =>
    readTransitSources({
      // Long enough that a busy machine never causes a timeout.
      TRANSIT_TIMEOUT_MS: '60000',
      TRANSIT_511_API_KEY: TEST_API_KEY,
      CALTRAIN_511_URL: `${url}/caltrain`,
      SAMTRANS_511_URL: `${url}/samtrans`,
      BART_SCHEDULE_URL: `${url}/bart/schedule`,
      BART_TRIP_UPDATES_URL: `${url}/bart/tripupdates`,
      BART_ALERTS_URL: `${url}/bart/alerts`,
      MARGUERITE_SCHEDULE_URL: `${url}/marguerite/schedule`,
      MARGUERITE_ETA_SPOT_URL: `${url}/marguerite/`,
      ...variables,
    });
  return { url, replies, requests, getSources, close };
}
