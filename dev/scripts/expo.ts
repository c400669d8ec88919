import path from 'node:path';

import express from 'express';

import { getAppUrl, LOOPBACK_HOST, PORTS } from '../addresses';
import { startHttpServer } from '../server/http-server';
import { waitUntil } from '../wait-until';
import type { StackOptions } from './backend-stack';
import { ROOT_DIRECTORY, runCommand, startProcess } from './child-processes';
import { exitScript, registerCleanup } from './script-lifecycle';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Keeps Expo off the internet. The headless setting stops its download of the debugger. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runExpoExport(projectDirectory: string, args: string[]): Promise<void> {
  return runCommand('expo', ['export', ...args], { cwd: projectDirectory, env: EXPO_ENVIRONMENT });
}

export function exportPreview(): Promise<void> {
  return runExpoExport(DEV_DIRECTORY, [
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    PREVIEW_DIRECTORY,
  ]);
}

/** Serves the exported preview on Metro's port. Every app path gets the same page. */
export async function servePreview(): Promise<void> {
  const app = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  const server = await startHttpServer(app, PORTS.metro);
  registerCleanup(server.close);
}

export async function startMetro({ publicHost, isLive }: StackOptions): Promise<void> {
  const hostFlag = publicHost === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = startProcess('expo', ['start', '--go', hostFlag, '--port', String(PORTS.metro)], {
    cwd: DEV_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_HOST: publicHost,
      EXPO_PUBLIC_IS_LIVE: String(isLive),
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      // Metro listens on `localhost`, which otherwise resolves to ::1 on some systems.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
  });
  // Metro reads the terminal's keys, so Ctrl-C reaches only Metro and its exit ends the script.
  metro.on('exit', (exitCode) => exitScript(exitCode ?? 1));

  await waitUntil('Metro answers', () =>
    fetch(`${getAppUrl()}/status`).then(
      (response) => response.ok,
      () => false,
    ),
  );
}
