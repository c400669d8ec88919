import { AppError } from '@quadhop/domain/errors/app-error';
import { POLL_INTERVAL_MS } from '@quadhop/domain/map/polling';
import {
  buildArrival,
  buildLiveTransit,
  buildNetwork,
  buildOperator,
  buildStop,
  getTimeInMinutes,
} from '@quadhop/domain/testing/map-builders';
import { HOUR_MS, MINUTE_MS } from '@quadhop/domain/time/durations';
import {
  getTransitNetworkContract,
  getTransitSnapshotContract,
} from '@quadhop/domain/transit/contracts';
import { act, screen } from '@testing-library/react-native';

import { useDeviceStore } from '../../stores/device-store';
import {
  createMapFixture,
  getMapProps,
  getMarkerIds,
  getSheet,
  pressControl,
  pressMarker,
  renderMap,
  toWireFormat,
  type MapFixture,
  type TransitServer,
} from '../../testing/map-fixture';
import { advanceTime } from '../../testing/render-app';

const STOP_MARKER_ID = 'stop:marguerite:oval';
const VEHICLE_MARKER_ID = 'vehicle:marguerite:bus-1';
const FAILED_OPERATOR = {
  operatorId: 'marguerite',
  status: 'unavailable',
  reason: 'sourceFailed',
} as const;

async function openStop(overrides: Partial<TransitServer> = {}) {
  const fixture = createMapFixture(overrides);
  await renderMap(fixture);
  await pressMarker(fixture, STOP_MARKER_ID);
  return fixture;
}

function throwUnreachable(): never {
  throw new AppError('unreachable', 'refused by the test');
}

async function countRequestsDuring({ services }: MapFixture, durationMs: number) {
  const initialCount = services.functions.getRequests(getTransitSnapshotContract).length;
  await advanceTime(durationMs);
  return services.functions.getRequests(getTransitSnapshotContract).length - initialCount;
}

describe('freshness', () => {
  const operators = [
    buildOperator({ arrivals: [buildArrival({ expectedAt: getTimeInMinutes(30) })] }),
  ];

  it('turns a departure Stale once its data is over two minutes old', async () => {
    await openStop({ operators });

    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Live')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('removes times and vehicles once their data is over ten minutes old', async () => {
    const fixture = await openStop({ operators });

    await advanceTime(10 * MINUTE_MS + 5000);

    expect(getSheet().getByText('Arrivals unavailable')).toBeOnTheScreen();
    expect(getMarkerIds(fixture)).not.toContain(VEHICLE_MARKER_ID);
  });

  it.each([3, -3])('keeps the countdown when the phone is %i hours off', async (hourCount) => {
    await openStop({ deviceClockErrorMs: hourCount * HOUR_MS });

    expect(screen.getByRole('button', { name: /in 2 minutes, Live/ })).toBeOnTheScreen();
  });

  it('still shows Stale when the phone is behind', async () => {
    const arrivals = [buildArrival({ updatedAt: getTimeInMinutes(-3) })];

    await openStop({ operators: [buildOperator({ arrivals })], deviceClockErrorMs: -HOUR_MS });

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('names the operator whose source failed', async () => {
    const operators = [FAILED_OPERATOR, buildOperator({ operatorId: 'caltrain', vehicles: [] })];

    await openStop({ operators });

    expect(getSheet().getByText('Arrivals unavailable')).toBeOnTheScreen();
    expect(screen.getByTestId('map-overlay')).toHaveTextContent(/Arrivals unavailableMarguerite$/);
  });

  it('loads the times on "Try again"', async () => {
    const { server } = await openStop({ operators: [FAILED_OPERATOR] });
    server.operators = [buildOperator()];

    await pressControl('button', 'Try again');

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('keeps the times after one failed request and removes them after two', async () => {
    const { services } = await openStop();
    services.functions.setHandler(getTransitSnapshotContract, throwUnreachable);

    await advanceTime(POLL_INTERVAL_MS);
    expect(screen.getByText('Live')).toBeOnTheScreen();
    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(screen.queryByText('Live')).toBeNull();
    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  });

  it('shows no times or vehicles offline', async () => {
    const fixture = await openStop();

    act(() => fixture.services.setOnline(false));

    expect(getSheet().getByText('Arrivals unavailable')).toBeOnTheScreen();
    expect(getMarkerIds(fixture)).not.toContain(VEHICLE_MARKER_ID);
  });

  it('shows the cached map and its update time after a cold start offline', async () => {
    const fixture = await openStop();
    screen.unmount();
    await advanceTime(HOUR_MS);
    fixture.services.setOnline(false);

    await renderMap(fixture);

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Updated 6:41 PM')).toBeOnTheScreen();
    expect(getMarkerIds(fixture)).toEqual([STOP_MARKER_ID]);
    expect(getMapProps(fixture).polylines).toHaveLength(1);
  });

  it('offers to try again when the stops do not load', async () => {
    const fixture = createMapFixture();
    fixture.services.functions.setHandler(getTransitNetworkContract, throwUnreachable);

    await renderMap(fixture);

    expect(screen.getByText('Stops didn’t load')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it('repeats every ten seconds', async () => {
    expect(await countRequestsDuring(await openStop(), MINUTE_MS)).toBe(6);
  });

  it('backs off after failures', async () => {
    const fixture = await openStop();
    fixture.services.functions.setHandler(getTransitSnapshotContract, throwUnreachable);

    // The requests are at 10, 30, 70 and 150 seconds.
    expect(await countRequestsDuring(fixture, 3 * MINUTE_MS)).toBe(4);
  });

  it('stops on another tab', async () => {
    const fixture = await openStop();

    await pressControl('tab', 'Events');

    expect(await countRequestsDuring(fixture, MINUTE_MS)).toBe(0);
  });

  it('stops in the background', async () => {
    const fixture = await openStop();

    act(() => useDeviceStore.setState({ isAppActive: false }));

    expect(await countRequestsDuring(fixture, MINUTE_MS)).toBe(0);
  });

  it('stops offline', async () => {
    const fixture = await openStop();

    act(() => fixture.services.setOnline(false));

    expect(await countRequestsDuring(fixture, MINUTE_MS)).toBe(0);
  });

  it('ignores a slow response that arrives after a newer one', async () => {
    const fixture = createMapFixture();
    await renderMap(fixture);
    const responders: ((minute: number) => void)[] = [];
    fixture.services.functions.setHandler(getTransitSnapshotContract, async () => {
      const minute = await new Promise<number>((resolve) => responders.push(resolve));
      const arrivals = [buildArrival({ expectedAt: getTimeInMinutes(minute) })];
      return toWireFormat(buildLiveTransit({ operators: [buildOperator({ arrivals })] }));
    });
    await advanceTime(POLL_INTERVAL_MS);
    await pressControl('checkbox', 'Caltrain');
    const [sendOlderResponse, sendNewerResponse] = responders;

    await act(async () => sendNewerResponse?.(20));
    await act(async () => sendOlderResponse?.(5));

    expect(screen.getByRole('button', { name: /in 20 minutes/ })).toBeOnTheScreen();
  });

  it('replaces the network when a snapshot reports a new version', async () => {
    const fixture = await openStop();
    const stops = [buildStop({ name: 'Main Quad' })];
    fixture.server.network = buildNetwork({ version: 'v2', stops });

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByRole('heading', { name: 'Main Quad' })).toBeOnTheScreen();
  });

  it('requests an unchanged network once', async () => {
    const { services } = await openStop();

    await advanceTime(MINUTE_MS);

    expect(services.functions.getRequests(getTransitNetworkContract)).toHaveLength(1);
  });
});
