import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { BUILD_OPTIONS, OUTPUT_DIRECTORY } from '@quadhop/backend/scripts/functions-bundle';
import { build } from 'esbuild';

import { ROOT_DIRECTORY } from './child-processes';
import { findDevModules, findDevStrings } from './dev-content';
import { runExpoExport } from './expo';
import { registerCleanup, runScript, ScriptError } from './script-lifecycle';

const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
const APP_MODULE_PATH = '/frontend/app.tsx';

async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const names = await readdir(directory, { recursive: true }).catch(() => []);
  const filePaths = names
    .filter((name) => namePattern.test(name))
    .map((name) => path.join(directory, name));
  if (filePaths.length > 0) return filePaths;
  throw new ScriptError(`${directory} has no file matching ${namePattern}: run \`npm run build\`.`);
}

/** Bytecode does not name its modules, so the list comes from a second export's source maps. */
async function listAppModules(): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'quadhop-export-'));
  registerCleanup(() => rm(outputDirectory, { recursive: true }));
  await runExpoExport(FRONTEND_DIRECTORY, [
    ...['--platform', 'ios', '--platform', 'android'],
    ...['--source-maps', '--no-bytecode', '--output-dir', outputDirectory],
  ]);
  const modulePaths: string[] = [];
  for (const mapPath of await listFiles(outputDirectory, /\.map$/)) {
    const sourceMap: { sources: string[] } = JSON.parse(await readFile(mapPath, 'utf8'));
    modulePaths.push(...sourceMap.sources);
  }
  if (modulePaths.includes(APP_MODULE_PATH)) return modulePaths;
  throw new ScriptError(
    `The source maps do not list ${APP_MODULE_PATH}, so their paths cannot be checked.`,
  );
}

async function listFunctionsModules(): Promise<string[]> {
  const { metafile } = await build({
    ...BUILD_OPTIONS,
    absWorkingDir: ROOT_DIRECTORY,
    metafile: true,
    write: false,
  });
  return Object.keys(metafile.inputs);
}

async function findBundleProblems(): Promise<string[]> {
  const bundlePaths = [
    ...(await listFiles(path.join(FRONTEND_DIRECTORY, 'dist'), /\.(hbc|js)$/)),
    ...(await listFiles(OUTPUT_DIRECTORY, /\.(js|local)$/)),
  ];
  const problems: string[] = [];
  for (const bundlePath of bundlePaths) {
    const devStrings = findDevStrings(await readFile(bundlePath));
    problems.push(...devStrings.map((text) => `${bundlePath} contains "${text}"`));
  }
  const modulePaths = [...(await listAppModules()), ...(await listFunctionsModules())];
  return [...problems, ...findDevModules(modulePaths).map((name) => `a bundle contains ${name}`)];
}

runScript(async () => {
  const problems = await findBundleProblems();
  if (problems.length > 0) throw new ScriptError(problems.join('\n'));
  console.log('The production bundles contain no dev module, test helper or test login.');
});
