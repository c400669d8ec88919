import {
  addClubAdminContract,
  removeClubAdminContract,
  requestClubVerificationContract,
  saveClubContract,
} from '@quadhop/domain/clubs/contracts';
import { buildClub } from '@quadhop/domain/testing/community-builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

async function renderNewGroupForm() {
  const services = createTestServices();
  await renderApp(services, { screen: 'Clubs' });
  await pressButton('Create a group');
  return services;
}

async function renderClub(overrides = {}) {
  const clubs = [buildClub({ adminIds: ['member', 'other'], ...overrides })];
  const profiles = [{ id: 'other', displayName: 'Otto Other' }];
  const services = createTestServices({ documents: { clubs, profiles } });
  await renderApp(services, { screen: 'Clubs' });
  await pressButton(/^Jazz Society/);
  return services;
}

describe('the form', () => {
  it('opens the group that it created', async () => {
    const { functions, database } = await renderNewGroupForm();
    functions.setHandler(saveClubContract, ({ clubId, name }) => {
      database.setDocuments('clubs', [buildClub({ id: clubId, name })]);
      return {};
    });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Chess Circle');
    await pressButton('Create group');
    expect(await screen.findByRole('heading', { name: 'Chess Circle' })).toBeOnTheScreen();
  });

  it('refuses an empty name without a call', async () => {
    const { functions } = await renderNewGroupForm();
    await pressButton('Create group');
    expect(screen.getByText('Enter a name of at least 2 characters.')).toBeOnTheScreen();
    expect(functions.getRequests(saveClubContract)).toEqual([]);
  });

  it('refuses a name that imitates the badge', async () => {
    await renderNewGroupForm();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Jazz Society ✅');
    await pressButton('Create group');
    expect(screen.getByText(/without emoji or symbols/)).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await renderNewGroupForm();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Chess Circle');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chess Circle');
  });

  it('warns that a rename removes the badge', async () => {
    await renderClub();
    await pressButton('Edit details');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Swing Society');
    expect(screen.getByText(/A new name removes the badge/)).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  it('shows no admin control to another member', async () => {
    await renderClub({ adminIds: ['other'] });
    expect(screen.queryByRole('button', { name: /Edit details|admin|Withdraw/ })).toBeNull();
  });

  it('requests verification', async () => {
    const { functions } = await renderClub({ verified: false });
    await pressButton('Request verification');
    expect(functions.getRequests(requestClubVerificationContract)).toEqual([{ clubId: 'club-1' }]);
  });

  it('adds an admin by e-mail address', async () => {
    const { functions } = await renderClub();
    await pressButton('Add an admin');
    fireEvent.changeText(screen.getByLabelText('Their university e-mail'), ' Ada@stanford.edu');
    await pressButton('Add admin');
    expect(functions.getRequests(addClubAdminContract)).toEqual([
      { clubId: 'club-1', email: 'ada@stanford.edu' },
    ]);
  });

  it('removes an admin after a confirmation', async () => {
    const { functions } = await renderClub();
    await pressButton('Remove Otto Other');
    await pressButton('Remove admin');
    expect(functions.getRequests(removeClubAdminContract)).toEqual([
      { clubId: 'club-1', adminId: 'other' },
    ]);
  });

  it('tells the last admin that leaving closes the group', async () => {
    await renderClub({ adminIds: ['member'] });
    await pressButton('Close this group');
    expect(screen.getByText(/nobody can post or host as it again/)).toBeOnTheScreen();
  });
});
