import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CollectionQuery } from '../services/database';

interface CompositeIndex {
  collectionGroup: string;
  fields: { fieldPath: string; order?: string }[];
}

const INDEX_FILE = path.join(__dirname, '../../backend/firestore.indexes.json');
const INDEXES: CompositeIndex[] = JSON.parse(readFileSync(INDEX_FILE, 'utf8')).indexes;
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Describes an index by its unordered equality fields and its one sort field. */
function formatIndex(
  collection: string,
  equalityFields: string[],
  sortField: string,
  isDescending: boolean,
): string {
  return `${collection} (${[...equalityFields].sort().join(', ')}, ${sortField} ${isDescending ? 'desc' : 'asc'})`;
}

const INDEX_DESCRIPTIONS = INDEXES.map(({ collectionGroup, fields }) => {
  const names = fields.map(({ fieldPath }) => fieldPath);
  return formatIndex(
    collectionGroup,
    names.slice(0, -1),
    names.at(-1) ?? '',
    fields.at(-1)?.order === 'DESCENDING',
  );
});

/** Production refuses a query that lacks its composite index. The emulator does not. */
export function assertQueryIsIndexed({
  collection,
  where = [],
  orderBy = [],
}: CollectionQuery<unknown>): void {
  const equalityFields = where
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([field]) => field);
  const rangeField = where.find(([, operator]) => !EQUALITY_OPERATORS.includes(operator))?.[0];
  const [sortField, direction] = orderBy[0] ?? [rangeField, 'asc'];
  if (!sortField || equalityFields.length === 0) return;

  const description = formatIndex(collection, equalityFields, sortField, direction === 'desc');
  if (!INDEX_DESCRIPTIONS.includes(description))
    throw new Error(`firestore.indexes.json has no index for ${description}`);
}
