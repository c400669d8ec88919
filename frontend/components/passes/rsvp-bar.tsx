import { getErrorCode } from '@quadhop/domain/errors/app-error';
import { isHostOrCoHost, type CampusEvent } from '@quadhop/domain/events/event';
import { formatAttendance, formatSpotsLeft } from '@quadhop/domain/events/event-text';
import {
  getRsvpAvailability,
  type RsvpAvailability,
} from '@quadhop/domain/passes/rsvp-availability';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePass } from '../../hooks/passes/use-passes';
import { useCreatePass } from '../../hooks/passes/use-rsvp';
import { useIsOnline } from '../../hooks/use-device';
import { useMember } from '../../hooks/use-member';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field-error';
import { ScreenFooter } from '../ui/screen';

const RSVP_LABELS: Record<RsvpAvailability, string> = {
  open: 'RSVP',
  full: 'Full',
  ended: 'Event ended',
  cancelled: 'Cancelled',
  unavailable: 'Unavailable',
};

function getAttendanceDetail(
  event: CampusEvent,
  availability: RsvpAvailability,
  hasPass: boolean,
): string | null {
  if (availability !== 'open' && availability !== 'full') return null;
  if (hasPass) return 'You’re going';
  return availability === 'full' ? 'No spots left' : formatSpotsLeft(event);
}

/** The pinned footer of an event: its attendance and the member's one main action. */
export function RsvpBar({ event }: { event: CampusEvent }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isHost = isHostOrCoHost(event, useMember().id);
  const availability = getRsvpAvailability(event, useNow());
  const createPass = useCreatePass();
  const { data: pass } = usePass(event.id);
  // A source can restore a cancelled event, and its guests then RSVP again.
  const isRenewable = pass?.status === 'revoked' && event.status === 'published';
  // The listener can deliver the pass before the response delivers its token.
  const hasPass = Boolean(pass) && !isRenewable && !createPass.isPending;
  const isGuestWithoutPass = !isHost && !hasPass;
  const canRetry = availability === 'open' && isOnline;
  const isErrorRelevant = canRetry || getErrorCode(createPass.error) === 'eventFull';
  const detail = getAttendanceDetail(event, availability, hasPass);
  const params = { eventId: event.id };

  async function handleRsvp(): Promise<void> {
    const isCreated = await createPass.run(event);
    if (isCreated && navigation.isFocused()) navigation.navigate('Pass', params);
  }

  function renderButton(): ReactElement {
    if (isHost) {
      return (
        <Button
          label="Scan passes"
          icon="scan-outline"
          variant={event.status === 'published' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Scanner', params)}
        />
      );
    }
    if (hasPass) {
      return (
        <Button
          label="View pass"
          icon="qr-code-outline"
          onPress={() => navigation.navigate('Pass', params)}
        />
      );
    }
    const shownAvailability = createPass.isPending ? 'open' : availability;
    return (
      <Button
        label={RSVP_LABELS[shownAvailability]}
        onPress={() => void handleRsvp()}
        isPending={createPass.isPending}
        isDisabled={shownAvailability !== 'open' || !isOnline}
      />
    );
  }

  return (
    <ScreenFooter>
      {isGuestWithoutPass && isErrorRelevant && <FieldError message={createPass.errorMessage} />}
      <View style={styles.row}>
        {availability !== 'cancelled' && (
          <View style={styles.attendance}>
            <AppText variant={event.rsvpCount === null ? 'label' : 'headline'}>
              {formatAttendance(event)}
            </AppText>
            {detail !== null && (
              <AppText variant="footnote" color={hasPass ? 'success' : 'textSecondary'}>
                {detail}
              </AppText>
            )}
          </View>
        )}
        <View style={styles.button}>{renderButton()}</View>
      </View>
      {isGuestWithoutPass && availability === 'open' && !isOnline && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          You’re offline. Reconnect to RSVP.
        </AppText>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  attendance: { flexShrink: 1 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
