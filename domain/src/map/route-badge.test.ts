import { describe, expect, it } from 'vitest';

import { buildRoute } from '../testing/map-builders';
import { getBadgeTextColor, getRouteBadge } from './route-badge';

describe('getRouteBadge', () => {
  it.each([
    ['X', 'X'],
    ['SLAC', 'SLAC'],
    ['1050A', '1050A'],
    ['Local Weekday', 'LOC'],
    ['Yellow-S', 'YEL'],
    ['MC-HOL', 'MCH'],
  ])('writes %s as %s', (shortName, expectedText) => {
    expect(getRouteBadge(buildRoute({ shortName }), 'marguerite').text).toBe(expectedText);
  });

  it('names only the operator of an unknown route', () => {
    expect(getRouteBadge(undefined, 'bart')).toMatchObject({ text: '?', name: 'BART' });
  });
});

describe('getBadgeTextColor', () => {
  it.each([
    ['#FFFF33', '#000000'],
    ['#767676', '#000000'],
    ['#757575', '#FFFFFF'],
    ['#8C1515', '#FFFFFF'],
  ])('on %s returns %s', (backgroundColor, expectedColor) => {
    expect(getBadgeTextColor(backgroundColor)).toBe(expectedColor);
  });
});
