import path from 'node:path';

/** Returns the path of a captured file under `REAL_DATA_DIRECTORY`. */
export function getRealDataPath(relativePath: string): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) throw new Error('REAL_DATA_DIRECTORY must name the directory of captured feeds');
  return path.resolve(directory, relativePath);
}
