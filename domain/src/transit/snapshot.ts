import * as z from 'zod';

import { isoDateSchema } from '../schemas';
import { operatorIdSchema } from './operators';

/** `scheduled`: the real-time feed works but has no prediction for this trip and stop. */
export const arrivalStatusSchema = z.enum(['live', 'scheduled', 'cancelled']);
export type ArrivalStatus = z.infer<typeof arrivalStatusSchema>;

/** The fields that identify and label one run of a trip. */
export const tripRunSchema = z.object({
  tripId: z.string(),
  /** The trip's service date, `YYYY-MM-DD`. A trip after midnight can belong to the day before. */
  serviceDate: z.string(),
  /** Null for an added trip on a route that the schedule lacks. */
  routeId: z.string().nullable(),
  headsign: z.string(),
  status: arrivalStatusSchema,
  /** The trip's own timestamp where it has one, otherwise the feed's. */
  updatedAt: isoDateSchema,
});

export const arrivalSchema = tripRunSchema.extend({
  operator: operatorIdSchema,
  /** The id in the request, so a station's platforms share one. */
  stopId: z.string(),
  expectedAt: isoDateSchema,
  /** Positive when late. Null without a prediction or without a scheduled time. */
  delaySeconds: z.number().nullable(),
  /** True when the route's next trip in this direction leaves this stop over four hours later. */
  isLastTrip: z.boolean(),
  vehicle: z.object({ id: z.string(), lat: z.number(), lng: z.number() }).nullable(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const vehicleSchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  /** Null when the vehicle has no trip that `getTripStopTimes` can describe. */
  tripId: z.string().nullable(),
  /** Empty when unknown. */
  headsign: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Degrees clockwise from north. Null when the feed gives none, as Caltrain's does not. */
  bearing: z.number().nullable(),
  updatedAt: isoDateSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const serviceAlertSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** Empty when the title is the whole text. */
  description: z.string(),
  url: z.string().nullable(),
});
export type ServiceAlert = z.infer<typeof serviceAlertSchema>;

export const availableOperatorSchema = z.object({
  operatorId: operatorIdSchema,
  status: z.literal('available'),
  /** The timestamp of the prediction feed. */
  updatedAt: isoDateSchema,
  /** Empty unless the request's `operatorIds` names the operator. */
  vehicles: z.array(vehicleSchema),
  /** True when predictions work but the separate feed of vehicle positions failed. */
  hasVehicleError: z.boolean(),
  /** Departures from the requested stops in the next 90 minutes, soonest first. */
  arrivals: z.array(arrivalSchema),
  /** For each requested stop where nothing runs in 90 minutes, its next departure within a week. */
  nextServices: z.array(arrivalSchema),
  /** Active alerts, each with the requested stops that it affects. */
  alerts: z.array(serviceAlertSchema.extend({ stopIds: z.array(z.string()) })),
});
export type AvailableOperator = z.infer<typeof availableOperatorSchema>;

export const unavailableReasonSchema = z.enum(['noSchedule', 'sourceFailed', 'dataExpired']);
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

export const operatorSnapshotSchema = z.discriminatedUnion('status', [
  availableOperatorSchema,
  z.object({
    operatorId: operatorIdSchema,
    status: z.literal('unavailable'),
    reason: unavailableReasonSchema,
  }),
]);
export type OperatorSnapshot = z.infer<typeof operatorSnapshotSchema>;

export const transitSnapshotSchema = z.object({
  serverTime: isoDateSchema,
  /** When this differs from the cached network's `version`, call `getTransitNetwork` again. */
  networkVersion: z.string(),
  /** One entry per operator that the request names, directly or through a stop. */
  operators: z.array(operatorSnapshotSchema),
});
export type TransitSnapshot = z.infer<typeof transitSnapshotSchema>;
