import { AppError } from '@quadhop/domain/errors/app-error';
import { createPassContract } from '@quadhop/domain/passes/contracts';
import { buildEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildPass } from '@quadhop/domain/testing/pass-builders';
import { addMilliseconds, MINUTE_MS } from '@quadhop/domain/time/durations';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { createGuestServices } from '../../testing/pass-backend';
import { renderApp } from '../../testing/render-app';

async function renderDetail(event = buildEvent(), passes = []) {
  const services = createGuestServices([event], passes);
  await renderApp(services, { screen: 'EventDetail', params: { eventId: event.id } });
  return services;
}

it.each([
  ['Full', buildEvent({ capacity: 5, rsvpCount: 5 })],
  ['Cancelled', buildEvent({ status: 'cancelled' })],
  ['Event ended', buildEvent({ endAt: addMilliseconds(TEST_NOW, -MINUTE_MS) })],
])('shows a disabled "%s" button', async (name, event) => {
  await renderDetail(event);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('offers the pass to a guest of a full event', async () => {
  await renderDetail(buildEvent({ capacity: 5, rsvpCount: 5 }), [buildPass()]);
  expect(screen.getByRole('button', { name: 'View pass' })).toBeEnabled();
});

it('offers a new RSVP when an event is restored after its passes were revoked', async () => {
  await renderDetail(buildEvent(), [buildPass({ status: 'revoked' })]);
  expect(screen.getByRole('button', { name: 'RSVP' })).toBeEnabled();
});

it('offers the scanner to a co-host', async () => {
  await renderDetail(buildEvent({ coHostIds: ['member'] }));
  expect(screen.getByRole('button', { name: 'Scan passes' })).toBeEnabled();
});

it('disables RSVP offline and says why', async () => {
  const services = await renderDetail();
  await act(async () => services.setOnline(false));
  expect(screen.getByRole('button', { name: 'RSVP' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to RSVP.')).toBeOnTheScreen();
});

it('shows the refusal when the last spot goes first', async () => {
  const { functions } = await renderDetail();
  functions.setHandler(createPassContract, () => Promise.reject(new AppError('eventFull', '')));
  await pressButton('RSVP');
  expect(screen.getByText('This event just filled up.')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const { functions } = await renderDetail();
  const button = screen.getByRole('button', { name: 'RSVP' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(functions.getRequests(createPassContract)).toHaveLength(1);
});
