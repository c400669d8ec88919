import { AppError } from '@quadhop/domain/errors/app-error';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import {
  buildRide,
  getPointNorth,
  getTimeInMinutes,
  OVAL_STOP,
  TERMINAL_STOP,
} from '@quadhop/domain/testing/map-builders';
import { findDirectRidesContract } from '@quadhop/domain/transit/contracts';
import type { DirectRide } from '@quadhop/domain/transit/trip';
import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../services/services';
import {
  createMapFixture,
  getMapProps,
  pressControl,
  toWireFormat,
} from '../../testing/map-fixture';
import { advanceTime, renderApp } from '../../testing/render-app';

const event = buildEvent(getPointNorth(1900));

async function openEvent(rides: DirectRide[], locationPermission: PermissionStatus = 'granted') {
  const fixture = createMapFixture({}, { documents: { events: [event] }, locationPermission });
  fixture.services.functions.setHandler(findDirectRidesContract, () =>
    toWireFormat({ serverTime: TEST_NOW, rides }),
  );
  await renderApp(fixture.services, { screen: 'EventDetail', params: { eventId: event.id } });
  await advanceTime(0);
  return fixture;
}

describe('GetThereCard', () => {
  it.each([
    ['live', 'Live'],
    ['scheduled', 'Scheduled'],
  ] as const)('shows when to leave for a %s ride', async (status, expectedLabel) => {
    await openEvent([buildRide({ status })]);

    const name = `Leave by 7:44 PM, Marguerite P, From The Oval · arrive 7:55 PM, ${expectedLabel}`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('sends stop ids and no location', async () => {
    const { services } = await openEvent([]);

    expect(services.functions.getRequests(findDirectRidesContract)).toEqual([
      {
        originStopIds: [OVAL_STOP.id],
        destinationStopIds: [TERMINAL_STOP.id],
        arriveBy: event.startAt.toISOString(),
      },
    ]);
  });

  it('shows only the walk when the ride saves too little', async () => {
    await openEvent([buildRide({ departsAt: getTimeInMinutes(45) })]);

    expect(screen.getByRole('button', { name: '31 min walk' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Leave by/)).toBeNull();
  });

  it('shows only the walk once the source fails', async () => {
    const { services } = await openEvent([buildRide()]);
    services.functions.setHandler(findDirectRidesContract, () => {
      throw new AppError('unreachable', 'refused by the test');
    });

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: '31 min walk' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Leave by/)).toBeNull();
  });

  it('opens the ride on the map', async () => {
    const fixture = await openEvent([buildRide()]);

    await pressControl('button', /^Leave by/);

    expect(getMapProps(fixture).polylines).toMatchObject([{ emphasis: 'highlighted' }]);
  });

  it('asks for location when it has none', async () => {
    await openEvent([buildRide()], 'undetermined');

    await pressControl('button', /^Enable location, See the walk/);
    await advanceTime(0);

    expect(screen.getByText('Leave by 7:44 PM')).toBeOnTheScreen();
  });
});
