import { normalizeSearchText } from '../events/event-filters';
import type { TransitNetwork, TransitRoute, TransitStop } from '../transit/network';
import { OPERATORS } from '../transit/operators';
import { VENUE_CATEGORY_LABELS } from '../venues/category-labels';
import type { Venue } from '../venues/venue';

export const MAX_SEARCH_RESULT_COUNT = 30;

export type SearchItem =
  | { kind: 'route'; route: TransitRoute }
  | { kind: 'venue'; venue: Venue }
  | { kind: 'stop'; stop: TransitStop };

export interface SearchEntry {
  item: SearchItem;
  name: string;
  /** The words of the name, the operator and the category, each preceded by a space. */
  words: string;
}

function normalizeName(text: string): string {
  return normalizeSearchText(text)
    .replace(/'/g, '')
    .replace(/[\s&/().,@-]+/g, ' ')
    .trim();
}

function createEntry(item: SearchItem, name: string, keywords: string): SearchEntry {
  return { item, name: normalizeName(name), words: ` ${normalizeName(`${name} ${keywords}`)}` };
}

/** Equal matches keep this order: routes, venues, stops. */
export function createSearchIndex(network: TransitNetwork, venues: Venue[]): SearchEntry[] {
  return [
    ...network.routes.map((route) =>
      createEntry(
        { kind: 'route', route },
        route.shortName,
        `${route.longName} ${OPERATORS[route.operatorId].name} line route`,
      ),
    ),
    ...venues.map((venue) =>
      createEntry({ kind: 'venue', venue }, venue.name, VENUE_CATEGORY_LABELS[venue.category]),
    ),
    ...network.stops.map((stop) =>
      createEntry({ kind: 'stop', stop }, stop.name, OPERATORS[stop.operatorId].name),
    ),
  ];
}

function getRank({ name }: SearchEntry, query: string): number {
  if (name === query) return 0;
  if (name.startsWith(query)) return 1;
  return name.includes(query) ? 2 : 3;
}

/** Returns the items in which every word of `searchText` starts a word, best match first. */
export function searchMap(index: SearchEntry[], searchText: string): SearchItem[] {
  const query = normalizeName(searchText);
  if (query === '') return [];
  const wordPrefixes = query.split(' ').map((term) => ` ${term}`);
  return index
    .filter((entry) => wordPrefixes.every((prefix) => entry.words.includes(prefix)))
    .sort((first, second) => getRank(first, query) - getRank(second, query))
    .slice(0, MAX_SEARCH_RESULT_COUNT)
    .map((entry) => entry.item);
}
