import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { ROOT_DIRECTORY, startProcess } from './child-processes';
import { failScript, registerCleanup, ScriptError } from './script-lifecycle';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;
const LAN_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
const READY_LINE = /All emulators ready/;
const LOAD_FAILURE_LINE = /Failed to load function definition/;
/** What a function logs at warning level or above, and the CLI's own errors. */
const PROBLEM_LINE = /"severity":"(WARNING|ERROR)"|^⬢ /;

const CLI_ENVIRONMENT = {
  // These stop the CLI's two version checks and the probe for a cloud host.
  npm_config_offline: 'true',
  NO_UPDATE_NOTIFIER: 'true',
  METADATA_SERVER_DETECTION: 'none',
  // In seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
};

/** The CLI has no option for the listen address, so another address needs a copy of its config. */
async function getConfigArguments(listenHost: string): Promise<string[]> {
  if (listenHost === LOOPBACK_HOST) return [];
  const config = structuredClone(firebaseConfig);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = listenHost;
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  registerCleanup(() => rm(LAN_CONFIG_PATH, { force: true }));
  return ['--config', LAN_CONFIG_PATH];
}

/** Resolves when the emulators are ready. Their full output is in firebase-debug.log. */
export async function startEmulators(listenHost: string): Promise<void> {
  const args = ['emulators:start', '--only', EMULATOR_NAMES.join(','), '--project', PROJECT_ID];
  const child = startProcess('firebase', [...args, ...(await getConfigArguments(listenHost))], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: CLI_ENVIRONMENT,
  });
  if (!child.stdout) throw new Error('the firebase process has no stdout pipe');
  const lines = createInterface(child.stdout);

  let lastLine = '';
  let isReady = false;
  child.on('close', () => {
    if (!child.killed) failScript(new ScriptError(`The emulators stopped: ${lastLine}`));
  });

  await new Promise<void>((resolve, reject) => {
    lines.on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      lastLine = line.trim() || lastLine;
      if (isReady) {
        if (PROBLEM_LINE.test(line)) console.error(line);
      } else if (LOAD_FAILURE_LINE.test(line)) {
        reject(new ScriptError(line));
      } else if (READY_LINE.test(line)) {
        isReady = true;
        resolve();
      }
    });
  });
}
