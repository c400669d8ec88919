import path from 'node:path';

import { LOOPBACK_HOST } from '../addresses';
import { seedCampus } from '../sample-data/seed-campus';
import { startBackendStack, TEST_STACK_OPTIONS } from './backend-stack';
import { ROOT_DIRECTORY, runAllSteps, runCommand } from './child-processes';
import { exportPreview, servePreview } from './expo';
import { runScheduledFunctions } from './scheduled-functions';
import { runCleanups } from './script-lifecycle';

export function runVitest(project: string, args: string[]): Promise<void> {
  return runCommand('vitest', ['run', '--project', project, ...args]);
}

export function runJest(args: string[]): Promise<void> {
  return runCommand('jest', args, { cwd: path.join(ROOT_DIRECTORY, 'frontend') });
}

/** Runs a Vitest project on empty emulators, and then stops them. */
export async function runEmulatorTests(project: string, args: string[]): Promise<void> {
  try {
    await startBackendStack(TEST_STACK_OPTIONS);
    await runVitest(project, args);
  } finally {
    await runCleanups();
  }
}

function runPlaywright(projects: string[], args: string[]): Promise<void> {
  const projectArgs = projects.map((project) => `--project=${project}`);
  // Each run empties its output directory, so each has its own.
  const outputArg = `--output=test-results/${projects.join('-')}`;
  return runCommand('playwright', ['test', ...args, ...projectArgs, outputArg], {
    cwd: path.join(ROOT_DIRECTORY, 'e2e'),
  });
}

/** Brings an empty backend to the state that `npm run dev` starts with. */
async function populateBackend(): Promise<void> {
  await seedCampus(LOOPBACK_HOST);
  await runScheduledFunctions();
}

/** Runs the `empty-campus` Playwright project, seeds the campus, and then runs `projects`. */
export async function runBrowserTests(projects: string[], args: string[]): Promise<void> {
  await exportPreview();
  await startBackendStack(TEST_STACK_OPTIONS);
  await servePreview();
  await runAllSteps([
    // A filter in `args` may match files in only one of the two runs.
    () => runPlaywright(['empty-campus'], [...args, '--pass-with-no-tests']),
    populateBackend,
    () => runPlaywright(projects, [...args, '--pass-with-no-tests']),
  ]);
}
