import type { CampusEvent } from '@quadhop/domain/events/event';
import { answerCoHostInviteContract } from '@quadhop/domain/hosting/contracts';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

const invite = {
  id: 'event-1_member',
  eventId: 'event-1',
  inviteeId: 'member',
  status: 'pending',
  createdAt: TEST_NOW,
};

async function openScreen(events: CampusEvent[], coHostInvites = [invite]): Promise<TestServices> {
  const services = createTestServices({ documents: { events, coHostInvites } });
  await renderApp(services, { screen: 'Invitations' });
  return services;
}

it.each([
  [/^Accept/, 'accepted'],
  [/^Decline/, 'declined'],
])('sends %s as %s', async (buttonName, status) => {
  const services = await openScreen([buildEvent()]);
  await pressButton(buttonName);
  expect(services.functions.getRequests(answerCoHostInviteContract)).toEqual([
    { eventId: 'event-1', status },
  ]);
});

it.each([
  ['cancelled', [buildEvent({ status: 'cancelled' })]],
  ['unreadable', []],
])('offers only Dismiss when the event is %s', async (_, events) => {
  await openScreen(events);
  expect(screen.getByRole('button', { name: /^Dismiss/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

it('shows an empty state', async () => {
  await openScreen([], []);
  expect(screen.getByText('No invitations')).toBeOnTheScreen();
});
