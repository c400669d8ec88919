import type { CampusEvent } from '@quadhop/domain/events/event';
import { getVenueName } from '@quadhop/domain/events/event-text';
import { formatAbsoluteSchedule } from '@quadhop/domain/hosting/format-schedule';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useLinks } from '../../hooks/use-links';
import { createThemedStyles } from '../../styles/theme';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { EventCover } from '../events/event-cover';
import { AppText } from '../ui/app-text';
import { Card, Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const QR_CODE_SIZE = 184;

/** The event with its share link, as text and as a QR code. */
export function ShareCard({ event }: { event: CampusEvent }): ReactElement {
  const styles = useStyles();
  const { copyLink } = useLinks();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <EventCover event={event} iconSize={20} style={styles.cover} />
        <View style={styles.flexible}>
          <AppText variant="title">{event.title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatAbsoluteSchedule(event)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {getVenueName(event)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View accessible role="img" aria-label="QR code of the share link" style={styles.code}>
        <QRCode
          value={event.sourceUrl}
          size={QR_CODE_SIZE}
          color={FIXED_COLORS.black}
          backgroundColor={FIXED_COLORS.white}
        />
      </View>
      <AppText variant="footnote" color="textSecondary" isCentered>
        For posters and walk-ups. Anyone with the link sees the title, time and flyer.
      </AppText>
      <Touchable label="Copy link" onPress={() => copyLink(event.sourceUrl)} style={styles.link}>
        <AppText
          variant="footnote"
          color="brand"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.flexible}
        >
          {event.sourceUrl}
        </AppText>
        <Icon name="copy-outline" size={16} color="brand" />
        <AppText variant="label" color="brand">
          Copy
        </AppText>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { width: 64, height: 76 },
  flexible: { flex: 1 },
  code: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.white,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.brandSubtle,
  },
}));
