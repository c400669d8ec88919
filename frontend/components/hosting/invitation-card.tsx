import type { CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';

import { usePendingInvitations } from '../../hooks/hosting/use-invitations';
import { Card } from '../ui/card';
import { InvitationAnswer } from './invitation-answer';

/** Renders nothing unless the member has a pending invitation to co-host `event`. */
export function InvitationCard({ event }: { event: CampusEvent }): ReactElement | null {
  const isInvited = usePendingInvitations().data?.some(({ eventId }) => eventId === event.id);
  if (!isInvited) return null;
  return (
    <Card>
      <InvitationAnswer eventId={event.id} event={event} />
    </Card>
  );
}
