import type { CampusEvent } from '@quadhop/domain/events/event';
import { formatEventTime, getVenueName } from '@quadhop/domain/events/event-text';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { EventCover } from '../events/event-cover';
import { AppText } from '../ui/app-text';
import { Skeleton, SkeletonGroup } from '../ui/skeleton';

const NOTCH_SIZE = 26;
const COVER_WIDTH = 64;
const COVER_HEIGHT = 76;
// Both keep the QR code on screen without scrolling.
const LONG_TITLE_LENGTH = 40;
const MAX_HEADING_SCALE = 1.5;

export function TicketHeading({ event, now }: { event: CampusEvent; now: Date }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <EventCover event={event} iconSize={20} style={styles.cover} />
      <View style={styles.headingText}>
        <AppText
          variant={event.title.length > LONG_TITLE_LENGTH ? 'headline' : 'title'}
          role="heading"
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
        >
          {event.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_HEADING_SCALE}>
          {event.status === 'cancelled' ? 'Cancelled' : formatEventTime(event, now, true)}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_HEADING_SCALE}>
          {getVenueName(event)}
        </AppText>
      </View>
    </View>
  );
}

/** A dashed border on one side is not drawn on iOS, so the perforation is an SVG line. */
function Perforation(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.dashes}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

/** A paper ticket for the teal ground: an optional stub, a perforation and the body. */
export function Ticket({
  stub,
  children,
}: {
  stub?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ticket}>
      {stub ? (
        <>
          {stub}
          <Perforation />
        </>
      ) : null}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

export function TicketSkeleton({ codeSize }: { codeSize: number }): ReactElement {
  const styles = useStyles();
  const stub = (
    <View style={styles.heading}>
      <Skeleton width={COVER_WIDTH} height={COVER_HEIGHT} radius={RADII.input} />
      <View style={[styles.headingText, styles.skeletonLines]}>
        <Skeleton width="80%" height={20} />
        <Skeleton width="55%" height={12} />
        <Skeleton width="45%" height={12} />
      </View>
    </View>
  );
  return (
    <Ticket stub={stub}>
      <SkeletonGroup label="Loading your pass" style={styles.skeletonBody}>
        <Skeleton width={codeSize} height={codeSize} radius={RADII.input} />
        <Skeleton width={104} height={34} />
        <Skeleton width={140} height={14} />
      </SkeletonGroup>
    </Ticket>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: { borderRadius: RADII.sheet, paddingTop: SPACING.lg, backgroundColor: colors.surface },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  cover: { width: COVER_WIDTH, height: COVER_HEIGHT },
  headingText: { flex: 1, gap: 1 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.teal,
  },
  dashes: { flex: 1, height: 2 },
  body: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  skeletonLines: { gap: SPACING.sm },
  skeletonBody: { alignItems: 'center', gap: SPACING.md },
}));
