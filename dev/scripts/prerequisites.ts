import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import which from 'which';

import { ScriptError } from './script-lifecycle';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorToolsInstalled(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH: run `npm install -g firebase-tools@14`.',
    );
  }
  // macOS has a `java` command even when no runtime is installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is not on PATH: the Firestore emulator needs JDK 11 or later.');
  }
}

export function getChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = commands.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (chromiumPath) return chromiumPath;
  throw new ScriptError('Chromium was not found: install it, or set CHROMIUM_PATH to its binary.');
}

export function assertRealDataAvailable(): void {
  if (existsSync(process.env.REAL_DATA_DIRECTORY ?? '')) return;
  throw new ScriptError('REAL_DATA_DIRECTORY must name the directory of captured feeds.');
}

export async function assertPortsFree(ports: number[], listenHost: string): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, listenHost);
    try {
      await once(server, 'listening');
    } catch {
      throw new ScriptError(`Port ${port} is in use: stop the program that listens on it.`);
    }
    await once(server.close(), 'close');
  }
}
