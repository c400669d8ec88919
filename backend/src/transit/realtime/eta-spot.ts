import { addDays, getInstant, getLocalDate } from '@quadhop/domain/time/campus-time';
import { MINUTE_MS, SECOND_MS } from '@quadhop/domain/time/durations';
import { EXPIRED_AGE_MS } from '@quadhop/domain/transit/freshness';

import type { TripRun } from '../arrivals/trip-run';
import { appendToGroup, findMinimum, indexById } from '../collections';
import type { Stop } from '../schedule/schedule';
import { isInRegion, type ScheduleIndex } from '../schedule/schedule-index';
import { matchRoutes, matchRuns, matchStop } from './eta-spot-matching';
import type {
  EtaSpotPrediction,
  EtaSpotRoute,
  EtaSpotStop,
  EtaSpotVehicle,
} from './eta-spot-responses';
import type { RealtimeData, StopUpdate, TripUpdate, VehicleReport } from './realtime-data';

const NO_EQUIPMENT_ID = '-';
const NOT_IN_SERVICE = 'NIS';
const MAX_DISAGREEMENT_MS = 5 * MINUTE_MS;
/** Times have minute precision. A stop that is still ahead stays listed until the next refresh. */
const MIN_LEAD_TIME_MS = 30 * SECOND_MS;

export interface EtaSpotResponses {
  vehicles: EtaSpotVehicle[];
  stops: EtaSpotStop[];
  routes: EtaSpotRoute[];
  /** When `vehicles` was fetched. */
  fetchedAtMs: number;
}

interface Conversion {
  index: ScheduleIndex;
  vendorStopsById: Map<string, EtaSpotStop>;
  vendorRoutesById: Map<string, EtaSpotRoute>;
  fetchedAtMs: number;
}

/** One trip of a vehicle: its current one, or the next one after the terminal. */
interface VendorTrip {
  routeID: string;
  scheduleNumber: string;
  predictions: EtaSpotPrediction[];
}

/** Returns the predicted time, or null when `time` and `minutes` disagree, as with stale GPS. */
function getPredictedTimeMs(
  { index, fetchedAtMs }: Conversion,
  prediction: EtaSpotPrediction,
): number | null {
  const match = /^(\d{1,2}):(\d{2})\s*([AP])M$/i.exec(prediction.time.trim());
  if (!match || Math.abs(prediction.minutes) > 24 * 60) return null;
  const hour = (Number(match[1]) % 12) + (match[3]?.toUpperCase() === 'P' ? 12 : 0);
  const countdownTimeMs = fetchedAtMs + prediction.minutes * MINUTE_MS;
  const { timeZone } = index.schedule;
  const date = getLocalDate(new Date(countdownTimeMs), timeZone);
  const timeMs = [0, -1, 1]
    .map((dayOffset) =>
      getInstant(addDays(date, dayOffset), hour * 60 + Number(match[2]), timeZone).getTime(),
    )
    .find((candidateMs) => Math.abs(candidateMs - countdownTimeMs) < MAX_DISAGREEMENT_MS);
  return timeMs === undefined ? null : Math.max(timeMs, fetchedAtMs + MIN_LEAD_TIME_MS);
}

function createStopUpdates(
  conversion: Conversion,
  predictions: EtaSpotPrediction[],
  stops: Stop[],
): StopUpdate[] {
  return predictions.flatMap((prediction) => {
    const vendorStop = conversion.vendorStopsById.get(prediction.stopID);
    const stop = vendorStop && matchStop(vendorStop, stops);
    const timeMs = getPredictedTimeMs(conversion, prediction);
    if (!stop || timeMs === null || prediction.equipmentID === NO_EQUIPMENT_ID) return [];
    const event = { timeMs, delaySeconds: null };
    return {
      stopId: stop.id,
      stopSequence: null,
      relationship: 'scheduled',
      arrival: event,
      departure: event,
    };
  });
}

/** Limits stop matching to the trip's own stops, so the stop across the street is never chosen. */
function listRunStops({ index }: Conversion, run: TripRun): Stop[] {
  return run.pattern.stops.flatMap(({ stopId }) => index.stopsById.get(stopId) ?? []);
}

/** Both directions of a route can start at once. Picks the run whose stops fit the predictions. */
function selectRun(
  conversion: Conversion,
  runs: TripRun[],
  predictions: EtaSpotPrediction[],
): TripRun | undefined {
  return findMinimum(runs, (run) => {
    const stops = listRunStops(conversion, run);
    const stopIndexes = predictions.flatMap(({ stopID }) => {
      const vendorStop = conversion.vendorStopsById.get(stopID);
      const stop = vendorStop && matchStop(vendorStop, stops);
      return stop ? stops.indexOf(stop) : [];
    });
    return -stopIndexes.filter((stopIndex, order) => stopIndex > (stopIndexes[order - 1] ?? -1))
      .length;
  });
}

