import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { getRealDataPath } from '../testing/real-data';
import { findFailedCases, parseCaseFile } from './answer-cases';

it('answers every development case correctly', async () => {
  const caseFile = parseCaseFile(await readFile(getRealDataPath('assistant/development.json')));
  expect(findFailedCases(caseFile).map(({ message }) => message)).toEqual([]);
});
