import { readFileSync } from 'node:fs';

import { getRealDataPath } from '../../testing/real-data';

/** The captured schedule of each operator. */
export const CAPTURE_DIRECTORIES = {
  marguerite: 'marguerite-2016',
  caltrain: 'caltrain-2026-02',
  bart: 'bart-2026-10',
  samtrans: 'samtrans-2018',
} as const;

export function readCapture(directory: string, fileName = 'gtfs.zip'): Buffer {
  return readFileSync(getRealDataPath(`transit/${directory}/${fileName}`));
}
