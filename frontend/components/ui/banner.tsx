import { formatUpdateTime } from '@quadhop/domain/time/format-time';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useNow } from '../../hooks/use-now';
import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { Tone } from './tag';

interface BannerProps {
  message: string;
  /** Secondary text, beside `message` when it fits and under it otherwise. */
  detail?: string;
  icon: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  icon,
  tone = 'warning',
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View
      role="status"
      style={[styles.banner, { backgroundColor: colors[`${tone}Subtle`] }, style]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        <AppText variant="label" color={tone} style={styles.line}>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="footnote" color="textSecondary" style={styles.line}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

interface OfflineBannerProps extends Pick<BannerProps, 'detail' | 'style'> {
  /** The result of a live-data hook. */
  source: { isOffline: boolean; updatedAt: Date | null };
}

/** Renders nothing while `source` is online. */
export function OfflineBanner({ source, ...bannerProps }: OfflineBannerProps): ReactElement | null {
  const now = useNow();
  if (!source.isOffline) return null;
  const message = source.updatedAt
    ? `Offline · last updated ${formatUpdateTime(source.updatedAt, now)}`
    : 'Offline';
  return <Banner icon="cloud-offline-outline" message={message} {...bannerProps} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.input,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  line: { flexShrink: 1 },
});
