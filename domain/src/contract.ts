import type * as z from 'zod';

/** The name and wire format of one callable function, shared by the app and the backend. */
export interface Contract {
  name: string;
  requestSchema: z.ZodType;
  responseSchema: z.ZodType;
}

/** What the app sends. Instants are ISO 8601 strings. */
export type RequestInput<C extends Contract> = z.input<C['requestSchema']>;
/** What the handler receives, after validation. */
export type RequestOutput<C extends Contract> = z.output<C['requestSchema']>;
/** What the handler returns. Instants are ISO 8601 strings. */
export type ResponseInput<C extends Contract> = z.input<C['responseSchema']>;
/** What the app receives, after validation. */
export type ResponseOutput<C extends Contract> = z.output<C['responseSchema']>;
