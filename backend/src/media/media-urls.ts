import * as z from 'zod';

import { readEnvironment } from '../platform/environment';

const MEDIA_ID_PATTERN = /^[0-9a-f]{64}$/;

const mediaConfigSchema = z.object({
  /** The public URL of the `getMedia` function. */
  MEDIA_BASE_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/?$/, '/')),
  /** Comma-separated prefixes of image URLs that are accepted besides those of `getMedia`. */
  EXTRA_IMAGE_URL_PREFIXES: z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().endsWith('/'))),
});

export function isMediaId(text: string): boolean {
  return MEDIA_ID_PATTERN.test(text);
}

export function getMediaUrl(mediaId: string): string {
  return readEnvironment(mediaConfigSchema).MEDIA_BASE_URL + mediaId;
}

/** Returns the id of the stored image that `url` names, or null for any other URL. */
export function parseMediaId(url: string): string | null {
  const mediaId = url.slice(url.lastIndexOf('/') + 1);
  return isMediaId(mediaId) && url === getMediaUrl(mediaId) ? mediaId : null;
}

export function hasExtraImagePrefix(url: string): boolean {
  const prefixes = readEnvironment(mediaConfigSchema).EXTRA_IMAGE_URL_PREFIXES;
  return prefixes.some((prefix) => url.startsWith(prefix));
}
