import * as z from 'zod';

import { operatorIdSchema } from './operators';

/** A stop, or a station with its platforms merged. Only stops that a trip serves are listed. */
export const transitStopSchema = z.object({
  id: z.string(),
  operatorId: operatorIdSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  routeIds: z.array(z.string()),
});
export type TransitStop = z.infer<typeof transitStopSchema>;

/** One direction or branch of a route. */
export const routeVariantSchema = z.object({
  headsign: z.string(),
  /** In travel order. A loop lists its terminal first and last. */
  stopIds: z.array(z.string()),
  /** The simplified line as an encoded polyline of precision 5 (`@mapbox/polyline`). */
  encodedPath: z.string(),
});
export type RouteVariant = z.infer<typeof routeVariantSchema>;

export const transitRouteSchema = z.object({
  id: z.string(),
  operatorId: operatorIdSchema,
  /** Never empty, but not always short: "X", "ECR", "Local Weekday", "Yellow-S". */
  shortName: z.string(),
  /** Empty when the feed gives none. */
  longName: z.string(),
  /** `#RRGGBB` */
  color: z.string(),
  /** The most used first. Together they cover every stop of the route. */
  variants: z.array(routeVariantSchema),
});
export type TransitRoute = z.infer<typeof transitRouteSchema>;

/** An operator whose schedule has never been imported has no stops or routes. */
export const transitNetworkSchema = z.object({
  version: z.string(),
  stops: z.array(transitStopSchema),
  routes: z.array(transitRouteSchema),
});
export type TransitNetwork = z.infer<typeof transitNetworkSchema>;
