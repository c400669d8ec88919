import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `content` as lower-case hex. */
export function getSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}
