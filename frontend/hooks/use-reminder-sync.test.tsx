import { AppError } from '@quadhop/domain/errors/app-error';
import { getPassEventsContract } from '@quadhop/domain/passes/contracts';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { act, screen } from '@testing-library/react-native';

import { useDeviceStore } from '../stores/device-store';
import { pressButton } from '../testing/press-button';
import { createGuestServices } from '../testing/pass-backend';
import { renderApp } from '../testing/render-app';

const MARCH_START = new Date('2027-03-01T20:00:00-08:00');

async function renderWithPass(event = buildEvent()) {
  const services = createGuestServices([event], [buildPass()]);
  await renderApp(services);
  return services;
}

it('schedules a reminder an hour before the event', async () => {
  const { push } = await renderWithPass();
  expect(push.reminders).toMatchObject([{ triggerAt: new Date('2027-01-15T19:00:00-08:00') }]);
});

it('moves the reminder with the event', async () => {
  const { push, database } = await renderWithPass();
  await act(async () => database.setDocuments('events', [buildEvent({ startAt: MARCH_START })]));
  expect(push.reminders).toMatchObject([{ triggerAt: new Date('2027-03-01T19:00:00-08:00') }]);
});

it.each(['cancelled', 'hidden'])('removes the reminder of a %s event', async (status) => {
  const { push, database } = await renderWithPass();
  await act(async () => database.setDocuments('events', [buildEvent({ status })]));
  expect(push.reminders).toEqual([]);
});

it('removes the reminder with the pass', async () => {
  const { push, database } = await renderWithPass();
  await act(async () => database.deleteDocument('passes', buildPass().id));
  expect(push.reminders).toEqual([]);
});

it('learns of a change to a later event when the app returns to the foreground', async () => {
  const { push, database } = await renderWithPass(buildEvent({ startAt: MARCH_START }));
  await act(async () => useDeviceStore.setState({ isAppActive: false }));
  await act(async () =>
    database.setDocuments('events', [buildEvent({ startAt: MARCH_START, title: 'Renamed' })]),
  );
  await act(async () => useDeviceStore.setState({ isAppActive: true }));
  expect(push.reminders).toMatchObject([{ title: 'Renamed' }]);
});

it('keeps the reminders when the events cannot be fetched at launch', async () => {
  const services = await renderWithPass(buildEvent({ startAt: MARCH_START }));
  screen.unmount();
  services.functions.setHandler(getPassEventsContract, () =>
    Promise.reject(new AppError('unreachable', '')),
  );
  await renderApp(services);
  expect(services.push.reminders).toHaveLength(1);
});

it('removes the reminders when the setting is turned off', async () => {
  const { push, database } = await renderWithPass();
  await act(async () => database.setDocuments('users', [buildUser({ isReminderEnabled: false })]));
  expect(push.reminders).toEqual([]);
});

it('asks for permission at the first RSVP, not at launch', async () => {
  const services = createGuestServices([buildEvent()]);
  services.push.permission = 'undetermined';
  await renderApp(services, { screen: 'EventDetail', params: { eventId: 'event-1' } });
  expect(services.push.permission).toBe('undetermined');
  await pressButton('RSVP');
  expect(services.push.reminders).toHaveLength(1);
});

it('stores the device token as pushId', async () => {
  const { database } = await renderWithPass();
  expect(await database.getDocuments({ collection: 'users' })).toMatchObject([
    { pushId: 'test-push-token' },
  ]);
});

it('opens the pass from a notification that launches the app', async () => {
  const services = createGuestServices([buildEvent()], [buildPass()]);
  services.push.openNotification('event-1');
  await renderApp(services);
  expect(screen.getByText('Your pass')).toBeOnTheScreen();
});

it('adds one listener and one call at launch for 80 passes', async () => {
  const events = Array.from({ length: 80 }, (_, index) =>
    buildEvent({ id: `e${index}`, startAt: MARCH_START }),
  );
  const services = createGuestServices(
    events,
    events.map(({ id }) => buildPass({ eventId: id })),
  );
  await renderApp(services);
  const collections = [...services.database.listeners].map(({ collection }) => collection);
  expect(collections.filter((name) => name === 'passes')).toHaveLength(1);
  expect(collections.length + services.functions.calls.length).toBeLessThanOrEqual(6);
  expect(services.functions.calls).toHaveLength(1);
});
