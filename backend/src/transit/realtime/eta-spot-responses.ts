import * as z from 'zod';

const vendorIdSchema = z.union([z.string(), z.number()]).transform(String);
const numberSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

/** Parses an array, leaving out malformed items so that one bad record does not fail the feed. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

const predictionSchema = z.object({
  stopID: vendorIdSchema,
  minutes: numberSchema,
  /** "06:35PM" */
  time: z.string(),
  /** After a terminal, a prediction belongs to the vehicle's next trip. */
  scheduleNumber: z.string().nullish(),
  routeID: vendorIdSchema.nullish(),
  equipmentID: vendorIdSchema.nullish(),
});
export type EtaSpotPrediction = z.infer<typeof predictionSchema>;

const vehicleSchema = z.object({
  equipmentID: vendorIdSchema,
  routeID: vendorIdSchema,
  lat: numberSchema,
  lng: numberSchema,
  h: numberSchema.nullable().catch(null),
  inService: z.union([z.boolean(), numberSchema.transform(Boolean)]),
  receiveTime: numberSchema,
  /** "18:38:00-21", the trip's start time and pattern, or "NIS" for not in service. */
  scheduleNumber: z.string().catch(''),
  minutesToNextStops: createListSchema(predictionSchema).catch([]),
});
export type EtaSpotVehicle = z.infer<typeof vehicleSchema>;

const stopSchema = z.object({
  id: vendorIdSchema,
  lat: numberSchema,
  lng: numberSchema,
  extID: vendorIdSchema.nullish(),
});
export type EtaSpotStop = z.infer<typeof stopSchema>;

const routeSchema = z.object({ id: vendorIdSchema, name: z.string(), abbr: vendorIdSchema });
export type EtaSpotRoute = z.infer<typeof routeSchema>;

function parseService<Item>(body: Buffer, service: string, itemSchema: z.ZodType<Item>): Item[] {
  const response = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(new TextDecoder().decode(body)));
  const records = response[service];
  if (!Array.isArray(records)) throw new Error(`the response has no ${service} array`);
  const items = createListSchema(itemSchema).parse(records);
  if (records.length > 0 && items.length === 0) throw new Error(`no ${service} record is valid`);
  return items;
}

export function parseVehicles(body: Buffer): EtaSpotVehicle[] {
  return parseService(body, 'get_vehicles', vehicleSchema);
}

export function parseStops(body: Buffer): EtaSpotStop[] {
  return parseService(body, 'get_stops', stopSchema);
}

export function parseRoutes(body: Buffer): EtaSpotRoute[] {
  return parseService(body, 'get_routes', routeSchema);
}
