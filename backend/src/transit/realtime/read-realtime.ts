import { logFailure } from '../log-failure';
import type { ScheduleIndex } from '../schedule/schedule-index';
import type { EtaSpotSource, GtfsRealtimeSource, OperatorSource } from '../sources';
import { convertEtaSpot } from './eta-spot';
import { parseRoutes, parseStops, parseVehicles } from './eta-spot-responses';
import { getResponseBody, type Feed, type FeedCache, type FeedResponse } from './feed-cache';
import type { RealtimeData } from './realtime-data';

/** An operator's cached responses. Decoding is separate, so that it runs once per `version`. */
export interface RealtimeResponses {
  version: string;
  /** Returns null when the prediction feed failed or cannot be decoded. */
  decode(index: ScheduleIndex): Promise<RealtimeData | null>;
}

function getVersion(responses: (FeedResponse | null)[]): string {
  return responses.map((response) => response?.fetchedAtMs).join();
}

function decodeResponse<T>(
  feed: Feed,
  response: FeedResponse,
  decodeBody: (body: Buffer, fetchedAtMs: number) => T,
): T | null {
  try {
    const body = getResponseBody(response);
    return body && decodeBody(body, response.fetchedAtMs);
  } catch (error) {
    logFailure(`decoding feed ${feed.id}`, error);
    return null;
  }
}

async function readGtfsRealtime(
  cache: FeedCache,
  source: GtfsRealtimeSource,
  now: Date,
): Promise<RealtimeResponses> {
  const responses = await Promise.all([
    cache.read(source.tripUpdates, now),
    source.vehiclePositions && cache.read(source.vehiclePositions, now),
    cache.read(source.alerts, now),
  ]);
  const [tripResponse, vehicleResponse, alertResponse] = responses;
  return {
    version: getVersion(responses),
    async decode() {
      const decoders = await import('./gtfs-realtime');
      const predictions = decodeResponse(
        source.tripUpdates,
        tripResponse,
        decoders.decodeTripUpdates,
      );
      if (!predictions) return null;
      const vehicles =
        source.vehiclePositions && vehicleResponse
          ? decodeResponse(
              source.vehiclePositions,
              vehicleResponse,
              decoders.decodeVehiclePositions,
            )
          : [];
      const alerts = decodeResponse(source.alerts, alertResponse, decoders.decodeAlerts) ?? [];
      return { ...predictions, unmatchedRouteIds: [], vehicles, alerts };
    },
  };
}

async function readEtaSpot(
  cache: FeedCache,
  source: EtaSpotSource,
  now: Date,
): Promise<RealtimeResponses> {
  // Stops and routes are cached for long, so an error page must not be stored in their place.
  const responses = await Promise.all([
    cache.read(source.vehicles, now),
    cache.read({ ...source.stops, validateBody: parseStops }, now),
    cache.read({ ...source.routes, validateBody: parseRoutes }, now),
  ]);
  const [vehicleResponse, stopResponse, routeResponse] = responses;
  return {
    version: getVersion(responses),
    async decode(index) {
      const vehicles = decodeResponse(source.vehicles, vehicleResponse, parseVehicles);
      const stops = decodeResponse(source.stops, stopResponse, parseStops);
      const routes = decodeResponse(source.routes, routeResponse, parseRoutes);
      if (!vehicles || !stops || !routes) return null;
      const { fetchedAtMs } = vehicleResponse;
      return convertEtaSpot(index, { vehicles, stops, routes, fetchedAtMs });
    },
  };
}

export function readRealtime(
  cache: FeedCache,
  source: OperatorSource['realtime'],
  now: Date,
): Promise<RealtimeResponses> {
  return source.format === 'etaSpot'
    ? readEtaSpot(cache, source, now)
    : readGtfsRealtime(cache, source, now);
}
