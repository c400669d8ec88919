import { deleteAccountContract } from '@quadhop/domain/accounts/contracts';
import { AppError } from '@quadhop/domain/errors/app-error';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../testing/press-button';
import { renderApp } from '../../testing/render-app';
import { createTestServices } from '../../testing/test-services';

async function renderScreen(screenName, services = createTestServices()) {
  await renderApp(services, { tab: 'Me', screen: screenName });
  return services;
}

async function readUser({ database }) {
  return (await database.getDocuments({ collection: 'users' }))[0];
}

function failUserUpdates({ database }) {
  jest.spyOn(database, 'updateUser').mockRejectedValue(new AppError('unreachable', ''));
}

function setSwitch(name, isOn) {
  return act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', isOn));
}

describe('Edit profile', () => {
  it('saves the trimmed name and returns to Me', async () => {
    await renderScreen('EditProfile');
    fireEvent.changeText(screen.getByLabelText('Display name'), ' Noor Haddad ');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Edit profile, Noor Haddad' })).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    await renderScreen('EditProfile');
    fireEvent.changeText(screen.getByLabelText('Display name'), '  ');
    await pressButton('Save');
    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    failUserUpdates(await renderScreen('EditProfile'));
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Noor');
    await pressButton('Save');
    expect(screen.getByText(/We can’t reach Quadhop/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Noor')).toBeOnTheScreen();
  });

  it('asks before it discards a change', async () => {
    await renderScreen('EditProfile');
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Noor');
    await pressButton('Back');
    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it.each([
    ['Event reminders', 'isReminderEnabled', false],
    ['E-mail updates', 'isEmailEnabled', false],
    ['Share my location with the assistant', 'shareLocationWithAssistant', true],
  ])('saves "%s"', async (label, field, isOn) => {
    const services = await renderScreen('Settings');
    await setSwitch(label, isOn);
    expect(await readUser(services)).toMatchObject({ [field]: isOn });
  });

  it('moves a switch back when the save fails', async () => {
    failUserUpdates(await renderScreen('Settings'));
    await setSwitch('E-mail updates', false);
    expect(screen.getByLabelText('E-mail updates')).toHaveProp(
      Platform.select({ ios: 'value', android: 'on' }),
      true,
    );
  });

  it('leads to the system settings when notifications are blocked', async () => {
    const services = createTestServices();
    services.push.permission = 'blocked';
    await renderScreen('Settings', services);
    await pressButton(/^Open Settings/);
    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe('Data sources and privacy', () => {
  it('links to a data provider', async () => {
    const { system } = await renderScreen('Privacy');
    await pressButton('Caltrain, Data provided by 511.org');
    expect(system.openUrl).toHaveBeenCalledWith('https://511.org');
  });
});

describe('Delete account', () => {
  it('sends nothing when the member keeps the account', async () => {
    const { functions } = await renderScreen('DeleteAccount');
    await pressButton('Delete my account');
    await pressButton('Keep my account');
    expect(functions.getRequests(deleteAccountContract)).toEqual([]);
  });

  it('erases the phone’s data', async () => {
    const { functions, storage } = await renderScreen('DeleteAccount');
    functions.setHandler(deleteAccountContract, () => ({}));
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('stays signed in and says so when the deletion fails', async () => {
    await renderScreen('DeleteAccount');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
    expect(screen.getByText(/^The deletion didn’t finish/)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const services = await renderScreen('DeleteAccount');
    await act(async () => services.setOnline(false));
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
