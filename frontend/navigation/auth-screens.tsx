import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '../screens/auth/code-entry-screen';
import { SignInScreen } from '../screens/auth/sign-in-screen';
import type { AuthRoutes } from './auth-routes';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </AuthStack.Navigator>
  );
}
