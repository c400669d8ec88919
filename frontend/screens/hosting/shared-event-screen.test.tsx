import { resolveShareLinkContract } from '@quadhop/domain/hosting/contracts';
import { buildEvent } from '@quadhop/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices, type TestServices } from '../../testing/test-services';

async function openLink(services: TestServices): Promise<void> {
  await renderApp(services, { screen: 'SharedEvent', params: { shareSlug: 'slug-event-1' } });
  await advanceTime(0);
}

it('opens a listed event', async () => {
  await openLink(createTestServices({ documents: { events: [buildEvent()] } }));
  expect(screen.getByRole('heading', { name: 'Jazz Under the Oaks' })).toBeOnTheScreen();
});

it.each([
  [{ status: 'cancelled', eventId: 'event-1', title: 'Gala' }, 'This event was cancelled'],
  [{ status: 'hidden' }, 'This event isn’t available'],
  [{ status: 'unknown' }, 'We can’t find that event'],
] as const)('explains %j', async (response, expectedTitle) => {
  const services = createTestServices();
  services.functions.setHandler(resolveShareLinkContract, () => response);
  await openLink(services);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('resolves the link again after a failure', async () => {
  const services = createTestServices();
  await openLink(services);
  services.functions.setHandler(resolveShareLinkContract, () => ({ status: 'unknown' as const }));
  await pressButton('Try again');
  expect(screen.getByText('We can’t find that event')).toBeOnTheScreen();
});
