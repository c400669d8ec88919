import { MAX_SAVED_STOP_COUNT } from '@quadhop/domain/map/sheet-stops';
import {
  buildArrival,
  buildNetwork,
  buildStop,
  getPointNorth,
  getTimeInMinutes,
  OVAL_STOP,
} from '@quadhop/domain/testing/map-builders';
import { MINUTE_MS } from '@quadhop/domain/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { STORAGE_FORMAT_VERSION } from '../../stores/member-storage';
import {
  createMapFixture,
  openStop,
  pressControl,
  pressMarker,
  renderMap,
} from '../../testing/map-fixture';
import { advanceTime } from '../../testing/render-app';

function enterSearchText(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Search stops, routes and venues'), searchText);
}

describe('at rest', () => {
  it('shows the wait at a nearby stop without a tap', async () => {
    await renderMap(createMapFixture());

    expect(screen.getByRole('button', { name: /in 2 minutes, Live/ })).toBeOnTheScreen();
  });

  it('counts down', async () => {
    await renderMap(createMapFixture());

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: /in 1 minute, Live/ })).toBeOnTheScreen();
  });

  it("lists the stops around the map's centre without location permission", async () => {
    await renderMap(createMapFixture({}, { locationPermission: 'blocked' }));

    expect(screen.getByRole('heading', { name: 'Stops in this area' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'The Oval, Marguerite' })).toBeOnTheScreen();
  });

  it('lists a saved stop after a restart', async () => {
    const fixture = await openStop();
    await pressControl('button', 'Save stop');

    screen.unmount();
    await renderMap(fixture);

    expect(screen.getByRole('heading', { name: 'Saved stops' })).toBeOnTheScreen();
  });

  it('refuses to save more stops than a request can hold', async () => {
    const savedStops = Array.from({ length: MAX_SAVED_STOP_COUNT }, (_, index) =>
      buildStop({ id: `marguerite:${index}`, ...getPointNorth(9000) }),
    );
    const fixture = createMapFixture({
      network: buildNetwork({ stops: [OVAL_STOP, ...savedStops] }),
    });
    await fixture.services.storage.setItem(
      `quadhop.v${STORAGE_FORMAT_VERSION}.member.map.savedStopIds`,
      JSON.stringify(savedStops.map((stop) => stop.id)),
    );
    await renderMap(fixture);
    await pressMarker(fixture, 'stop:marguerite:oval');

    await pressControl('button', 'Save stop');

    expect(screen.getByText('You can save up to 12 stops. Remove one first.')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('opens a stop of an operator that is turned off', async () => {
    await renderMap(createMapFixture());
    enterSearchText('millb');

    await pressControl('button', 'Millbrae, BART');

    expect(screen.getByRole('heading', { name: 'Millbrae' })).toBeOnTheScreen();
  });

  it('keeps its results after a result is closed', async () => {
    await renderMap(createMapFixture());
    enterSearchText('millb');
    await pressControl('button', 'Millbrae, BART');

    await pressControl('button', 'Close');

    expect(screen.getByRole('button', { name: 'Millbrae, BART' })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderMap(createMapFixture());

    enterSearchText('zeppelin');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('a stop', () => {
  it('groups the departures of one route and headsign', async () => {
    const arrivals = [2, 14, 26].map((minute) =>
      buildArrival({ tripId: `trip-${minute}`, expectedAt: getTimeInMinutes(minute) }),
    );

    await openStop({ arrivals });

    expect(screen.getByText('Then 14, 26 min')).toBeOnTheScreen();
  });

  it.each([
    ['scheduled', 'Scheduled'],
    ['cancelled', 'Cancelled'],
  ] as const)('marks a %s departure', async (status, expectedLabel) => {
    await openStop({ arrivals: [buildArrival({ status })] });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the age of its data', async () => {
    await openStop();

    await advanceTime(8000);

    expect(screen.getByText('Updated 8 s ago')).toBeOnTheScreen();
  });

  it('shows the next service when nothing runs in 90 minutes', async () => {
    const expectedAt = new Date('2027-01-16T06:05:00-08:00');

    await openStop({ arrivals: [], nextServices: [buildArrival({ expectedAt })] });

    expect(screen.getByText('Next: Tomorrow, 6:05 AM')).toBeOnTheScreen();
  });

  it('expands a service alert', async () => {
    const alert = { id: 'a', title: 'Detour', description: 'Board on Palm Drive.', url: null };
    await openStop({ alerts: [{ ...alert, stopIds: [OVAL_STOP.id] }] });

    await pressControl('button', 'Service alert: Detour');

    expect(screen.getByText('Board on Palm Drive.')).toBeOnTheScreen();
  });

  it("links the operator's attribution", async () => {
    const { services } = await openStop();

    await pressControl('link', /^Data provided by Stanford/);

    expect(services.system.openUrl).toHaveBeenCalledWith(expect.stringContaining('marguerite'));
  });

  it("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStop();

    act(() => void addListener.mock.lastCall?.[1]());

    expect(screen.getByLabelText('Search stops, routes and venues')).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  it('hides the controls that the expanded sheet covers', async () => {
    await renderMap(createMapFixture());

    fireEvent(screen.getByLabelText('Search stops, routes and venues'), 'focus');

    expect(screen.queryByRole('checkbox', { name: 'Caltrain' })).toBeNull();
  });

  it('closes a panel on the escape gesture', async () => {
    await openStop();

    fireEvent(screen.getByTestId('map-sheet'), 'accessibilityEscape');

    expect(screen.getByLabelText('Search stops, routes and venues')).toBeOnTheScreen();
  });
});
