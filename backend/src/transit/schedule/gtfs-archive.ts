import path from 'node:path';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

const MAX_EXTRACTED_BYTE_COUNT = 250_000_000;
const TABLE_NAMES = [
  'agency.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'routes.txt',
  'shapes.txt',
  'stop_times.txt',
  'stops.txt',
  'trips.txt',
] as const;

type TableName = (typeof TABLE_NAMES)[number];

/** The bytes of each table, by file name. */
export type GtfsArchive = Map<string, Uint8Array>;

export interface Table<Column extends string> {
  name: TableName;
  isOptional?: boolean;
  requiredColumns: Column[];
  optionalColumns?: Column[];
}

function isTablePath(entryPath: string): boolean {
  const fileName = path.posix.basename(entryPath);
  return !entryPath.startsWith('__MACOSX/') && TABLE_NAMES.some((name) => name === fileName);
}

export function openGtfsArchive(zipBytes: Uint8Array): GtfsArchive {
  let extractedByteCount = 0;
  const entries = unzipSync(zipBytes, {
    filter({ name, originalSize }) {
      if (!isTablePath(name)) return false;
      extractedByteCount += originalSize;
      if (extractedByteCount <= MAX_EXTRACTED_BYTE_COUNT) return true;
      throw new Error(`the GTFS tables exceed ${MAX_EXTRACTED_BYTE_COUNT} bytes`);
    },
  });
  // Deepest first, so that a table at the root replaces a copy in a subdirectory.
  const sortedEntries = Object.entries(entries).sort(([a], [b]) => b.length - a.length);
  return new Map(sortedEntries.map(([name, bytes]) => [path.posix.basename(name), bytes]));
}

function getColumnIndexes<Column extends string>(
  table: Table<Column>,
  headerCells: string[],
): { column: Column; index: number }[] {
  const header = headerCells.map((cell) => cell.replaceAll('"', '').trim().toLowerCase());
  const missingColumn = table.requiredColumns.find((column) => !header.includes(column));
  if (missingColumn) throw new Error(`${table.name} has no ${missingColumn} column`);
  const columns = [...table.requiredColumns, ...(table.optionalColumns ?? [])];
  return columns.map((column) => ({ column, index: header.indexOf(column) }));
}

/** Calls `handleRow` with each row's trimmed values. An absent value is the empty string. */
export function readTable<Column extends string>(
  archive: GtfsArchive,
  table: Table<Column>,
  handleRow: (row: Record<Column, string>) => void,
): void {
  const bytes = archive.get(table.name);
  if (!bytes && table.isOptional) return;
  if (!bytes) throw new Error(`the GTFS archive has no ${table.name}`);

  let columnIndexes: { column: Column; index: number }[] | undefined;
  function handleCells(cells: string[]): void {
    if (cells.every((cell) => cell.trim() === '')) return;
    if (!columnIndexes) {
      columnIndexes = getColumnIndexes(table, cells);
      return;
    }
    const row = {} as Record<Column, string>;
    for (const { column, index } of columnIndexes) {
      row[column] = index < 0 ? '' : (cells[index] ?? '').trim();
    }
    handleRow(row);
  }

  // TextDecoder drops a BOM. The parser recognizes an opening quote only right after a comma.
  const text = new TextDecoder().decode(bytes).replace(/, +"/g, ',"');
  // Trimming drops the CR of a CRLF, so line endings may be mixed.
  Papa.parse<string[]>(text, {
    delimiter: ',',
    newline: '\n',
    step: ({ data }) => handleCells(data),
  });
}
