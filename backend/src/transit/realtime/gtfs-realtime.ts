import { httpUrlSchema } from '@quadhop/domain/schemas';
import { SECOND_MS } from '@quadhop/domain/time/durations';
import bindings, { type transit_realtime as Wire } from 'gtfs-realtime-bindings';

import { appendToGroup, getItem } from '../collections';
import { parseGtfsDate, parseGtfsTime } from '../schedule/gtfs-values';
import {
  getFirstTimeMs,
  type Alert,
  type RealtimeData,
  type StopEvent,
  type StopUpdate,
  type TripReference,
  type TripUpdate,
  type VehicleReport,
} from './realtime-data';

const {
  FeedMessage,
  FeedHeader,
  TripDescriptor,
  TripUpdate: WireTripUpdate,
} = bindings.transit_realtime;
const TripRelationship = TripDescriptor.ScheduleRelationship;
const StopRelationship = WireTripUpdate.StopTimeUpdate.ScheduleRelationship;

const TRIP_RELATIONSHIPS: Partial<Record<number, TripUpdate['relationship']>> = {
  [TripRelationship.ADDED]: 'added',
  [TripRelationship.NEW]: 'added',
  [TripRelationship.DUPLICATED]: 'added',
  [TripRelationship.CANCELED]: 'cancelled',
  [TripRelationship.DELETED]: 'deleted',
};
const STOP_RELATIONSHIPS: Partial<Record<number, StopUpdate['relationship']>> = {
  [StopRelationship.SKIPPED]: 'skipped',
  [StopRelationship.NO_DATA]: 'noData',
};
const MAX_ALERT_TEXT_LENGTH = 600;

/** The decoder reads an absent number as 0 from the prototype, so test for an own property. */
function getOptionalNumber<Message extends object>(
  message: Message,
  field: keyof Message,
): number | null {
  return Object.hasOwn(message, field) ? Number(message[field]) : null;
}

/** Returns null for an absent time and for 0, which producers send to mean the same. */
function getTimeMs(epochSeconds: Wire.ITimeRange['start']): number | null {
  return Number(epochSeconds ?? 0) * SECOND_MS || null;
}

function decodeFeed(
  body: Uint8Array,
  fetchedAtMs: number,
): { entities: Wire.IFeedEntity[]; updatedAtMs: number } {
  const { header, entity } = FeedMessage.decode(body);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new Error('GTFS-Realtime incrementality DIFFERENTIAL is not supported');
  }
  return {
    entities: entity.filter(({ isDeleted }) => !isDeleted),
    updatedAtMs: Math.min(getTimeMs(header.timestamp) ?? fetchedAtMs, fetchedAtMs),
  };
}

function readTripReference(trip: Wire.ITripDescriptor | null | undefined): TripReference {
  return {
    tripId: trip?.tripId || null,
    routeId: trip?.routeId || null,
    startDate: parseGtfsDate(trip?.startDate ?? ''),
    startSeconds: parseGtfsTime(trip?.startTime ?? ''),
  };
}

function readStopEvent(event: Wire.TripUpdate.IStopTimeEvent | null | undefined): StopEvent | null {
  if (!event) return null;
  const timeMs = getTimeMs(event.time);
  const delaySeconds = getOptionalNumber(event, 'delay');
  return timeMs === null && delaySeconds === null ? null : { timeMs, delaySeconds };
}

function readStopUpdate(update: Wire.TripUpdate.IStopTimeUpdate): StopUpdate {
  return {
    stopId: update.stopId || null,
    stopSequence: getOptionalNumber(update, 'stopSequence'),
    relationship: STOP_RELATIONSHIPS[update.scheduleRelationship ?? 0] ?? 'scheduled',
    arrival: readStopEvent(update.arrival),
    departure: readStopEvent(update.departure),
  };
}

