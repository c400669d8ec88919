import { hasEventEnded, type CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnswerInvitation } from '../../hooks/hosting/use-invitations';
import { useDisplayName } from '../../hooks/use-directory';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';

function getClosedText(event: CampusEvent | null, now: Date): string | null {
  if (!event) return 'You were invited to co-host an event that is no longer available.';
  if (event.status !== 'published')
    return 'You were invited to co-host, but the event was cancelled.';
  return hasEventEnded(event, now) ? 'You were invited to co-host, but the event has ended.' : null;
}

/** Says who invited the member, with Accept and Decline. `event` is null when it is unreadable. */
export function InvitationAnswer({
  eventId,
  event,
}: {
  eventId: string;
  event: CampusEvent | null;
}): ReactElement {
  const accept = useAnswerInvitation(eventId, 'accepted');
  const decline = useAnswerInvitation(eventId, 'declined');
  const hostName = useDisplayName(event?.hostId ?? null) ?? 'The host';
  const closedText = getClosedText(event, useNow());
  const declineLabel = closedText ? 'Dismiss' : 'Decline';
  const subject = `invitation to ${event?.title ?? 'an unavailable event'}`;
  return (
    <View style={styles.answer}>
      <AppText color="textSecondary">
        {closedText ??
          `${hostName} invited you to co-host. You can edit the event and scan passes.`}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={declineLabel}
          accessibilityLabel={`${declineLabel} ${subject}`}
          variant="secondary"
          size="small"
          isPending={decline.isPending}
          isDisabled={accept.isPending}
          onPress={decline.run}
          style={styles.button}
        />
        {!closedText && (
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${subject}`}
            size="small"
            isPending={accept.isPending}
            isDisabled={decline.isPending}
            onPress={accept.run}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
