import * as z from 'zod';

import type { Contract } from '../contract';
import { isoDateSchema } from '../schemas';
import { transitNetworkSchema } from './network';
import { OPERATOR_IDS, operatorIdSchema } from './operators';
import { qualifiedIdSchema } from './qualified-id';
import { transitSnapshotSchema } from './snapshot';
import { directRideSchema, tripDetailSchema } from './trip';

export const MAX_SNAPSHOT_STOP_COUNT = 20;
export const MAX_RIDE_STOP_COUNT = 12;

export const getTransitNetworkContract = {
  name: 'getTransitNetwork',
  requestSchema: z.object({ version: z.string().max(100).nullish() }),
  responseSchema: z.discriminatedUnion('status', [
    z.object({ status: z.literal('unchanged') }),
    z.object({ status: z.literal('changed'), network: transitNetworkSchema }),
  ]),
} satisfies Contract;

export const getTransitSnapshotContract = {
  name: 'getTransitSnapshot',
  requestSchema: z.object({
    /** The operators whose vehicles to return. */
    operatorIds: z.array(operatorIdSchema).max(OPERATOR_IDS.length),
    /** The stops whose departures to return, of any operator. An unknown stop has none. */
    stopIds: z.array(qualifiedIdSchema).max(MAX_SNAPSHOT_STOP_COUNT),
  }),
  responseSchema: transitSnapshotSchema,
} satisfies Contract;

/** Refuses with `arrivalsUnavailable` or `tripNotFound`. */
export const getTripStopTimesContract = {
  name: 'getTripStopTimes',
  requestSchema: z.object({
    operatorId: operatorIdSchema,
    tripId: z.string().min(1).max(200),
    /** Without it, the run nearest to the present. */
    serviceDate: z.iso.date().nullish(),
  }),
  responseSchema: z.object({ serverTime: isoDateSchema, trip: tripDetailSchema }),
} satisfies Contract;

const rideStopIdsSchema = z.array(qualifiedIdSchema).max(MAX_RIDE_STOP_COUNT);

/**
 * For each origin, destination and route, returns the last three rides that have not departed and
 * arrive in the hour before `arriveBy`, or else the next ride that departs within 90 minutes and
 * arrives after `arriveBy`. An operator whose source fails contributes no rides.
 */
export const findDirectRidesContract = {
  name: 'findDirectRides',
  requestSchema: z.object({
    originStopIds: rideStopIdsSchema,
    destinationStopIds: rideStopIdsSchema,
    arriveBy: isoDateSchema,
  }),
  responseSchema: z.object({ serverTime: isoDateSchema, rides: z.array(directRideSchema) }),
} satisfies Contract;
