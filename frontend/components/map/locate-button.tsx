import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { IconButton } from '../ui/icon-button';

/** Leaves room for the map provider's legal link, which sits just above the sheet. */
const SHEET_GAP = SPACING.xl;

interface LocateButtonProps {
  sheetTop: SharedValue<number>;
  /** The button follows the sheet up to this distance from the top, and is then covered by it. */
  minSheetTop: number;
  onPress(): void;
}

export function LocateButton({ sheetTop, minSheetTop, onPress }: LocateButtonProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetTop.get(), minSheetTop) }],
  }));
  return (
    <Animated.View style={[styles.button, animatedStyle]}>
      <IconButton label="Show my location" icon="navigate" onPress={onPress} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: -MIN_TOUCH_SIZE - SHEET_GAP,
    right: SPACING.gutter,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