function createTripUpdate(
  conversion: Conversion,
  vehicle: EtaSpotVehicle,
  vendorTrip: VendorTrip,
): TripUpdate {
  const { index, fetchedAtMs } = conversion;
  const { scheduleNumber, predictions } = vendorTrip;
  const vendorRoute = conversion.vendorRoutesById.get(vendorTrip.routeID);
  const routes = vendorRoute ? matchRoutes(index, vendorRoute) : [];
  const run = selectRun(
    conversion,
    matchRuns(index, routes, scheduleNumber, fetchedAtMs),
    predictions,
  );
  const stops = run ? listRunStops(conversion, run) : index.schedule.stops;
  return {
    tripId: run?.trip.id ?? `${vehicle.equipmentID}/${scheduleNumber}`,
    routeId: run?.pattern.routeId ?? routes[0]?.id ?? null,
    startDate: run?.day.date ?? null,
    startSeconds: run?.trip.startSeconds ?? null,
    relationship: run ? 'scheduled' : 'added',
    headsign: vendorRoute?.name ?? null,
    delaySeconds: null,
    // A following trip has not started, so none of its stops is passed.
    startsAtNextStop: scheduleNumber === vehicle.scheduleNumber,
    endsAtFinalStop: false,
    stopUpdates: createStopUpdates(conversion, predictions, stops),
    vehicleId: vehicle.equipmentID,
    updatedAtMs: Math.min(vehicle.receiveTime, fetchedAtMs),
  };
}

/** Returns the vehicle's current trip first. */
function listVendorTrips(vehicle: EtaSpotVehicle): VendorTrip[] {
  const predictionsByTrip = new Map<string, EtaSpotPrediction[]>([[vehicle.scheduleNumber, []]]);
  for (const prediction of vehicle.minutesToNextStops) {
    appendToGroup(
      predictionsByTrip,
      prediction.scheduleNumber ?? vehicle.scheduleNumber,
      prediction,
    );
  }
  return [...predictionsByTrip].map(([scheduleNumber, predictions]) => ({
    routeID: predictions[0]?.routeID ?? vehicle.routeID,
    scheduleNumber,
    predictions,
  }));
}

function createVehicleReport(vehicle: EtaSpotVehicle, currentTrip: TripUpdate): VehicleReport {
  const { tripId, routeId, startDate, startSeconds, updatedAtMs } = currentTrip;
  const { equipmentID: id, lat, lng, h: bearing } = vehicle;
  return { id, lat, lng, bearing, tripId, routeId, startDate, startSeconds, updatedAtMs };
}

function isInService({ inService, scheduleNumber, equipmentID }: EtaSpotVehicle): boolean {
  return inService && scheduleNumber !== NOT_IN_SERVICE && equipmentID !== NO_EQUIPMENT_ID;
}

/** The service has no timestamp of its own. While buses run, their newest report stands for it. */
function getFeedTimeMs({ vehicles, fetchedAtMs }: EtaSpotResponses): number {
  if (!vehicles.some(isInService)) return fetchedAtMs;
  return Math.min(fetchedAtMs, Math.max(...vehicles.map((vehicle) => vehicle.receiveTime)));
}

export function convertEtaSpot(index: ScheduleIndex, responses: EtaSpotResponses): RealtimeData {
  const { fetchedAtMs } = responses;
  const conversion = {
    index,
    vendorStopsById: indexById(responses.stops),
    vendorRoutesById: indexById(responses.routes),
    fetchedAtMs,
  };
  const trackedVehicles = responses.vehicles
    .filter((vehicle) => isInService(vehicle) && isInRegion(index, vehicle))
    .filter((vehicle) => fetchedAtMs - vehicle.receiveTime <= EXPIRED_AGE_MS)
    .map((vehicle) => ({
      vehicle,
      updates: listVendorTrips(vehicle).map((trip) => createTripUpdate(conversion, vehicle, trip)),
    }));
  const tripUpdates = trackedVehicles.flatMap(({ updates }) => updates);
  return {
    updatedAtMs: getFeedTimeMs(responses),
    tripUpdates,
    unmatchedRouteIds: tripUpdates.flatMap(({ relationship, routeId }) =>
      relationship === 'added' && routeId !== null ? routeId : [],
    ),
    vehicles: trackedVehicles.flatMap(({ vehicle, updates: [currentTrip] }) =>
      currentTrip ? createVehicleReport(vehicle, currentTrip) : [],
    ),
    alerts: [],
  };
}
