import { requestCodeContract } from '@quadhop/domain/auth/contracts';
import { AppError } from '@quadhop/domain/errors/app-error';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

async function submitAddress(text, handleRequest = () => ({})) {
  const services = createTestServices({ user: null });
  services.functions.setHandler(requestCodeContract, handleRequest);
  await renderApp(services);
  fireEvent.changeText(screen.getByLabelText('University e-mail'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime(0);
  return services;
}

function refuseWith(code) {
  return () => Promise.reject(new AppError(code, 'refused by the test'));
}

it('requests a code for the normalized address', async () => {
  const services = await submitAddress(' Maya@Stanford.edu ');
  expect(services.functions.getRequests(requestCodeContract)).toEqual([
    { email: 'maya@stanford.edu' },
  ]);
});

it('opens code entry once the code is sent', async () => {
  await submitAddress('maya@stanford.edu');
  expect(screen.getByRole('heading', { name: 'Check your inbox' })).toBeOnTheScreen();
});

it('refuses an incomplete address without a request', async () => {
  const services = await submitAddress('maya');
  expect(screen.getByText('Enter one full e-mail address.')).toBeOnTheScreen();
  expect(services.functions.calls).toEqual([]);
});

it.each([
  ['universityAddressRequired', 'University address required'],
  ['codeNotSent', 'We couldn’t send the e-mail. Try again in a moment.'],
  ['unreachable', /Check your connection and try again/],
])('shows %s and keeps the address', async (code, expectedMessage) => {
  await submitAddress('maya@example.com', refuseWith(code));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('maya@example.com');
});

it('clears the error when the address is edited', async () => {
  await submitAddress('maya@example.com', refuseWith('universityAddressRequired'));
  fireEvent.changeText(screen.getByLabelText('University e-mail'), 'maya@');
  expect(screen.queryByText('University address required')).toBeNull();
});
