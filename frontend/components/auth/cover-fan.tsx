import type { Vibe } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { FIXED_COLORS, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { GeneratedCover } from '../events/generated-cover';
import { AppText } from '../ui/app-text';

const FAN_HEIGHT = 224;
/** The height that the wordmark and the form take from the window. */
const RESERVED_HEIGHT = 480;
const MIN_SCALE = 0.45;

const COVERS: { title: string; vibe: Vibe; style: ViewStyle }[] = [
  {
    title: 'Free\ntacos',
    vibe: 'food',
    style: {
      transform: [{ translateX: -108 }, { translateY: 22 }, { rotate: '-10deg' }, { scale: 0.88 }],
    },
  },
  {
    title: 'Game\nday',
    vibe: 'sports',
    style: {
      alignItems: 'flex-end',
      transform: [{ translateX: 108 }, { translateY: 22 }, { rotate: '10deg' }, { scale: 0.88 }],
    },
  },
  { title: 'Jazz Under the Oaks', vibe: 'music', style: {} },
];

/** The decorative event covers above the wordmark. They shrink to fit a short phone. */
export function CoverFan(): ReactElement {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, Math.max(MIN_SCALE, (height - RESERVED_HEIGHT) / FAN_HEIGHT));
  return (
    <View aria-hidden style={[styles.frame, { height: FAN_HEIGHT * scale }]}>
      <View style={[styles.fan, { transform: [{ scale }] }]}>
        {COVERS.map(({ title, vibe, style }) => (
          <View key={vibe} style={[styles.cover, style]}>
            <GeneratedCover seed={title} vibe={vibe} />
            <AppText variant="largeTitle" allowFontScaling={false} style={styles.title}>
              {title}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  fan: { height: FAN_HEIGHT, alignItems: 'center' },
  cover: {
    position: 'absolute',
    width: 164,
    height: 206,
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADII.card,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
  title: { color: FIXED_COLORS.white },
});
