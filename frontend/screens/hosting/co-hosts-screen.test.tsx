import { AppError } from '@quadhop/domain/errors/app-error';
import type { CampusEvent } from '@quadhop/domain/events/event';
import { inviteCoHostContract, removeCoHostContract } from '@quadhop/domain/hosting/contracts';
import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { typeText } from '../../testing/hosting-actions';
import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

const profiles = [{ id: 'femi', displayName: 'Femi' }];

async function openScreen(
  uid: string,
  overrides: Partial<CampusEvent> = {},
): Promise<TestServices> {
  const events = [buildEvent({ coHostIds: ['femi'], ...overrides })];
  const services = createTestServices({
    user: buildUser({ id: uid }),
    documents: { events, profiles },
  });
  await renderApp(services, { screen: 'CoHosts', params: { eventId: 'event-1' } });
  return services;
}

it('keeps the address when no member has it', async () => {
  const services = await openScreen('host');
  services.functions.setHandler(inviteCoHostContract, () =>
    Promise.reject(new AppError('inviteeNotFound', 'test')),
  );
  typeText('Their university e-mail', 'nobody@stanford.edu');
  await pressButton('Send invitation');
  expect(screen.getByText(/No member has that address/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('nobody@stanford.edu')).toBeOnTheScreen();
});

it('sends no request for a malformed address', async () => {
  const services = await openScreen('host');
  typeText('Their university e-mail', 'femi');
  await pressButton('Send invitation');
  expect(screen.getByText('Enter their full e-mail address.')).toBeOnTheScreen();
  expect(services.functions.getRequests(inviteCoHostContract)).toEqual([]);
});

it('removes a co-host after a confirmation', async () => {
  const services = await openScreen('host');
  await pressButton('Remove Femi');
  await pressButton('Remove');
  expect(services.functions.getRequests(removeCoHostContract)).toEqual([
    { eventId: 'event-1', userId: 'femi' },
  ]);
});

it('offers no invitation at five co-hosts', async () => {
  await openScreen('host', { coHostIds: [...'abcde'] });
  expect(screen.getByText('All 5 co-host spots are taken')).toBeOnTheScreen();
});

it('lets a co-host leave but not invite', async () => {
  await openScreen('femi');
  expect(screen.getByRole('button', { name: 'Stop co-hosting' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send invitation' })).toBeNull();
});
