import { buildUser } from '@quadhop/domain/testing/builders';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

it('shows the empty state after the last member is unblocked', async () => {
  const services = createTestServices({
    user: buildUser({ blockedUserIds: ['author'] }),
    documents: { profiles: [{ id: 'author', displayName: 'Ada Author' }] },
  });
  await renderApp(services, { screen: 'BlockedMembers' });
  await pressButton('Unblock Ada Author');
  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});
