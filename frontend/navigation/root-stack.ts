import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from './routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** Not `presentation: 'modal'`: on iOS a native modal would cover the app's dialogs and toasts. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
