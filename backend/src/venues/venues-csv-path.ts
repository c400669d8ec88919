import path from 'node:path';

/** The project's venue list. Commands and tools read it; it is not part of the functions bundle. */
export const VENUES_CSV_PATH = path.resolve(__dirname, '../../data/venues.csv');
