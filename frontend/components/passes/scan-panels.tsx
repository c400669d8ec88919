import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { SCANNER_COLORS } from '../../styles/passes-palette';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { SlideIn } from '../ui/slide-in';
import type { ScanPresentation } from './scan-presentation';

/** On a shorter screen the full-size result would cover the viewfinder. */
const COMPACT_SCREEN_HEIGHT = 700;
const MAX_MESSAGE_SCALE = 1.5;

/** The verdict, large enough to read at arm's length. `children` is an optional button. */
export function ScanResultPanel({
  tone,
  icon,
  title,
  message,
  children,
}: ScanPresentation & { children?: ReactNode }): ReactElement {
  const { fill } = SCANNER_COLORS[tone];
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  useAnnouncement(`${title}. ${message}`);
  return (
    <SlideIn
      role="status"
      aria-label="Scan result"
      style={[styles.result, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={isCompact ? 48 : 68} fixedColor={FIXED_COLORS.white} />
      <AppText
        variant={tone === 'neutral' || isCompact ? 'largeTitle' : 'hero'}
        isCentered
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText isCentered maxFontSizeMultiplier={MAX_MESSAGE_SCALE} style={styles.text}>
        {message}
      </AppText>
      {children}
    </SlideIn>
  );
}

interface ScanHintPanelProps {
  /** A spinner is shown without one. */
  icon?: IconName;
  title: string;
  message: string;
}

export function ScanHintPanel({ icon, title, message }: ScanHintPanelProps): ReactElement {
  return (
    <View style={styles.hint}>
      <View style={styles.hintIcon}>
        {icon ? (
          <Icon name={icon} size={24} fixedColor={FIXED_COLORS.white} />
        ) : (
          <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />
        )}
      </View>
      <View style={styles.hintText}>
        <AppText variant="headline" maxFontSizeMultiplier={MAX_MESSAGE_SCALE} style={styles.text}>
          {title}
        </AppText>
        <AppText
          variant="footnote"
          maxFontSizeMultiplier={MAX_MESSAGE_SCALE}
          style={styles.secondaryText}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: FIXED_COLORS.translucentWhite,
    backgroundColor: SCANNER_COLORS.panel,
  },
  hintIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.translucentWhite,
  },
  hintText: { flex: 1 },
  text: { color: FIXED_COLORS.white },
  secondaryText: { color: FIXED_COLORS.onTealSecondary },
});
