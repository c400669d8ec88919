import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

it('shows tabs', async () => {
  await renderApp(createTestServices());
  expect(screen.getByRole('tab', { name: 'Events' })).toBeOnTheScreen();
});
