import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '@quadhop/backend/scripts/functions-bundle';

import {
  getAppUrl,
  getDevServerUrl,
  getFunctionsUrl,
  getSharePageUrl,
  LOOPBACK_HOST,
  PORTS,
} from '../addresses';
import type { SampleFeedGroup } from '../server/sample-feed';

type Environment = Record<string, string>;

export interface FunctionsEnvironmentOptions {
  /** The address at which the app reaches this machine. */
  publicHost: string;
  isLive: boolean;
}

function getFeedEnvironment(group: SampleFeedGroup, isLive: boolean): Environment {
  if (!isLive) return group.getEnvironment(`${getDevServerUrl()}/feeds`);
  return Object.fromEntries(
    Object.entries(group.liveEnvironment).map(([name, value]) => [
      name,
      process.env[name] || value,
    ]),
  );
}

export function getFunctionsEnvironment(
  feedGroups: SampleFeedGroup[],
  { publicHost, isLive }: FunctionsEnvironmentOptions,
): Environment {
  return {
    UNIVERSITY_DOMAINS: 'stanford.edu',
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    MAIL_FROM: 'Quadhop <no-reply@quadhop.example>',
    SHARE_BASE_URL: getSharePageUrl(publicHost),
    MEDIA_BASE_URL: `${getFunctionsUrl(publicHost)}/getMedia`,
    EXTRA_IMAGE_URL_PREFIXES: `file://,${getDevServerUrl(publicHost)}/`,
    APP_LINK_PREFIX: `${getAppUrl(publicHost)}/`,
    SCAN_PASS_MIN_INSTANCES: '0',
    ...Object.fromEntries(
      feedGroups.flatMap((group) => Object.entries(getFeedEnvironment(group, isLive))),
    ),
  };
}

/**
 * The emulator reads parameters from `.env.local`, which overrides a deployment's `.env` files. It
 * asks Secret Manager for each declared secret that `.secret.local` lacks, so both get every value.
 */
export async function writeFunctionsEnvironment(environment: Environment): Promise<void> {
  const lines = Object.entries(environment).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  for (const fileName of ['.env.local', '.secret.local']) {
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), lines.join(''));
  }
}
