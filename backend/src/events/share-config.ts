import * as z from 'zod';

import { readEnvironment } from '../platform/environment';

const shareConfigSchema = z.object({
  /** The public URL of the `getSharePage` function. */
  SHARE_BASE_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/?$/, '/')),
  /** What the share page's button puts before `e/<shareSlug>`. */
  APP_LINK_PREFIX: z.string().endsWith('/').default('quadhop://'),
  /** Where a visitor without the app gets it. */
  APP_DOWNLOAD_URL: z.url({ protocol: /^https$/ }).optional(),
});

export function getShareUrl(shareSlug: string): string {
  return readEnvironment(shareConfigSchema).SHARE_BASE_URL + shareSlug;
}

export function getAppLinkUrl(shareSlug: string): string {
  return `${readEnvironment(shareConfigSchema).APP_LINK_PREFIX}e/${shareSlug}`;
}

export function getAppDownloadUrl(): string | undefined {
  return readEnvironment(shareConfigSchema).APP_DOWNLOAD_URL;
}
