import { hasEventEnded } from '@quadhop/domain/events/event';
import { formatEventTime, getVenueName } from '@quadhop/domain/events/event-text';
import type { PassEntry } from '@quadhop/domain/passes/pass-entry';
import { getPassStatus } from '@quadhop/domain/passes/pass-status';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { EventCover } from '../events/event-cover';
import { PASS_STATUS_STYLES } from '../passes/pass-status-styles';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const ENDED_STYLE = { label: 'Ended', icon: 'time', tone: 'brand' } as const;
const MAX_STUB_TEXT_SCALE = 1.3;

/** A pass in a list, shaped like a ticket whose stub holds the status. It opens the pass. */
export function PassCard({ pass, event, now }: PassEntry & { now: Date }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = getPassStatus(pass, event);
  const isUsable = status === 'active' && !hasEventEnded(event, now);
  const { label, icon, tone } =
    status === 'active' && !isUsable ? ENDED_STYLE : PASS_STATUS_STYLES[status];
  const timeText = event.status === 'cancelled' ? 'Cancelled' : formatEventTime(event, now, true);
  const venueName = getVenueName(event);

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Pass for ${event.title}, ${timeText}, ${venueName}, ${label}`}
        onPress={() => navigation.navigate('Pass', { eventId: event.id })}
        style={styles.row}
      >
        <EventCover event={event} iconSize={18} style={styles.cover} />
        <View style={styles.text}>
          <AppText variant="caption" color="accentText">
            {timeText}
          </AppText>
          <AppText variant="headline" numberOfLines={4}>
            {event.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {venueName}
          </AppText>
        </View>
        <View style={[styles.stub, isUsable && styles.usableStub]}>
          <Icon name={isUsable ? 'qr-code' : icon} size={26} color={isUsable ? 'onBrand' : tone} />
          <AppText
            variant="caption"
            color={isUsable ? 'onBrand' : tone}
            maxFontSizeMultiplier={MAX_STUB_TEXT_SCALE}
          >
            {label}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: 10 },
  cover: { width: 56, height: 66, marginVertical: 10 },
  text: { flex: 1, gap: 1, paddingVertical: 10 },
  stub: {
    minWidth: 72,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  usableStub: { backgroundColor: colors.brand, borderLeftWidth: 0 },
}));
