import { AppError } from '@quadhop/domain/errors/app-error';
import { getPassEventsContract } from '@quadhop/domain/passes/contracts';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { createGuestServices } from '../../testing/pass-backend';
import { renderApp } from '../../testing/render-app';

const PAST_START = new Date('2026-12-05T20:00:00-08:00');
const EVENTS = [
  buildEvent(),
  buildEvent({ id: 'past', title: 'Winter Formal', startAt: PAST_START }),
  buildEvent({ id: 'hosted', title: 'Lightning Talks', hostId: 'member' }),
  buildEvent({ id: 'co-hosted', title: 'Robot Sumo', coHostIds: ['member'] }),
  buildEvent({ id: 'hosted-past', title: 'Fall Picnic', hostId: 'member', startAt: PAST_START }),
];
const PASSES = [buildPass(), buildPass({ eventId: 'past', status: 'used' })];

async function renderMe(services = createGuestServices(EVENTS, PASSES)) {
  await renderApp(services, { tab: 'Me' });
  return services;
}

it('opens an upcoming pass', async () => {
  await renderMe();
  await pressButton(/^Pass for Jazz Under the Oaks/);
  expect(screen.getByText('Your pass')).toBeOnTheScreen();
});

it('lists hosted and co-hosted events', async () => {
  await renderMe();
  expect(screen.getByText('Lightning Talks')).toBeOnTheScreen();
  expect(screen.getByText('Robot Sumo')).toBeOnTheScreen();
});

it('opens the scanner of an event that is about to start', async () => {
  await renderMe();
  await pressButton('Scan passes for Robot Sumo');
  expect(screen.getByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
});

it.each([
  ['passes', 'Winter Formal'],
  ['events', 'Fall Picnic'],
])('keeps past %s under See all', async (listName, expectedTitle) => {
  await renderMe();
  expect(screen.queryByText(expectedTitle)).toBeNull();
  await pressButton(`See all of my ${listName}`);
  fireEvent.press(screen.getByRole('radio', { name: 'Past' }));
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('leads a member without passes to the Events tab', async () => {
  await renderMe(createGuestServices([]));
  await pressButton(/^Find events/);
  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
});

it('loads the passes on retry after a failure', async () => {
  const services = createGuestServices(EVENTS, PASSES);
  const callFunction = jest.spyOn(services.functions, 'call');
  callFunction.mockRejectedValueOnce(new AppError('unreachable', getPassEventsContract.name));
  await renderMe(services);
  await pressButton(/^Your passes didn’t load/);
  expect(screen.queryByText('Your passes didn’t load')).toBeNull();
});

it('shows the saved passes offline', async () => {
  const services = await renderMe();
  await act(async () => services.setOnline(false));
  expect(screen.getByText('Offline · last updated 6:41 PM')).toBeOnTheScreen();
  expect(screen.getByText('Jazz Under the Oaks')).toBeOnTheScreen();
});

it.each([
  [false, 0],
  [true, 1],
])('with isModerator %s shows %i Moderation links', async (isModerator, expectedCount) => {
  await renderMe(createGuestServices([], [], { user: buildUser({ isModerator }) }));
  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
});

it('erases the cache and the reminders at sign-out', async () => {
  const { storage, push } = await renderMe();
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(await storage.getAllKeys()).toEqual([]);
  expect(push.reminders).toEqual([]);
});

it('clears pushId at sign-out', async () => {
  const { database } = await renderMe();
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(await database.getDocuments({ collection: 'users' })).toMatchObject([{ pushId: null }]);
});
