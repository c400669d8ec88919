import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { assertNotExiting, registerCleanup, ScriptError } from './script-lifecycle';

const STOP_TIMEOUT_MS = 30_000;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to the script's own environment. */
  env?: Record<string, string>;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGINT');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Starts a process that stops with the script. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  assertNotExiting();
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  registerCleanup(() => stopProcess(child));
  return child;
}

/** Runs a command to its end. It throws a `ScriptError` unless the exit code is 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const [exitCode, signal] = await once(startProcess(command, args, options), 'exit');
  if (exitCode === 0) return;
  throw new ScriptError(`\`${[command, ...args].join(' ')}\` exited with ${exitCode ?? signal}.`);
}

/** Runs every step, also after one fails, and then throws one error that lists the failures. */
export async function runAllSteps(steps: (() => Promise<void>)[]): Promise<void> {
  const failureMessages: string[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      if (!(error instanceof ScriptError)) throw error;
      failureMessages.push(error.message);
    }
  }
  if (failureMessages.length > 0) throw new ScriptError(failureMessages.join('\n'));
}
