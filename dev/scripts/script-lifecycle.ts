import { constants } from 'node:os';

type Cleanup = () => Promise<void> | void;

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** A failure that is printed as its one-line message, without a stack trace. */
export class ScriptError extends Error {}

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run in reverse order when the script ends, fails or is interrupted. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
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

export function runScript(main: () => Promise<void>): void {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(0), failScript);
}