function readTripUpdate(
  update: Wire.ITripUpdate,
  entityId: string,
  feedTimeMs: number,
): TripUpdate {
  const reference = readTripReference(update.trip);
  const relationship = TRIP_RELATIONSHIPS[update.trip.scheduleRelationship ?? 0] ?? 'scheduled';
  // A DUPLICATED trip has its own id in tripProperties; its descriptor names the original.
  const addedTripId = update.tripProperties?.tripId || reference.tripId || entityId;
  const stopUpdates = (update.stopTimeUpdate ?? []).map(readStopUpdate);
  return {
    ...reference,
    tripId: relationship === 'added' ? addedTripId : reference.tripId,
    relationship,
    headsign: update.tripProperties?.tripHeadsign || null,
    delaySeconds: getOptionalNumber(update, 'delay'),
    startsAtNextStop: false,
    // NEW requires every stop. BART and Caltrain, which omit the final one, send no stop_sequence.
    endsAtFinalStop:
      update.trip.scheduleRelationship === TripRelationship.NEW ||
      stopUpdates.some(({ stopSequence }) => stopSequence !== null),
    stopUpdates,
    vehicleId: update.vehicle?.id || null,
    updatedAtMs: Math.min(getTimeMs(update.timestamp) ?? feedTimeMs, feedTimeMs),
  };
}

/** BART can spread one trip's stops over several entities, in either order. */
function mergeSplitUpdates(updates: TripUpdate[]): TripUpdate[] {
  const partsByKey = new Map<string, TripUpdate[]>();
  for (const update of updates) {
    const { tripId, startDate, startSeconds, relationship, updatedAtMs } = update;
    const key = JSON.stringify([tripId, startDate, startSeconds, relationship, updatedAtMs]);
    appendToGroup(partsByKey, key, update);
  }
  return [...partsByKey.values()].map((parts) => {
    parts.sort((first, second) => (getFirstTimeMs(first) ?? 0) - (getFirstTimeMs(second) ?? 0));
    return { ...getItem(parts, 0), stopUpdates: parts.flatMap((part) => part.stopUpdates) };
  });
}

export function decodeTripUpdates(
  body: Uint8Array,
  fetchedAtMs: number,
): Pick<RealtimeData, 'updatedAtMs' | 'tripUpdates'> {
  const { entities, updatedAtMs } = decodeFeed(body, fetchedAtMs);
  const tripUpdates = entities.flatMap(({ id, tripUpdate }) =>
    tripUpdate ? readTripUpdate(tripUpdate, id, updatedAtMs) : [],
  );
  return { updatedAtMs, tripUpdates: mergeSplitUpdates(tripUpdates) };
}

export function decodeVehiclePositions(body: Uint8Array, fetchedAtMs: number): VehicleReport[] {
  const { entities, updatedAtMs } = decodeFeed(body, fetchedAtMs);
  return entities.flatMap(({ id, vehicle }) => {
    if (!vehicle?.position) return [];
    return {
      ...readTripReference(vehicle.trip),
      id: vehicle.vehicle?.id || id,
      lat: vehicle.position.latitude,
      lng: vehicle.position.longitude,
      bearing: getOptionalNumber(vehicle.position, 'bearing'),
      updatedAtMs: Math.min(getTimeMs(vehicle.timestamp) ?? updatedAtMs, updatedAtMs),
    };
  });
}

function getEnglishText(text: Wire.ITranslatedString | null | undefined): string {
  const translations = text?.translation ?? [];
  const english = translations.find(({ language }) => /^(en\b|$)/i.test(language ?? ''));
  return (english ?? translations[0])?.text.trim() ?? '';
}

function truncateText(text: string): string {
  if (text.length <= MAX_ALERT_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_ALERT_TEXT_LENGTH - 1)}…`;
}

export function decodeAlerts(body: Uint8Array, fetchedAtMs: number): Alert[] {
  return decodeFeed(body, fetchedAtMs).entities.flatMap(({ id, alert }) => {
    if (!alert) return [];
    const header = truncateText(getEnglishText(alert.headerText));
    const description = truncateText(getEnglishText(alert.descriptionText));
    const title = header || description;
    if (!title) return [];
    return {
      id,
      title,
      description: description === title ? '' : description,
      url: httpUrlSchema.safeParse(getEnglishText(alert.url)).data ?? null,
      periods: (alert.activePeriod ?? []).map(({ start, end }) => ({
        startMs: getTimeMs(start) ?? -Infinity,
        endMs: getTimeMs(end) ?? Infinity,
      })),
      selectors: (alert.informedEntity ?? []).map(({ routeId, stopId, trip }) => ({
        routeId: routeId || trip?.routeId || null,
        stopId: stopId || null,
        tripId: trip?.tripId || null,
      })),
    };
  });
}
