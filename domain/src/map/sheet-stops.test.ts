import { describe, expect, it } from 'vitest';

import { BART_STATION, buildNetwork, OVAL_STOP, TERMINAL_STOP } from '../testing/map-builders';
import { indexNetwork } from './network-index';
import { CAMPUS_REGION } from './region';
import { findSelectionStop, getNearbyStops, getSearchOrigin } from './sheet-stops';

const network = indexNetwork(buildNetwork());

describe('getSearchOrigin', () => {
  it("is the member's location while the map shows it", () => {
    expect(getSearchOrigin(OVAL_STOP, CAMPUS_REGION)).toBe(OVAL_STOP);
  });

  it.each([BART_STATION, null])("is otherwise the map's centre", (location) => {
    expect(getSearchOrigin(location, CAMPUS_REGION)).toBe(CAMPUS_REGION);
  });
});

describe('getNearbyStops', () => {
  it('omits distant stops', () => {
    expect(getNearbyStops(network.stops, [], CAMPUS_REGION)).toEqual([OVAL_STOP]);
  });

  it('omits saved stops, which the sheet already lists', () => {
    expect(getNearbyStops(network.stops, [OVAL_STOP], CAMPUS_REGION)).toEqual([]);
  });
});

describe('findSelectionStop', () => {
  it("never takes a route's final stop", () => {
    const selection = { kind: 'route', routeId: 'marguerite:p', variantIndex: 0 } as const;

    expect(findSelectionStop(selection, network, TERMINAL_STOP)).toBe(OVAL_STOP);
  });
});
