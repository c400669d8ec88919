import polyline from '@mapbox/polyline';

import { CAMPUS } from '../campus';
import type { Coordinates } from '../geo/distance';
import type { LiveTransit } from '../map/live-transit';
import { addMilliseconds, MINUTE_MS } from '../time/durations';
import type { TransitNetwork, TransitRoute, TransitStop } from '../transit/network';
import type { Arrival, AvailableOperator, Vehicle } from '../transit/snapshot';
import type { DirectRide, TripDetail } from '../transit/trip';
import { TEST_NOW } from './builders';

const METERS_PER_LAT_DEGREE = 111_195;

export function getTimeInMinutes(minuteCount: number): Date {
  return addMilliseconds(TEST_NOW, minuteCount * MINUTE_MS);
}

/** Returns the point `meters` north of the campus centre. */
export function getPointNorth(meters: number): Coordinates {
  return { lat: CAMPUS.center.lat + meters / METERS_PER_LAT_DEGREE, lng: CAMPUS.center.lng };
}

export function buildStop(overrides: Partial<TransitStop> = {}): TransitStop {
  return {
    id: 'marguerite:oval',
    operatorId: 'marguerite',
    name: 'The Oval',
    ...getPointNorth(100),
    routeIds: ['marguerite:p'],
    ...overrides,
  };
}

export const OVAL_STOP = buildStop();
export const TERMINAL_STOP = buildStop({
  id: 'marguerite:terminal',
  name: 'Palo Alto Transit Center',
  ...getPointNorth(1800),
});
export const BART_STATION = buildStop({
  id: 'bart:millbrae',
  operatorId: 'bart',
  name: 'Millbrae',
  lat: 37.6002,
  lng: -122.3868,
  routeIds: [],
});

export function buildRoute(overrides: Partial<TransitRoute> = {}): TransitRoute {
  const stops = [OVAL_STOP, TERMINAL_STOP];
  return {
    id: 'marguerite:p',
    operatorId: 'marguerite',
    shortName: 'P',
    longName: 'Palm Drive',
    color: '#2F5296',
    variants: [
      {
        headsign: TERMINAL_STOP.name,
        stopIds: stops.map((stop) => stop.id),
        encodedPath: polyline.encode(stops.map((stop) => [stop.lat, stop.lng])),
      },
    ],
    ...overrides,
  };
}

export function buildNetwork(overrides: Partial<TransitNetwork> = {}): TransitNetwork {
  const stops = [OVAL_STOP, TERMINAL_STOP, BART_STATION];
  return { version: 'v1', stops, routes: [buildRoute()], ...overrides };
}

const TRIP_RUN = {
  tripId: 'trip-1',
  serviceDate: '2027-01-15',
  routeId: 'marguerite:p',
  headsign: TERMINAL_STOP.name,
  status: 'live',
  updatedAt: TEST_NOW,
} as const;

export function buildArrival(overrides: Partial<Arrival> = {}): Arrival {
  return {
    ...TRIP_RUN,
    operator: 'marguerite',
    stopId: OVAL_STOP.id,
    expectedAt: getTimeInMinutes(2.5),
    delaySeconds: null,
    isLastTrip: false,
    vehicle: null,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const { routeId, tripId, headsign, updatedAt } = TRIP_RUN;
  const position = { ...getPointNorth(-200), bearing: 0 };
  return {
    id: 'marguerite:bus-1',
    routeId,
    tripId,
    headsign,
    updatedAt,
    ...position,
    ...overrides,
  };
}

export function buildOperator(overrides: Partial<AvailableOperator> = {}): AvailableOperator {
  return {
    operatorId: 'marguerite',
    status: 'available',
    updatedAt: TEST_NOW,
    vehicles: [buildVehicle()],
    hasVehicleError: false,
    arrivals: [buildArrival()],
    nextServices: [],
    alerts: [],
    ...overrides,
  };
}

export function buildLiveTransit(overrides: Partial<LiveTransit> = {}): LiveTransit {
  return {
    serverTime: TEST_NOW,
    networkVersion: 'v1',
    operators: [buildOperator()],
    stopIds: [OVAL_STOP.id],
    ...overrides,
  };
}

export function buildTripDetail(overrides: Partial<TripDetail> = {}): TripDetail {
  return {
    ...TRIP_RUN,
    vehicleId: 'marguerite:bus-1',
    encodedPath: null,
    stopTimes: [
      { stopId: OVAL_STOP.id, expectedAt: getTimeInMinutes(2.5), status: 'live' },
      { stopId: TERMINAL_STOP.id, expectedAt: getTimeInMinutes(9.5), status: 'live' },
    ],
    alerts: [],
    ...overrides,
  };
}

export function buildRide(overrides: Partial<DirectRide> = {}): DirectRide {
  return {
    ...TRIP_RUN,
    operatorId: 'marguerite',
    originStopId: OVAL_STOP.id,
    destinationStopId: TERMINAL_STOP.id,
    departsAt: getTimeInMinutes(65),
    arrivesAt: getTimeInMinutes(72),
    ...overrides,
  };
}
