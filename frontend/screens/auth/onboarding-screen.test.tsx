import { completeOnboardingContract } from '@quadhop/domain/auth/contracts';
import { buildUser } from '@quadhop/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

const NEWCOMER = buildUser({ displayName: null, role: null });

async function renderOnboarding(locationPermission = 'undetermined') {
  const services = createTestServices({ user: NEWCOMER, locationPermission });
  await renderApp(services);
  return services;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function submitForm() {
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Maya ');
  fireEvent.press(screen.getByRole('radio', { name: 'Affiliate' }));
  await pressButton('Continue');
}

it('sends the trimmed name and the role', async () => {
  const services = await renderOnboarding();
  await submitForm();
  expect(services.functions.getRequests(completeOnboardingContract)).toEqual([
    { displayName: 'Maya', role: 'affiliate' },
  ]);
});

it('leads to Events without location permission', async () => {
  const services = await renderOnboarding();
  services.functions.setHandler(completeOnboardingContract, (request) => {
    services.database.setDocuments('users', [{ ...NEWCOMER, ...request }]);
    return {};
  });
  await submitForm();
  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('shows an error under each empty field', async () => {
  await renderOnboarding();
  await pressButton('Continue');
  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the one that fits best.')).toBeOnTheScreen();
});

it('keeps the form when the server is unreachable', async () => {
  await renderOnboarding();
  await submitForm();
  expect(screen.getByText(/We can’t reach Quadhop/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Affiliate' })).toBeChecked();
});

it('confirms a granted location permission', async () => {
  await renderOnboarding();
  await pressButton('Allow location');
  expect(screen.getByText('Location is on')).toBeOnTheScreen();
});

it('opens Settings when location is blocked', async () => {
  const services = await renderOnboarding('blocked');
  await pressButton('Open Settings');
  expect(services.system.openSettings).toHaveBeenCalled();
});

it('returns to sign-in for a different address', async () => {
  await renderOnboarding();
  await pressButton('Use a different address');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
