import { AppError } from '@quadhop/domain/errors/app-error';
import { cancelRsvpContract, createPassContract } from '@quadhop/domain/passes/contracts';
import { buildEvent, buildImportedEvent, TEST_NOW } from '@quadhop/domain/testing/builders';
import { buildPass, TEST_PASS_TOKEN } from '@quadhop/domain/testing/pass-builders';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { createGuestServices } from '../../testing/pass-backend';
import { advanceTime, renderApp } from '../../testing/render-app';

const params = { eventId: 'event-1' };

async function rsvpToEvent(event = buildEvent(), services = createGuestServices([event])) {
  await renderApp(services, { screen: 'EventDetail', params });
  await pressButton('RSVP');
  await advanceTime(0);
  return services;
}

async function renderPassFromOtherPhone() {
  const services = createGuestServices([buildEvent()], [buildPass()]);
  await renderApp(services, { screen: 'Pass', params });
  return services;
}

function queryQrCode() {
  return screen.queryByLabelText('Pass QR code');
}

it('opens an active pass with its QR code after an RSVP', async () => {
  await rsvpToEvent();
  expect(queryQrCode()).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

it('shows the new pass before the listener delivers it', async () => {
  const services = createGuestServices([buildEvent()]);
  services.functions.setHandler(createPassContract, () => ({ token: TEST_PASS_TOKEN }));
  await rsvpToEvent(buildEvent(), services);
  expect(queryQrCode()).toBeOnTheScreen();
});

it('shows the QR code when the secure store refuses the token', async () => {
  const services = createGuestServices([buildEvent()]);
  services.secureStorage.setItem = () => Promise.reject(new Error('the keychain is locked'));
  await rsvpToEvent(buildEvent(), services);
  expect(queryQrCode()).toBeOnTheScreen();
});

it('keeps the screen bright and awake', async () => {
  const { display } = await rsvpToEvent();
  expect(display).toMatchObject({ isBright: true, isAwake: true });
});

it('restores the display when it closes', async () => {
  const { display } = await rsvpToEvent();
  await pressButton('Close');
  expect(display).toMatchObject({ isBright: false, isAwake: false });
});

it('shows the check-in as it happens', async () => {
  const { database } = await renderPassFromOtherPhone();
  await act(async () =>
    database.setDocuments('passes', [buildPass({ status: 'used', usedAt: TEST_NOW })]),
  );
  expect(screen.getByText('Checked in at 6:41 PM')).toBeOnTheScreen();
});

it('reads Revoked as soon as the event is cancelled, before the pass is', async () => {
  const { database } = await rsvpToEvent();
  await act(async () => database.setDocuments('events', [buildEvent({ status: 'cancelled' })]));
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('reads Revoked when the event is gone', async () => {
  const { database } = await rsvpToEvent();
  await act(async () => database.deleteDocument('events', 'event-1'));
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('opens after a cold start offline, for an event beyond the event list', async () => {
  const services = await rsvpToEvent(
    buildEvent({ startAt: new Date('2027-03-01T20:00:00-08:00') }),
  );
  screen.unmount();
  services.setOnline(false);
  await renderApp(services, { screen: 'Pass', params });
  expect(queryQrCode()).toBeOnTheScreen();
});

it('hides the QR code once another phone replaces the token', async () => {
  const { database } = await rsvpToEvent();
  await act(async () => database.setDocuments('passes', [buildPass({ tokenHash: 'other' })]));
  expect(queryQrCode()).toBeNull();
});

it('shows a QR code after "Use this phone"', async () => {
  await renderPassFromOtherPhone();
  await pressButton('Use this phone');
  expect(queryQrCode()).toBeOnTheScreen();
});

it('does not say "Works offline" while the code is on another phone', async () => {
  await renderPassFromOtherPhone();
  await screen.findByRole('button', { name: 'Use this phone' });
  expect(screen.queryByText(/Works offline/)).toBeNull();
});

it('disables "Use this phone" offline', async () => {
  const services = await renderPassFromOtherPhone();
  await act(async () => services.setOnline(false));
  expect(screen.getByRole('button', { name: 'Use this phone' })).toBeDisabled();
});

it('says that the organizer handles entry to an imported event', async () => {
  await rsvpToEvent(buildImportedEvent());
  expect(screen.getByText(/The organizer handles entry/)).toBeOnTheScreen();
});

it('opens the source of an imported event', async () => {
  const { system } = await rsvpToEvent(buildImportedEvent());
  await pressButton('View source');
  expect(system.openUrl).toHaveBeenCalledWith('https://calendar.example/event/1');
});

it('returns to the event after the RSVP is cancelled', async () => {
  await rsvpToEvent();
  await pressButton('Cancel RSVP');
  await pressButton('Cancel RSVP');
  expect(screen.getByRole('button', { name: 'RSVP' })).toBeEnabled();
});

it('keeps the pass when the cancellation fails', async () => {
  const { functions } = await rsvpToEvent();
  functions.setHandler(cancelRsvpContract, () => Promise.reject(new AppError('unreachable', '')));
  await pressButton('Cancel RSVP');
  await pressButton('Cancel RSVP');
  expect(queryQrCode()).toBeOnTheScreen();
});

it('says so when the member has no pass', async () => {
  await renderApp(createGuestServices([buildEvent()]), { screen: 'Pass', params });
  expect(screen.getByText('No pass for this event')).toBeOnTheScreen();
});

it('shows an error when the passes fail to load', async () => {
  const { database } = await renderPassFromOtherPhone();
  await act(async () => database.failListeners('passes', new AppError('permissionDenied', '')));
  expect(screen.getByText('Your pass didn’t load')).toBeOnTheScreen();
});

it('adds the event to the calendar', async () => {
  const { calendar } = await renderPassFromOtherPhone();
  await pressButton('Add to calendar');
  expect(calendar.addEntry).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Jazz Under the Oaks' }),
  );
});

it('offers Settings when calendar access is denied', async () => {
  const { calendar, system } = await renderPassFromOtherPhone();
  jest.mocked(calendar.addEntry).mockResolvedValue('permissionDenied');
  await pressButton('Add to calendar');
  await pressButton('Open Settings');
  expect(system.openSettings).toHaveBeenCalled();
});
