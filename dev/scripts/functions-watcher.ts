import { readFile, writeFile } from 'node:fs/promises';

import { BUILD_OPTIONS } from '@quadhop/backend/scripts/functions-bundle';
import { context as createBuildContext, type BuildResult } from 'esbuild';

import { registerCleanup } from './script-lifecycle';

/** Every write makes the emulator restart the functions, and the first build changes nothing. */
async function writeChangedFiles({ outputFiles = [] }: BuildResult): Promise<void> {
  for (const { path, contents } of outputFiles) {
    const currentContents = await readFile(path).catch(() => null);
    if (currentContents?.equals(contents)) continue;
    await writeFile(path, contents);
    console.log('Rebuilt the functions.');
  }
}

/** Rebuilds the functions when their source changes. A failed build keeps the last bundle. */
export async function watchFunctions(): Promise<void> {
  const buildContext = await createBuildContext({
    ...BUILD_OPTIONS,
    write: false,
    plugins: [{ name: 'write-changed-files', setup: (build) => build.onEnd(writeChangedFiles) }],
  });
  registerCleanup(() => buildContext.dispose());
  await buildContext.watch();
}
