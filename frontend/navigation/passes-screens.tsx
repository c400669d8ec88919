import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '../screens/me/delete-account-screen';
import { EditProfileScreen } from '../screens/me/edit-profile-screen';
import { MyEventsScreen } from '../screens/me/my-events-screen';
import { MyPassesScreen } from '../screens/me/my-passes-screen';
import { PrivacyScreen } from '../screens/me/privacy-screen';
import { SettingsScreen } from '../screens/me/settings-screen';
import { PassScreen } from '../screens/passes/pass-screen';
import { ScannerScreen } from '../screens/passes/scanner-screen';
import { RootStack, SLIDE_UP_OPTIONS } from './root-stack';

export type PassRoutes = {
  Pass: { eventId: string };
  Scanner: { eventId: string };
  MyPasses: undefined;
  MyEvents: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export function renderPassScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Pass" component={PassScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="Scanner" component={ScannerScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="MyPasses" component={MyPassesScreen} />
      <RootStack.Screen name="MyEvents" component={MyEventsScreen} />
      <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  );
}
