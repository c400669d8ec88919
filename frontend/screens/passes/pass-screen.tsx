import { hasEventEnded } from '@quadhop/domain/events/event';
import { getPassStatus } from '@quadhop/domain/passes/pass-status';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { InverseHeader } from '../../components/passes/inverse-header';
import { PassTicket } from '../../components/passes/pass-ticket';
import { Ticket, TicketSkeleton } from '../../components/passes/ticket';
import { OfflineBanner } from '../../components/ui/banner';
import { Button } from '../../components/ui/button';
import { EmptyState, ErrorState } from '../../components/ui/empty-state';
import { IconButton } from '../../components/ui/icon-button';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { useKeepAwake } from '../../hooks/passes/use-display';
import { usePassEvent } from '../../hooks/passes/use-pass-event';
import { usePass } from '../../hooks/passes/use-passes';
import { useCancelRsvp } from '../../hooks/passes/use-rsvp';
import { useAddToCalendar } from '../../hooks/use-add-to-calendar';
import { useIsOnline } from '../../hooks/use-device';
import { useNow } from '../../hooks/use-now';
import type { RootScreenProps } from '../../navigation/routes';
import { FIXED_COLORS, SPACING } from '../../styles/tokens';

const MAX_CODE_SIZE = 340;

export function PassScreen({ route, navigation }: RootScreenProps<'Pass'>): ReactElement {
  const { eventId } = route.params;
  const insets = useScreenInsets();
  const { width, height } = useWindowDimensions();
  const now = useNow();
  const isOnline = useIsOnline();
  const passSource = usePass(eventId);
  const eventSource = usePassEvent(eventId);
  const addToCalendar = useAddToCalendar();
  useKeepAwake();

  const { data: pass } = passSource;
  const { data: event } = eventSource;
  const isLoaded = pass && event !== undefined;
  const isRevoked = isLoaded && getPassStatus(pass, event) === 'revoked';
  const isUpcoming = isLoaded && event !== null && !isRevoked && !hasEventEnded(event, now);
  const isCancellable = (isUpcoming || isRevoked) && pass.status !== 'used';
  const cancelRsvp = useCancelRsvp(eventId, Boolean(isRevoked));
  const codeSize = Math.min(MAX_CODE_SIZE, width - 2 * (SPACING.gutter + SPACING.md), height / 2);

  function openEvent(): void {
    navigation.navigate('EventDetail', { eventId }, { pop: true });
  }

  async function handleCancel(): Promise<void> {
    const isDeleted = await cancelRsvp.run();
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  function renderTicket(): ReactElement {
    if (isLoaded) return <PassTicket pass={pass} event={event} codeSize={codeSize} />;
    if (pass === null && !cancelRsvp.isPending) {
      return (
        <Ticket>
          <EmptyState
            icon="ticket-outline"
            title="No pass for this event"
            message="The RSVP was cancelled, or the event was deleted."
            action={event ? { label: 'View event', onPress: openEvent } : undefined}
          />
        </Ticket>
      );
    }
    const failedSource = [passSource, eventSource].find(({ error }) => error);
    if (!failedSource) return <TicketSkeleton codeSize={codeSize} />;
    return (
      <Ticket>
        <ErrorState
          title="Your pass didn’t load"
          error={failedSource.error}
          onRetry={failedSource.retry}
        />
      </Ticket>
    );
  }

  return (
    <View style={styles.screen}>
      <InverseHeader
        title="Your pass"
        action={
          isLoaded &&
          event && (
            <IconButton
              label="View event"
              icon="information"
              variant="inverse"
              onPress={openEvent}
            />
          )
        }
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        {renderTicket()}
        {isLoaded && (
          <OfflineBanner
            source={passSource}
            detail={isCancellable ? 'Reconnect to change your RSVP.' : undefined}
          />
        )}
        <View style={styles.actions}>
          {isUpcoming && (
            <Button
              label="Add to calendar"
              icon="calendar-outline"
              variant="inversePlain"
              size="small"
              onPress={() => addToCalendar(event)}
            />
          )}
          {isCancellable && (
            <Button
              label={cancelRsvp.label}
              icon="close-circle-outline"
              variant="inversePlain"
              size="small"
              onPress={() => void handleCancel()}
              isPending={cancelRsvp.isPending}
              isDisabled={!isOnline}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.teal },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});
