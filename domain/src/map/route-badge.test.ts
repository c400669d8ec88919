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
    ['Green-N', 'GRE'],
    ['Grey-N', 'GREY'],
    ['MC-HOL', 'MCH'],
  ])('writes %s as %s', (shortName, expectedText) => {
    expect(getRouteBadge(buildRoute({ shortName }), 'marguerite').text).toBe(expectedText);
  });

  it.each([
    ['#FF0000', '#E50000', '#FFFFFF'],
    ['#FFFF33', '#FFFF33', '#000000'],
    ['#8C1515', '#8C1515', '#FFFFFF'],
  ])('draws a %s route on %s with %s text', (routeColor, expectedColor, expectedTextColor) => {
    const { color } = getRouteBadge(buildRoute({ color: routeColor }), 'bart');

    expect([color, getBadgeTextColor(color)]).toEqual([expectedColor, expectedTextColor]);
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
