import { requestCodeContract, verifyCodeContract } from '@quadhop/domain/auth/contracts';
import { RESEND_INTERVAL_MS } from '@quadhop/domain/auth/sign-in-code';
import { AppError } from '@quadhop/domain/errors/app-error';
import { buildUser } from '@quadhop/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const USER = buildUser();
const UNREACHABLE_ERROR = new AppError('unreachable', 'no response');

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function openCodeEntry(handleVerify = () => ({ token: USER.id })) {
  const services = createTestServices({ user: null, documents: { users: [USER] } });
  services.functions.setHandler(requestCodeContract, () => ({}));
  services.functions.setHandler(verifyCodeContract, handleVerify);
  await renderApp(services);
  fireEvent.changeText(screen.getByLabelText('University e-mail'), USER.email);
  await pressButton('Send code');
  return services;
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  await advanceTime(0);
}

it('signs in when the sixth digit is entered', async () => {
  await openCodeEntry();
  await enterCode('012345');
  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

it('sends nothing for five digits', async () => {
  const services = await openCodeEntry();
  await enterCode('01234');
  expect(services.functions.getRequests(verifyCodeContract)).toEqual([]);
});

it('takes the code from a pasted line', async () => {
  const services = await openCodeEntry();
  await enterCode('Your code is 012 345.');
  expect(services.functions.getRequests(verifyCodeContract)).toEqual([
    { email: USER.email, code: '012345' },
  ]);
});

it('asks the system to autofill the code', async () => {
  await openCodeEntry();
  expect(screen.getByLabelText('Six-digit code')).toHaveProp('autoComplete', 'one-time-code');
});

it('empties the field after a wrong code and says how many tries remain', async () => {
  const error = new AppError('codeIncorrect', 'no match', { remainingAttemptCount: 1 });
  await openCodeEntry(() => Promise.reject(error));
  await enterCode('012345');
  expect(screen.getByText('That code isn’t right. 1 try left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code when the server is unreachable', async () => {
  await openCodeEntry(() => Promise.reject(UNREACHABLE_ERROR));
  await enterCode('012345');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('012345');
});

it('retries a failed sign-in without sending the used code again', async () => {
  const services = await openCodeEntry();
  jest.spyOn(services.auth, 'signInWithToken').mockRejectedValueOnce(UNREACHABLE_ERROR);
  await enterCode('012345');
  await pressButton('Verify code');
  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  expect(services.functions.getRequests(verifyCodeContract)).toHaveLength(1);
});

describe('resend', () => {
  it('counts down before it is offered', async () => {
    await openCodeEntry();
    await advanceTime(RESEND_INTERVAL_MS - 1000);
    expect(screen.getByText('Send a new code in 1 s')).toBeOnTheScreen();
  });

  it('requests a code and restarts the countdown', async () => {
    const services = await openCodeEntry();
    await advanceTime(RESEND_INTERVAL_MS);
    await pressButton('Send a new code');
    expect(services.functions.getRequests(requestCodeContract)).toHaveLength(2);
    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  });

  it('shows a failure and not "New code sent"', async () => {
    const services = await openCodeEntry();
    services.functions.setHandler(requestCodeContract, () =>
      Promise.reject(new AppError('codeNotSent', 'refused')),
    );
    await advanceTime(RESEND_INTERVAL_MS);
    await pressButton('Send a new code');
    expect(screen.getByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.queryByText('New code sent')).toBeNull();
  });
});
