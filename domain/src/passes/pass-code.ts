import * as z from 'zod';

import { idSchema } from '../schemas';

export const PASS_TOKEN_BYTE_COUNT = 32;

/** `PASS_TOKEN_BYTE_COUNT` bytes as unpadded base64url. */
export const passTokenSchema = z.string().regex(/^[A-Za-z0-9_-]{43}$/);

const passCodePartsSchema = z.tuple([idSchema, passTokenSchema]);

export interface PassCode {
  eventId: string;
  token: string;
}

/** Returns the text of a pass's QR code. */
export function formatPassCode({ eventId, token }: PassCode): string {
  return `${eventId}.${token}`;
}

/** Returns null when `text` is not `eventId.token`. */
export function parsePassCode(text: string): PassCode | null {
  const result = passCodePartsSchema.safeParse(text.split('.'));
  if (!result.success) return null;
  const [eventId, token] = result.data;
  return { eventId, token };
}
