import { buildEvent, buildUser } from '@quadhop/domain/testing/builders';
import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { showMenu, showToast } from './stores/overlay-store';
import { SPACING } from './styles/tokens';
import { advanceTime, renderApp } from './testing/render-app';
import { createTestServices } from './testing/test-services';

const EVENT = buildEvent();

async function renderSignedInApp() {
  const services = createTestServices({ documents: { events: [EVENT] } });
  await renderApp(services);
  return services;
}

async function signOut(services) {
  await act(() => services.auth.signOut());
  await advanceTime(0);
}

describe('cold start', () => {
  it('shows the cached list before Auth or Firestore has answered', async () => {
    const services = await renderSignedInApp();
    screen.unmount();
    services.database.setReachable(false);
    await renderApp({ ...services, auth: { ...services.auth, subscribe: () => () => undefined } });
    expect(screen.getByText(EVENT.title)).toBeOnTheScreen();
  });

  it('loads from the server when every stored entry is corrupt', async () => {
    const services = await renderSignedInApp();
    screen.unmount();
    const keys = await services.storage.getAllKeys();
    await Promise.all(keys.map((key) => services.storage.setItem(key, '{"data":[{')));
    await renderApp(services);
    expect(await screen.findByText(EVENT.title)).toBeOnTheScreen();
  });

  it('works when the phone refuses every write', async () => {
    const services = createTestServices({ documents: { events: [EVENT] } });
    services.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await renderApp(services);
    expect(screen.getByText(EVENT.title)).toBeOnTheScreen();
  });
});

describe('end of a sign-in', () => {
  it('erases the stored data', async () => {
    const services = await renderSignedInApp();
    await signOut(services);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it('stops every listener', async () => {
    const services = await renderSignedInApp();
    await signOut(services);
    expect(services.database.listeners.size).toBe(0);
  });

  it('closes an open dialog', async () => {
    const services = await renderSignedInApp();
    act(() => showMenu({ title: EVENT.title, items: [] }));
    await signOut(services);
    expect(screen.queryByText(EVENT.title)).toBeNull();
  });

  it('shows a second member nothing of the first', async () => {
    const services = createTestServices({
      documents: {
        events: [buildEvent({ hostId: 'member', status: 'hidden' })],
        users: [buildUser({ id: 'second' })],
      },
    });
    await renderApp(services);
    await signOut(services);
    await act(() => services.auth.signInWithToken('second'));
    expect(await screen.findByText('Nothing on yet')).toBeOnTheScreen();
  });

  it('signs out when the account is deleted elsewhere', async () => {
    const services = await renderSignedInApp();
    await act(async () => services.database.deleteDocument('users', 'member'));
    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

it('shows the offline banner until the backend returns', async () => {
  const services = await renderSignedInApp();
  await act(async () => services.database.setReachable(false));
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  await act(async () => services.database.setReachable(true));
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

it('reconnects at once when the phone comes back online', async () => {
  const services = await renderSignedInApp();
  await act(async () => services.setOnline(false));
  await act(async () => services.setOnline(true));
  expect(services.database.reconnect).toHaveBeenCalledTimes(1);
});

it('opens a link that arrived before sign-in', async () => {
  const services = createTestServices({
    user: null,
    documents: { events: [EVENT], users: [buildUser()] },
  });
  await renderApp(services);
  act(() => services.openLink(`quadhop://event/${EVENT.id}`));
  await act(() => services.auth.signInWithToken('member'));
  expect(await screen.findByRole('heading', { name: EVENT.title })).toBeOnTheScreen();
});

it('shows a toast at the top while the keyboard covers the bottom', async () => {
  await renderSignedInApp();
  const isVisibleSpy = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  act(() => showToast('New code sent'));
  isVisibleSpy.mockRestore();
  expect(screen.getByTestId('toast-container')).toHaveStyle({ top: SPACING.lg });
});
