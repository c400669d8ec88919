import type { ReactElement } from 'react';

export type CommunityRoutes = {
  Report: { targetType: 'event' | 'post'; targetId: string };
  Clubs: undefined;
  BlockedMembers: undefined;
  Moderation: undefined;
};

export function renderCommunityScreens(): ReactElement {
  return <></>;
}
