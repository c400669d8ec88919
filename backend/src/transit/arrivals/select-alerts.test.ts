import { describe, expect, it } from 'vitest';

import { buildView, getSnapshot, getWireTime } from '../testing/operator-views';
import type { FeedEntity } from '../testing/wire-formats';

const TRIPS = [
  { id: 't1', stops: 'A 08:10, S1 08:20, B 08:30' },
  { id: 't2', stops: 'B 08:10, C 08:20', routeId: 'r2' },
];

const buildText = (text: string, language = 'en') => ({ translation: [{ text, language }] });

function listAlerts(overrides: FeedEntity['alert']) {
  const alerts = [{ headerText: buildText('Detour'), ...overrides }];
  return getSnapshot(buildView({ trips: TRIPS, alerts }), 'A', 'S', 'B').alerts;
}

describe('an alert', () => {
  it.each([
    ['the agency', { agencyId: 'CT' }, ['A', 'S', 'B']],
    ['a route', { routeId: 'r2' }, ['B']],
    ['a platform', { stopId: 'S2' }, ['S']],
    ['a trip', { trip: { tripId: 't1' } }, ['A', 'S']],
    ['a route at a stop', { routeId: 'r1', stopId: 'A' }, ['A']],
  ])('about %s names the stops that it affects', (_description, selector, expectedStopIds) => {
    const [alert] = listAlerts({ informedEntity: [selector] });

    expect(alert.stopIds).toEqual(expectedStopIds.map((id) => `caltrain:${id}`));
  });

  it('about another stop is left out', () => {
    expect(listAlerts({ informedEntity: [{ stopId: 'G' }] })).toEqual([]);
  });

  it.each([
    [{ end: getWireTime('07:00') }, 0],
    [{ start: getWireTime('09:00') }, 0],
    [{ start: getWireTime('07:00') }, 1],
  ])('with the period %j is listed %i times', (period, expectedCount) => {
    expect(listAlerts({ activePeriod: [period] })).toHaveLength(expectedCount);
  });

  it('without a header uses its description as the title', () => {
    const alerts = listAlerts({ headerText: null, descriptionText: buildText('Slow trains') });

    expect(alerts).toMatchObject([{ title: 'Slow trains', description: '' }]);
  });

  it('is given in English', () => {
    const translation = [
      { text: 'Desvío', language: 'es' },
      { text: 'Detour', language: 'en-US' },
    ];

    expect(listAlerts({ headerText: { translation } })).toMatchObject([{ title: 'Detour' }]);
  });

  it('loses a URL that is not http or https', () => {
    expect(listAlerts({ url: buildText('javascript:alert(1)') })).toMatchObject([{ url: null }]);
  });

  it('is cut to 600 characters', () => {
    expect(
      listAlerts({ descriptionText: buildText('x'.repeat(5000)) })[0].description,
    ).toHaveLength(600);
  });
});
