import { AppError } from '@quadhop/domain/errors/app-error';
import { buildTripDetail } from '@quadhop/domain/testing/map-builders';
import { getTripStopTimesContract } from '@quadhop/domain/transit/contracts';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createMapFixture,
  getMapProps,
  getSheet,
  openStop,
  pressControl,
  pressMarker,
  renderMap,
  toWireFormat,
} from '../../testing/map-fixture';
import { advanceTime } from '../../testing/render-app';

const DEPARTURE_NAME = /^Marguerite P to Palo Alto Transit Center/;
const LAST_STOP_NAME = 'Palo Alto Transit Center, 6:50 PM, in 9 minutes, Live';

describe('a departure, vehicle or route', () => {
  it("highlights a departure's line", async () => {
    const fixture = await openStop();

    await pressControl('button', DEPARTURE_NAME);

    expect(getMapProps(fixture).polylines).toMatchObject([{ emphasis: 'highlighted' }]);
  });

  describe('on a branch of its route', () => {
    const BRANCH_PATH = 'opmcFnithV?o}@';
    const BRANCH_POINTS = [
      { lat: 37.43, lng: -122.17 },
      { lat: 37.43, lng: -122.16 },
    ];

    async function openBranchDeparture() {
      const fixture = await openStop();
      const trip = buildTripDetail({ encodedPath: BRANCH_PATH });
      fixture.services.functions.setHandler(getTripStopTimesContract, () =>
        toWireFormat({ serverTime: new Date(), trip }),
      );
      await pressControl('button', DEPARTURE_NAME);
      return fixture;
    }

    it('highlights the branch and dims the rest of the route', async () => {
      const fixture = await openBranchDeparture();

      expect(getMapProps(fixture).polylines).toMatchObject([
        { id: 'marguerite:p:0', emphasis: 'dimmed' },
        { points: BRANCH_POINTS, emphasis: 'highlighted' },
      ]);
    });

    it('highlights the whole route once the route is opened', async () => {
      const fixture = await openBranchDeparture();

      await pressControl('button', 'Palm Drive, Marguerite P');

      expect(getMapProps(fixture).polylines).toMatchObject([
        { id: 'marguerite:p:0', emphasis: 'highlighted' },
      ]);
    });
  });

  it("lists a departure's upcoming stops", async () => {
    await openStop();

    await pressControl('button', DEPARTURE_NAME);

    expect(screen.getByRole('button', { name: LAST_STOP_NAME })).toBeOnTheScreen();
  });

  it('goes back from a departure to its stop', async () => {
    await openStop();
    await pressControl('button', DEPARTURE_NAME);

    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'The Oval' })).toBeOnTheScreen();
  });

  it("lists a vehicle's upcoming stops", async () => {
    const fixture = createMapFixture();
    await renderMap(fixture);

    await pressMarker(fixture, 'vehicle:marguerite:bus-1');

    expect(screen.getByRole('button', { name: LAST_STOP_NAME })).toBeOnTheScreen();
  });

  it("reaches a route's stop times and vehicles from the sheet alone", async () => {
    await renderMap(createMapFixture());
    fireEvent(screen.getByLabelText('Search stops, routes and venues'), 'focus');
    await pressControl('button', 'All routes');

    await pressControl('button', 'Palm Drive, Marguerite P');

    expect(screen.getByRole('button', { name: LAST_STOP_NAME })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /bus .* Nearest stop: The Oval/ })).toBeOnTheScreen();
  });

  it("lists a route's stops without times when nothing runs", async () => {
    await openStop({ arrivals: [] });

    await pressControl('button', 'Palm Drive, Marguerite P');

    expect(screen.getByLabelText('Palo Alto Transit Center')).toBeOnTheScreen();
  });

  it.each([
    ['arrivalsUnavailable', 'Arrivals unavailable'],
    ['tripNotFound', 'This trip has ended.'],
  ] as const)('removes the times when the server answers %s', async (code, expectedText) => {
    const { services } = await openStop();
    await pressControl('button', DEPARTURE_NAME);
    services.functions.setHandler(getTripStopTimesContract, () => {
      throw new AppError(code, 'refused by the test');
    });

    await advanceTime(10_000);

    expect(getSheet().getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: LAST_STOP_NAME })).toBeNull();
  });
});
