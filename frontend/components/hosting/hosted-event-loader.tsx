import { isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';

import { useEvent } from '../../hooks/use-event';
import { useMember } from '../../hooks/use-member';
import { EmptyState, ErrorState } from '../ui/empty-state';
import type { ScreenHeaderProps } from '../ui/headers';
import { ScrollScreen } from '../ui/screen';
import { RowSkeletons } from './row-skeletons';

interface HostedEventLoaderProps extends Pick<ScreenHeaderProps, 'title' | 'exit'> {
  eventId: string;
  children(event: CampusEvent): ReactElement;
}

/** Renders a screen for the hosts of an event, or the state that stands in its way. */
export function HostedEventLoader({
  eventId,
  children,
  ...headerProps
}: HostedEventLoaderProps): ReactElement {
  const { data: event, error, isLoading, retry } = useEvent(eventId);
  const member = useMember();
  if (event && isHostOrCoHost(event, member.id)) return children(event);
  return (
    <ScrollScreen {...headerProps}>
      {isLoading && <RowSkeletons label="Loading the event" />}
      {error && <ErrorState title="The event didn’t load" error={error} onRetry={retry} />}
      {event === null && (
        <EmptyState
          icon="calendar-clear-outline"
          title="Event unavailable"
          message="It was deleted, or hidden by a moderator."
        />
      )}
      {event && (
        <EmptyState
          icon="lock-closed-outline"
          title="For hosts only"
          message="You’re not hosting this event."
        />
      )}
    </ScrollScreen>
  );
}
