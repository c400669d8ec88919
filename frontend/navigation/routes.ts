import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CommunityRoutes } from './community-screens';
import type { HostingRoutes } from './hosting-screens';
import type { MapTabParams } from './map-screens';
import type { PassRoutes } from './passes-screens';

export type TabRoutes = {
  Events: undefined;
  Map: MapTabParams | undefined;
  Feed: undefined;
  Assistant: undefined;
  Me: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EventDetail: { eventId: string };
  ImageViewer: { url: string; label: string };
} & CommunityRoutes &
  HostingRoutes &
  PassRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // React Navigation reads the route types for `useNavigation` from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
