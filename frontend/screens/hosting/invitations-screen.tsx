import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventRow } from '../../components/events/event-row';
import { InvitationAnswer } from '../../components/hosting/invitation-answer';
import { RowSkeletons } from '../../components/hosting/row-skeletons';
import { OfflineBanner } from '../../components/ui/banner';
import { Card } from '../../components/ui/card';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { ScrollScreen } from '../../components/ui/screen';
import { usePendingInvitations } from '../../hooks/hosting/use-invitations';
import { useEvent } from '../../hooks/use-event';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';

function InvitationRow({ eventId }: { eventId: string }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { data: event, error, retry } = useEvent(eventId);
  if (error) return <ErrorState title="An invitation didn’t load" error={error} onRetry={retry} />;
  if (event === undefined) return <RowSkeletons label="Loading an invitation" />;
  return (
    <Card style={styles.card}>
      {event && (
        <EventRow
          event={event}
          now={now}
          style={styles.event}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      )}
      <InvitationAnswer eventId={eventId} event={event} />
    </Card>
  );
}

export function InvitationsScreen(): ReactElement {
  const invitations = usePendingInvitations();
  return (
    <ScrollScreen title="Co-host invitations">
      <OfflineBanner source={invitations} />
      {invitations.isLoading && <RowSkeletons label="Loading invitations" />}
      {invitations.error && (
        <ErrorState
          title="Invitations didn’t load"
          error={invitations.error}
          onRetry={invitations.retry}
        />
      )}
      {invitations.data?.length === 0 && (
        <EmptyState
          icon="mail-open-outline"
          title="No invitations"
          message="When a host asks you to co-host an event, you can answer here."
        />
      )}
      {invitations.data?.map(({ eventId }) => (
        <InvitationRow key={eventId} eventId={eventId} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, event: { paddingVertical: 0 } });
