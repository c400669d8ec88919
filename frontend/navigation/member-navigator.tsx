import {
  StackActions,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useIsReducedMotion } from '../hooks/use-device';
import { useReminderSync } from '../hooks/use-reminder-sync';
import { EventDetailScreen } from '../screens/events/event-detail-screen';
import { ImageViewerScreen } from '../screens/events/image-viewer-screen';
import type { AppLink } from './app-link';
import { renderCommunityScreens } from './community-screens';
import { renderHostingScreens } from './hosting-screens';
import { NavigationRoot } from './navigation-root';
import { renderPassScreens } from './passes-screens';
import { RootStack } from './root-stack';
import { TabNavigator } from './tab-navigator';

export interface MemberNavigatorProps {
  /** A link that has not been opened yet. It can have arrived before sign-in. */
  pendingLink: AppLink | null;
  onLinkOpened(): void;
  initialState?: InitialState;
}

/** A component of its own, so that pass updates do not re-render the navigator. */
function ReminderSync(): null {
  useReminderSync();
  return null;
}

export function MemberNavigator({
  pendingLink,
  onLinkOpened,
  initialState,
}: MemberNavigatorProps): ReactElement {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isReducedMotion = useIsReducedMotion();

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    navigationRef.dispatch(StackActions.push(pendingLink.name, pendingLink.params));
    onLinkOpened();
  }, [isReady, pendingLink, navigationRef, onLinkOpened]);

  return (
    <NavigationRoot
      ref={navigationRef}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <ReminderSync />
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
        <RootStack.Screen
          name="ImageViewer"
          component={ImageViewerScreen}
          options={{ animation: 'fade' }}
        />
        {renderHostingScreens()}
        {renderPassScreens()}
        {renderCommunityScreens()}
      </RootStack.Navigator>
    </NavigationRoot>
  );
}
