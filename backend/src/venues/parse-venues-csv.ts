import { venueSchema, type Venue } from '@quadhop/domain/venues/venue';
import Papa from 'papaparse';

import { InvalidValueError } from './invalid-value-error';
import { parseVenueRow, type VenueRow } from './parse-venue-row';

const MAX_FILE_BYTE_COUNT = 1_000_000;
const DELIMITERS = [',', '\t', ';', '|'];
const COLUMNS = venueSchema.keyof().options;

export interface RejectedRow {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: number;
  reason: string;
}

export interface ParsedVenues {
  venues: Venue[];
  rejected: RejectedRow[];
}

interface Table {
  rows: string[][];
  headerIndex: number;
  header: string[];
}

function decodeText(fileBytes: Uint8Array): string {
  if (fileBytes.byteLength > MAX_FILE_BYTE_COUNT) {
    throw new Error(`the file has ${fileBytes.byteLength} bytes, over ${MAX_FILE_BYTE_COUNT}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(fileBytes);
  } catch (error) {
    throw new Error('the file is not UTF-8 text; save it as "CSV UTF-8"', { cause: error });
  }
}

/** "Hours Source" and "hours_source" both name `hoursSource`. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Finds the header row. It selects the delimiter too, because hours hold commas and semicolons. */
function readTable(text: string): Table {
  for (const delimiter of DELIMITERS) {
    const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
      delimiter,
    });
    const normalizedRows = rows.map((cells) => cells.map(normalizeColumnName));
    const headerIndex = normalizedRows.findIndex(
      (names) => names.includes('id') && names.includes('name'),
    );
    const header = normalizedRows[headerIndex];
    if (!header) continue;
    const [quoteError] = errors;
    if (quoteError) throw new Error(`row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}`);
    return { rows, headerIndex, header };
  }
  throw new Error(`the file has no header row with the columns ${COLUMNS.join(', ')}`);
}

function assertColumns(header: string[]): void {
  for (const column of COLUMNS) {
    const matchCount = header.filter((name) => name === normalizeColumnName(column)).length;
    if (matchCount !== 1) {
      throw new Error(`the header row must have the column ${column} once, but has ${matchCount}`);
    }
  }
}

function getVenueRow(header: string[], cells: string[]): VenueRow {
  const unnamedCell = cells.find((cell, index) => cell !== '' && !header[index]);
  if (unnamedCell !== undefined) {
    throw new InvalidValueError(
      `"${unnamedCell}" is in a column without a name; quote a value that holds the delimiter`,
    );
  }
  const entries = COLUMNS.map((column) => [
    column,
    cells[header.indexOf(normalizeColumnName(column))] ?? '',
  ]);
  return Object.fromEntries(entries) as VenueRow;
}

/** Parses the venue CSV. It throws when the file as a whole is unreadable. */
export function parseVenuesCsv(fileBytes: Uint8Array): ParsedVenues {
  const { rows, headerIndex, header } = readTable(decodeText(fileBytes));
  assertColumns(header);

  const venues: Venue[] = [];
  const rejected: RejectedRow[] = [];
  const rowNumberById = new Map<string, number>();
  for (const [rowIndex, rawCells] of rows.entries()) {
    const cells = rawCells.map((cell) => cell.trim());
    if (rowIndex <= headerIndex || cells.every((cell) => cell === '')) continue;
    const rowNumber = rowIndex + 1;
    try {
      const venue = parseVenueRow(getVenueRow(header, cells));
      const earlierRowNumber = rowNumberById.get(venue.id);
      if (earlierRowNumber !== undefined) {
        throw new InvalidValueError(`id: "${venue.id}" is already in row ${earlierRowNumber}`);
      }
      rowNumberById.set(venue.id, rowNumber);
      venues.push(venue);
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      rejected.push({ rowNumber, reason: error.message });
    }
  }
  return { venues, rejected };
}
