import { getBadgeTextColor, type RouteBadge } from '@quadhop/domain/map/route-badge';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';

export const BADGE_WIDTH = 40;

interface RouteBadgeViewProps {
  badge: RouteBadge;
  size?: 'regular' | 'small';
}

/** Decorative: the row or heading beside it names the route to screen readers. */
export function RouteBadgeView({ badge, size = 'regular' }: RouteBadgeViewProps): ReactElement {
  const regularVariant = badge.text.length > 2 ? 'caption' : 'headline';
  return (
    <View aria-hidden style={[styles.badge, styles[size], { backgroundColor: badge.color }]}>
      <AppText
        variant={size === 'small' ? 'micro' : regularVariant}
        maxFontSizeMultiplier={1.4}
        style={{ color: getBadgeTextColor(badge.color) }}
      >
        {badge.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tag,
  },
  regular: { minWidth: BADGE_WIDTH, minHeight: 32 },
  small: { minWidth: 24, minHeight: 22 },
});
