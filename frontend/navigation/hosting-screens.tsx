import type { ReactElement } from 'react';

import { CoHostsScreen } from '../screens/hosting/co-hosts-screen';
import { EventFormScreen } from '../screens/hosting/event-form-screen';
import { EventShareScreen } from '../screens/hosting/event-share-screen';
import { InvitationsScreen } from '../screens/hosting/invitations-screen';
import { SharedEventScreen } from '../screens/hosting/shared-event-screen';
import { RootStack, SLIDE_UP_OPTIONS } from './root-stack';

export type HostingRoutes = {
  EventForm: { eventId: string } | undefined;
  EventShare: { eventId: string; isJustPublished?: boolean; uninvitedNames?: string[] };
  CoHosts: { eventId: string };
  SharedEvent: { shareSlug: string };
  Invitations: undefined;
};

export function renderHostingScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="EventForm" component={EventFormScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="EventShare" component={EventShareScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="CoHosts" component={CoHostsScreen} />
      <RootStack.Screen name="SharedEvent" component={SharedEventScreen} />
      <RootStack.Screen name="Invitations" component={InvitationsScreen} />
    </>
  );
}
