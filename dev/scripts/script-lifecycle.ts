import { constants } from 'node:os';

type Cleanup = () => Promise<void> | void;

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** A failure that is printed as its one-line message, without a stack trace. */
export class ScriptError extends Error {}

const cleanups: Cleanup[] = [];
let cleanupQueue = Promise.resolve();
let isExiting = false;

/** Cleanups run in reverse order when the script ends, fails or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Calls share one queue, so an exit also waits for the cleanups that are already running. */
export function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) {
    cleanupQueue = cleanupQueue.then(cleanup).catch(console.error);
  }
  return cleanupQueue;
}

/** An interrupted script keeps running during its cleanups, and must start nothing more. */
export function assertNotExiting(): void {
  if (isExiting) throw new ScriptError('The script is exiting.');
}

export function exitScript(exitCode: number): void {
  if (isExiting) return;
  isExiting = true;
  void runCleanups().then(() => process.exit(exitCode));
}

export function failScript(error: unknown): void {
  if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
  exitScript(1);
}

/** Never resolves, so the script runs until a signal or `exitScript` ends it. */
export function waitForExit(): Promise<never> {
  return new Promise(() => undefined);
}

export function runScript(main: () => Promise<void>): void {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(0), failScript);
}
