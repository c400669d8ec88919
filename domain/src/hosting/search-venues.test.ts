import { expect, it } from 'vitest';

import { buildVenue } from '../testing/builders';
import { searchVenues } from './search-venues';

const venues = ['Coupa Café', 'Art Library', 'Library Lawn'].map((name) => buildVenue({ name }));

it.each([
  ['', ['Art Library', 'Coupa Café', 'Library Lawn']],
  ['cafe', ['Coupa Café']],
  ['lib', ['Library Lawn', 'Art Library']],
  ['library art', ['Art Library']],
  ['gym', []],
])('matches %j to %j', (query, expectedNames) => {
  expect(searchVenues(venues, query).map((venue) => venue.name)).toEqual(expectedNames);
});
