import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { isoDateSchema } from '@quadhop/domain/schemas';
import { InvalidArgumentError } from 'commander';

/** Reads `filePath` relative to the directory in which the operator ran npm. */
export function readInputFile(filePath: string): Promise<Buffer> {
  return readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
}

export function parseInstantOption(value: string): Date {
  const result = isoDateSchema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidArgumentError('Expected an ISO 8601 instant such as 2027-01-15T18:00:00-08:00.');
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}
