import type { InitialState } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { MemberContext, useSessionUser } from '../hooks/use-member';
import { useServices } from '../hooks/use-services';
import { SessionContext, useTrackedSession } from '../hooks/use-session';
import { OnboardingScreen } from '../screens/auth/onboarding-screen';
import { LaunchScreen } from '../screens/launch-screen';
import { parseAppLink, type AppLink } from './app-link';
import { AuthNavigator } from './auth-screens';
import { MemberNavigator, type MemberNavigatorProps } from './member-navigator';
import { NavigationRoot } from './navigation-root';

function SignedInNavigator(props: MemberNavigatorProps): ReactElement {
  const user = useSessionUser();
  if (!user.data) return <LaunchScreen error={user.error} onRetry={user.retry} />;
  return (
    <MemberContext value={user.data}>
      {user.data.role === null ? (
        <NavigationRoot>
          <OnboardingScreen />
        </NavigationRoot>
      ) : (
        <MemberNavigator {...props} />
      )}
    </MemberContext>
  );
}

/** Shows sign-in, onboarding or the tabs, and holds an incoming link until the tabs can open it. */
export function SessionNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { system } = useServices();
  const session = useTrackedSession();
  const [pendingLink, setPendingLink] = useState<AppLink | null>(null);
  const clearPendingLink = useCallback(() => setPendingLink(null), []);
  useEffect(() => system.subscribeToLinks((url) => setPendingLink(parseAppLink(url))), [system]);

  if (session === undefined) return <LaunchScreen />;
  if (session === null) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }
  return (
    <SessionContext key={session.uid} value={session}>
      <SignedInNavigator
        pendingLink={pendingLink}
        onLinkOpened={clearPendingLink}
        initialState={initialState}
      />
    </SessionContext>
  );
}
