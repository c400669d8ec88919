import { reportContentContract } from '@quadhop/domain/moderation/contracts';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const TARGET = { targetType: 'event', targetId: 'event-1' };

async function renderReport() {
  const services = createTestServices();
  await renderApp(services, { screen: 'Report', params: TARGET });
  return services;
}

async function sendReport() {
  await pressButton('Spam or scam', 'radio');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'It sells passes.');
  await pressButton('Send report');
}

it('needs a reason', async () => {
  await renderReport();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('sends the reason and the details, and closes', async () => {
  const { functions } = await renderReport();
  functions.setHandler(reportContentContract, () => ({}));
  await sendReport();
  expect(functions.getRequests(reportContentContract)).toEqual([
    { ...TARGET, reason: 'spam', details: 'It sells passes.' },
  ]);
  expect(screen.queryByText('Report event')).toBeNull();
});

it('keeps the details after a failure', async () => {
  await renderReport();
  await sendReport();
  expect(screen.getByText(/can’t reach Quadhop/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('It sells passes.');
});
