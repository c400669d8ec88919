import { CAMPUS } from '@quadhop/domain/campus';
import { MAX_MARKER_COUNT } from '@quadhop/domain/map/marker-selection';
import { getStreetRegion } from '@quadhop/domain/map/region';
import { buildEvent, buildVenue } from '@quadhop/domain/testing/builders';
import { BART_STATION, buildNetwork, buildStop } from '@quadhop/domain/testing/map-builders';
import { getTransitSnapshotContract } from '@quadhop/domain/transit/contracts';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createMapFixture,
  getMapProps,
  getMarkerIds,
  pressControl,
  renderMap,
} from '../../testing/map-fixture';

const MARKER_IDS_BY_TOGGLE = {
  Events: ['event:event-1'],
  Marguerite: ['stop:marguerite:oval', 'vehicle:marguerite:bus-1'],
  Venues: ['venue:green-library'],
};

async function renderCampus() {
  const documents = { venues: [buildVenue()], events: [buildEvent()] };
  const fixture = createMapFixture({}, { documents });
  await renderMap(fixture);
  return fixture;
}

describe('toggles', () => {
  it.each(Object.entries(MARKER_IDS_BY_TOGGLE))(
    'turning off %s removes only its markers',
    async (name, expectedIds) => {
      const fixture = await renderCampus();
      const initialIds = getMarkerIds(fixture);

      await pressControl('checkbox', name);

      expect(initialIds.filter((id) => !getMarkerIds(fixture).includes(id))).toEqual(expectedIds);
    },
  );

  it('turning off an operator removes its lines and stops requesting its vehicles', async () => {
    const fixture = await renderCampus();

    await pressControl('checkbox', 'Marguerite');

    expect(getMapProps(fixture).polylines).toEqual([]);
    const requests = fixture.services.functions.getRequests(getTransitSnapshotContract);
    expect(requests.at(-1)).toEqual({ operatorIds: ['caltrain'], stopIds: [] });
  });

  it('are remembered after a restart', async () => {
    const fixture = await renderCampus();
    await pressControl('checkbox', 'Venues');

    screen.unmount();
    await renderMap(fixture);

    expect(screen.getByRole('checkbox', { name: 'Venues' })).not.toBeChecked();
  });

  it('offer the nearest station of an operator with nothing in view', async () => {
    const fixture = await renderCampus();
    await pressControl('checkbox', 'BART');

    await pressControl('button', 'Go to Millbrae');

    expect(getMapProps(fixture).camera).toMatchObject({ lat: BART_STATION.lat });
  });

  it('offer nothing for an operator with a stop in view', async () => {
    await renderCampus();
    await pressControl('checkbox', 'Marguerite');

    await pressControl('checkbox', 'Marguerite');

    expect(screen.queryByRole('button', { name: /^Go to/ })).toBeNull();
  });
});

describe('the map', () => {
  it('mounts at most 150 markers', async () => {
    const stops = Array.from({ length: 3600 }, (_, index) =>
      buildStop({
        id: `marguerite:${index}`,
        lat: CAMPUS.center.lat + (Math.floor(index / 60) - 30) * 0.0004,
        lng: CAMPUS.center.lng + ((index % 60) - 30) * 0.0004,
      }),
    );
    const fixture = createMapFixture({ network: buildNetwork({ stops }) });

    await renderMap(fixture);

    expect(getMarkerIds(fixture)).toHaveLength(MAX_MARKER_COUNT);
  });

  it('follows the reduced motion setting', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);

    const fixture = await renderCampus();

    expect(getMapProps(fixture).isReducedMotion).toBe(true);
  });

  it('centres on the member once they grant permission', async () => {
    const fixture = createMapFixture({}, { locationPermission: 'undetermined' });
    await renderMap(fixture);

    await pressControl('button', 'Show my location');

    expect(getMapProps(fixture).camera).toEqual(getStreetRegion(CAMPUS.center));
  });

  it('opens Settings to locate a member who blocked permission', async () => {
    const fixture = createMapFixture({}, { locationPermission: 'blocked' });
    await renderMap(fixture);

    await pressControl('button', 'Show my location');

    expect(fixture.services.system.openSettings).toHaveBeenCalled();
  });
});
