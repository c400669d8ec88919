import { describe, expect, it } from 'vitest';

import { buildVenue } from '../testing/builders';
import { buildNetwork, buildStop } from '../testing/map-builders';
import { createSearchIndex, MAX_SEARCH_RESULT_COUNT, searchMap } from './search';

const index = createSearchIndex(buildNetwork(), [
  buildVenue({ id: 'coupa', name: 'Coupa Café (Y2E2)', category: 'cafe' }),
  buildVenue({ id: 'oval-lawn', name: 'Oval Lawn', category: 'outdoors' }),
  buildVenue({ id: 'green', name: 'Cecil H. Green', category: 'library' }),
]);

describe('searchMap', () => {
  it.each([
    ['coupa CAFE', { venue: { id: 'coupa' } }],
    ['(y2e2', { venue: { id: 'coupa' } }],
    ['library', { venue: { id: 'green' } }],
    ['center palo', { stop: { id: 'marguerite:terminal' } }],
    ['bart', { stop: { id: 'bart:millbrae' } }],
    ['palm', { route: { id: 'marguerite:p' } }],
  ])('finds "%s"', (searchText, expectedItem) => {
    expect(searchMap(index, searchText)).toMatchObject([expectedItem]);
  });

  it('ranks an exact name first', () => {
    expect(searchMap(index, 'p')).toMatchObject([{ kind: 'route' }, { kind: 'stop' }]);
  });

  it('ranks a name that starts with the text above one that contains it', () => {
    expect(searchMap(index, 'oval')).toMatchObject([{ kind: 'venue' }, { kind: 'stop' }]);
  });

  it.each(['', '  ', 'val', '.*'])('finds nothing for "%s"', (searchText) => {
    expect(searchMap(index, searchText)).toEqual([]);
  });

  it('limits the result count', () => {
    const stops = Array.from({ length: 100 }, () => buildStop());

    const results = searchMap(createSearchIndex(buildNetwork({ stops }), []), 'oval');

    expect(results).toHaveLength(MAX_SEARCH_RESULT_COUNT);
  });
});
