import {
  encodeFeedMessage,
  getEpochSeconds,
  TripRelationship,
  type WireStopUpdate,
  type WireTripUpdate,
} from '@quadhop/backend/src/transit/testing/wire-formats';

import type { SimulatedState, SimulatedStop, SimulatedTrip } from './simulation';

/** The optional GTFS-Realtime fields that an operator fills. */
export interface Dialect {
  hasRouteId: boolean;
  hasDelay: boolean;
  hasStopSequence: boolean;
  hasFinalStop: boolean;
  hasVehicle: boolean;
  hasBearing: boolean;
}

export const CALTRAIN_DIALECT: Dialect = {
  hasRouteId: true,
  hasDelay: false,
  hasStopSequence: false,
  hasFinalStop: false,
  hasVehicle: true,
  hasBearing: false,
};
export const SAMTRANS_DIALECT: Dialect = {
  hasRouteId: true,
  hasDelay: true,
  hasStopSequence: true,
  hasFinalStop: true,
  hasVehicle: true,
  hasBearing: true,
};
export const BART_DIALECT: Dialect = {
  hasRouteId: false,
  hasDelay: true,
  hasStopSequence: false,
  hasFinalStop: false,
  hasVehicle: false,
  hasBearing: false,
};

export interface SampleAlert {
  header: string;
  description: string;
  /** Empty for an alert about the whole operator. */
  stopIds: string[];
}

function createStopUpdate(
  dialect: Dialect,
  trip: SimulatedTrip,
  stop: SimulatedStop,
): WireStopUpdate {
  const delay = dialect.hasDelay ? trip.delaySeconds : null;
  return {
    stopId: stop.stopId,
    stopSequence: dialect.hasStopSequence ? stop.stopSequence : null,
    arrival: { time: getEpochSeconds(stop.arrivalMs), delay },
    departure: { time: getEpochSeconds(stop.departureMs), delay },
  };
}

function createDescriptor(
  dialect: Dialect,
  { trip, pattern }: SimulatedTrip['run'],
): WireTripUpdate['trip'] {
  return { tripId: trip.id, routeId: dialect.hasRouteId ? pattern.routeId : null };
}

export function encodeTripUpdates(
  dialect: Dialect,
  state: SimulatedState,
  reportedAtMs: number,
): Buffer {
  const predictions = state.trips.map((trip) => ({
    trip: createDescriptor(dialect, trip.run),
    vehicle: dialect.hasVehicle ? { id: trip.vehicleId } : null,
    stopTimeUpdate: trip.upcomingStops
      .filter((stop) => dialect.hasFinalStop || !stop.isFinal)
      .map((stop) => createStopUpdate(dialect, trip, stop)),
  }));
  const cancellations = state.cancelledRuns.map((run) => ({
    trip: { ...createDescriptor(dialect, run), scheduleRelationship: TripRelationship.CANCELED },
  }));
  const entities = [...predictions, ...cancellations].map((tripUpdate) => ({ tripUpdate }));
  return encodeFeedMessage(entities, reportedAtMs);
}

export function encodeVehiclePositions(
  dialect: Dialect,
  state: SimulatedState,
  reportedAtMs: number,
): Buffer {
  const entities = state.trips.map(({ run, vehicleId, position }) => ({
    vehicle: {
      trip: createDescriptor(dialect, run),
      vehicle: { id: vehicleId },
      position: {
        latitude: position.lat,
        longitude: position.lng,
        bearing: dialect.hasBearing ? position.bearing : null,
      },
      timestamp: getEpochSeconds(reportedAtMs),
    },
  }));
  return encodeFeedMessage(entities, reportedAtMs);
}

export function encodeAlerts(alerts: SampleAlert[], reportedAtMs: number): Buffer {
  const entities = alerts.map(({ header, description, stopIds }) => ({
    alert: {
      headerText: { translation: [{ text: header, language: 'en' }] },
      descriptionText: { translation: [{ text: description, language: 'en' }] },
      informedEntity:
        stopIds.length > 0 ? stopIds.map((stopId) => ({ stopId })) : [{ agencyId: 'sample' }],
    },
  }));
  return encodeFeedMessage(entities, reportedAtMs);
}
