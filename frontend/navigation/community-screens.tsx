import type { ContentTarget } from '@quadhop/domain/moderation/report';
import type { ReactElement } from 'react';

import { ClubDetailScreen } from '../screens/clubs/club-detail-screen';
import { ClubFormScreen } from '../screens/clubs/club-form-screen';
import { ClubsScreen } from '../screens/clubs/clubs-screen';
import { BlockedMembersScreen } from '../screens/feed/blocked-members-screen';
import { ComposerScreen } from '../screens/feed/composer-screen';
import { LinkEventScreen } from '../screens/feed/link-event-screen';
import { ModerationScreen } from '../screens/moderation/moderation-screen';
import { ReportScreen } from '../screens/moderation/report-screen';
import { RootStack, SLIDE_UP_OPTIONS } from './root-stack';

export type CommunityRoutes = {
  Composer: undefined;
  LinkEvent: undefined;
  BlockedMembers: undefined;
  Clubs: undefined;
  ClubDetail: { clubId: string };
  /** Without `clubId`, it creates a group. */
  ClubForm: { clubId?: string };
  Report: ContentTarget;
  Moderation: undefined;
};

export function renderCommunityScreens(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Composer" component={ComposerScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="LinkEvent" component={LinkEventScreen} />
      <RootStack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <RootStack.Screen name="Clubs" component={ClubsScreen} />
      <RootStack.Screen name="ClubDetail" component={ClubDetailScreen} />
      <RootStack.Screen name="ClubForm" component={ClubFormScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="Report" component={ReportScreen} options={SLIDE_UP_OPTIONS} />
      <RootStack.Screen name="Moderation" component={ModerationScreen} />
    </>
  );
}
