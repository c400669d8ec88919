import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import backendPackage from '../package.json';

const BACKEND_DIRECTORY = path.resolve(__dirname, '..');
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');

export const BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(BACKEND_DIRECTORY, 'src/index.ts')],
  outfile: path.join(OUTPUT_DIRECTORY, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [...EXTERNAL_PACKAGES],
  logLevel: 'warning',
};

/** Writes a deployable directory: the bundle, a manifest without workspaces, and `.env.<project>` files. */
export async function buildFunctions(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  await build(BUILD_OPTIONS);

  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, backendPackage.dependencies[name]]),
  );
  const manifest = { name: 'quadhop-functions', private: true, main: 'index.js', dependencies };
  await writeFile(path.join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(manifest, null, 2));

  // A plain `.env` is left out, because the emulator would load its production values.
  for (const fileName of await readdir(BACKEND_DIRECTORY)) {
    if (!fileName.startsWith('.env.') || fileName === '.env.example') continue;
    await copyFile(path.join(BACKEND_DIRECTORY, fileName), path.join(OUTPUT_DIRECTORY, fileName));
  }
}
