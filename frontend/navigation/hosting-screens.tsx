import type { ReactElement } from 'react';

export type HostingRoutes = {
  EventForm: { eventId: string } | undefined;
  SharedEvent: { shareSlug: string };
  Invitations: undefined;
};

export function renderHostingScreens(): ReactElement {
  return <></>;
}
