import { MINUTE_MS, SECOND_MS } from '@quadhop/domain/time/durations';
import type { OperatorId } from '@quadhop/domain/transit/operators';
import * as z from 'zod';

import { readEnvironment } from '../platform/environment';
import { ALERT_INTERVAL_FACTOR, getQuotaIntervals, MIN_HOURLY_QUOTA } from './quota';
import type { Feed } from './realtime/feed-cache';

export const TRANSIT_SECRETS = ['TRANSIT_511_API_KEY'];

/** ETA SPOT's stops and routes change only with the schedule. */
const ETA_SPOT_METADATA_INTERVAL_MS = 60 * MINUTE_MS;

const urlSchema = z.url({ protocol: /^https?$/ });
const durationSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  TRANSIT_REFRESH_INTERVAL_MS: durationSchema.default(15 * SECOND_MS),
  TRANSIT_TIMEOUT_MS: durationSchema.default(5 * SECOND_MS),
  TRANSIT_511_API_KEY: z.string().min(1),
  TRANSIT_511_HOURLY_QUOTA: z.coerce.number().int().min(MIN_HOURLY_QUOTA).default(60),
  CALTRAIN_511_URL: urlSchema.default('https://api.511.org/transit'),
  SAMTRANS_511_URL: urlSchema.default('https://api.511.org/transit'),
  BART_SCHEDULE_URL: urlSchema.default('https://www.bart.gov/dev/schedules/google_transit.zip'),
  BART_TRIP_UPDATES_URL: urlSchema.default('https://api.bart.gov/gtfsrt/tripupdate.aspx'),
  BART_ALERTS_URL: urlSchema.default('https://api.bart.gov/gtfsrt/alerts.aspx'),
  MARGUERITE_SCHEDULE_URL: urlSchema.default(
    'https://transportation-forms.stanford.edu/google/google_transit.zip',
  ),
  MARGUERITE_ETA_SPOT_URL: urlSchema.default('https://supublic.etaspot.net/service.php'),
  MARGUERITE_ETA_SPOT_TOKEN: z.string().optional(),
});
type Environment = z.infer<typeof environmentSchema>;

export interface GtfsRealtimeSource {
  format: 'gtfsRealtime';
  tripUpdates: Feed;
  vehiclePositions: Feed | null;
  alerts: Feed;
}

export interface EtaSpotSource {
  format: 'etaSpot';
  vehicles: Feed;
  stops: Feed;
  routes: Feed;
}

export interface OperatorSource {
  scheduleUrl: string;
  realtime: GtfsRealtimeSource | EtaSpotSource;
}

export type TransitSources = Record<OperatorId, OperatorSource>;

function addQuery(baseUrl: string, parameters: Record<string, string | undefined>): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) {
    if (value) url.searchParams.set(name, value);
  }
  return url.href;
}

function createFeed(environment: Environment, id: string, url: string, minIntervalMs = 0): Feed {
  const intervalMs = Math.max(environment.TRANSIT_REFRESH_INTERVAL_MS, minIntervalMs);
  const timeoutMs = environment.TRANSIT_TIMEOUT_MS;
  return { id, url, timeoutMs, refreshIntervalMs: intervalMs, retryIntervalMs: intervalMs };
}

function createAlertFeed(
  environment: Environment,
  id: string,
  url: string,
  minIntervalMs = 0,
): Feed {
  const defaultIntervalMs = environment.TRANSIT_REFRESH_INTERVAL_MS * ALERT_INTERVAL_FACTOR;
  return createFeed(environment, id, url, Math.max(defaultIntervalMs, minIntervalMs));
}

function create511Source(
  environment: Environment,
  operatorId: OperatorId,
  agency: string,
  baseUrl: string,
): OperatorSource {
  const { refreshIntervalMs, alertIntervalMs } = getQuotaIntervals(
    environment.TRANSIT_511_HOURLY_QUOTA,
  );
  const getUrl = (endpoint: string, parameters: Record<string, string> = { agency }): string =>
    addQuery(`${baseUrl}/${endpoint}`, { ...parameters, api_key: environment.TRANSIT_511_API_KEY });
  const createEndpointFeed = (endpoint: string): Feed =>
    createFeed(environment, `${operatorId}-${endpoint}`, getUrl(endpoint), refreshIntervalMs);
  const alertsUrl = getUrl('servicealerts');
  return {
    scheduleUrl: getUrl('datafeeds', { operator_id: agency }),
    realtime: {
      format: 'gtfsRealtime',
      tripUpdates: createEndpointFeed('tripupdates'),
      vehiclePositions: createEndpointFeed('vehiclepositions'),
      alerts: createAlertFeed(environment, `${operatorId}-alerts`, alertsUrl, alertIntervalMs),
    },
  };
}

function createBartSource(environment: Environment): OperatorSource {
  return {
    scheduleUrl: environment.BART_SCHEDULE_URL,
    realtime: {
      format: 'gtfsRealtime',
      tripUpdates: createFeed(environment, 'bart-tripupdates', environment.BART_TRIP_UPDATES_URL),
      vehiclePositions: null,
      alerts: createAlertFeed(environment, 'bart-alerts', environment.BART_ALERTS_URL),
    },
  };
}

function createMargueriteSource(environment: Environment): OperatorSource {
  const createServiceFeed = (service: string, parameters: Record<string, string> = {}): Feed => {
    const query = { service, ...parameters, token: environment.MARGUERITE_ETA_SPOT_TOKEN };
    const url = addQuery(environment.MARGUERITE_ETA_SPOT_URL, query);
    return createFeed(environment, `marguerite-${service}`, url);
  };
  const refreshIntervalMs = ETA_SPOT_METADATA_INTERVAL_MS;
  return {
    scheduleUrl: environment.MARGUERITE_SCHEDULE_URL,
    realtime: {
      format: 'etaSpot',
      vehicles: createServiceFeed('get_vehicles', { includeETAData: '1', orderedETAArray: '1' }),
      stops: { ...createServiceFeed('get_stops'), refreshIntervalMs },
      routes: { ...createServiceFeed('get_routes'), refreshIntervalMs },
    },
  };
}

export function readTransitSources(variables: NodeJS.ProcessEnv = process.env): TransitSources {
  const environment = readEnvironment(environmentSchema, variables);
  return {
    marguerite: createMargueriteSource(environment),
    caltrain: create511Source(environment, 'caltrain', 'CT', environment.CALTRAIN_511_URL),
    bart: createBartSource(environment),
    samtrans: create511Source(environment, 'samtrans', 'SM', environment.SAMTRANS_511_URL),
  };
}
