import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Exchange } from '../../stores/assistant-store';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';
import { CitedEvent } from './cited-event';

const INTERRUPTED_MESSAGE = 'This message didn’t get a reply.';

export function AssistantLabel(): ReactElement {
  return (
    <View style={useStyles().label}>
      <Icon name="sparkles" size={14} color="brand" />
      <AppText variant="caption" color="brand">
        AI assistant
      </AppText>
    </View>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  isPending: boolean;
  canRetry: boolean;
  onRetry(): void;
}

function Reply({ exchange, isPending, canRetry, onRetry }: ExchangeViewProps): ReactElement {
  const styles = useStyles();
  const { answer, errorMessage } = exchange;
  if (answer) {
    return (
      <>
        <View style={styles.replyBubble}>
          <AppText selectable>{answer.text}</AppText>
        </View>
        {answer.citedEventIds.map((eventId) => (
          <CitedEvent key={eventId} eventId={eventId} reason={answer.reasonByEventId[eventId]} />
        ))}
      </>
    );
  }
  if (isPending) {
    return (
      <SkeletonGroup label="Searching events" style={[styles.replyBubble, styles.pendingBubble]}>
        <Skeleton width="100%" height={12} />
        <Skeleton width="60%" height={12} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <View style={[styles.replyBubble, styles.errorBubble]}>
        <Icon name="alert-circle-outline" color="danger" />
        <AppText color="danger" style={styles.errorText}>
          {errorMessage ?? INTERRUPTED_MESSAGE}
        </AppText>
      </View>
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        size="small"
        isDisabled={!canRetry}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </>
  );
}

/** A member's message and the labelled reply to it. */
export function ExchangeView(props: ExchangeViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.exchange}>
      <View style={styles.messageBubble}>
        <AppText color="onBrand" selectable>
          {props.exchange.message}
        </AppText>
      </View>
      <AssistantLabel />
      <Reply {...props} />
    </View>
  );
}

const BUBBLE = {
  paddingHorizontal: 14,
  paddingVertical: 10,
  borderRadius: RADII.card,
};

const useStyles = createThemedStyles((colors) => ({
  exchange: { gap: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  messageBubble: {
    ...BUBBLE,
    alignSelf: 'flex-end',
    maxWidth: '85%',
    borderBottomRightRadius: RADII.tag,
    backgroundColor: colors.brand,
  },
  replyBubble: {
    ...BUBBLE,
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderTopLeftRadius: RADII.tag,
    backgroundColor: colors.brandSubtle,
  },
  pendingBubble: {
    width: '60%',
    gap: SPACING.sm,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  errorBubble: { flexDirection: 'row', gap: SPACING.sm, backgroundColor: colors.dangerSubtle },
  errorText: { flexShrink: 1 },
  retryButton: { alignSelf: 'flex-start' },
}));
