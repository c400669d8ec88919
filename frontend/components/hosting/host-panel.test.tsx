import { cancelEventContract, deleteEventContract } from '@quadhop/domain/hosting/contracts';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

async function openManageMenu(uid: string): Promise<TestServices> {
  const events = [buildEvent({ coHostIds: ['cohost'], rsvpCount: 14 })];
  const services = createTestServices({ user: buildUser({ id: uid }), documents: { events } });
  await renderApp(services, { screen: 'EventDetail', params: { eventId: 'event-1' } });
  await pressButton('Manage event');
  return services;
}

it.each([
  ['Cancel event', cancelEventContract],
  ['Delete event', deleteEventContract],
])('names the consequence of %s before sending it', async (label, contract) => {
  const services = await openManageMenu('host');
  await pressButton(label);
  expect(screen.getByText(/14 guests will lose their pass/)).toBeOnTheScreen();
  await pressButton(label);
  expect(services.functions.getRequests(contract)).toEqual([{ eventId: 'event-1' }]);
});

it('sends nothing when the host keeps the event', async () => {
  const services = await openManageMenu('host');
  await pressButton('Cancel event');
  await pressButton('Keep event');
  expect(services.functions.getRequests(cancelEventContract)).toEqual([]);
});

it('offers a co-host neither cancel nor delete', async () => {
  await openManageMenu('cohost');
  expect(screen.getByRole('button', { name: 'Stop co-hosting' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Cancel|Delete) event/ })).toBeNull();
});
