import * as z from 'zod';

import { isoDateSchema } from '../schemas';
import { operatorIdSchema } from './operators';
import { arrivalStatusSchema, serviceAlertSchema, tripRunSchema } from './snapshot';

export const tripStopTimeSchema = z.object({
  stopId: z.string(),
  /** The departure time, or the arrival time at the final stop. */
  expectedAt: isoDateSchema,
  status: arrivalStatusSchema,
});

export const tripDetailSchema = tripRunSchema.extend({
  vehicleId: z.string().nullable(),
  /** The line that this trip follows. Null for an added trip. */
  encodedPath: z.string().nullable(),
  /** The stops still ahead, in order, without skipped ones. Empty once the trip has ended. */
  stopTimes: z.array(tripStopTimeSchema),
  alerts: z.array(serviceAlertSchema),
});
export type TripDetail = z.infer<typeof tripDetailSchema>;

/** A ride without a transfer. Its status is never `cancelled`. */
export const directRideSchema = tripRunSchema.extend({
  operatorId: operatorIdSchema,
  originStopId: z.string(),
  destinationStopId: z.string(),
  departsAt: isoDateSchema,
  arrivesAt: isoDateSchema,
});
export type DirectRide = z.infer<typeof directRideSchema>;
