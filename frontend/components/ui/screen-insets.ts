import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../styles/tokens';

export const TAB_BAR_HEIGHT = 64;

interface ScreenInsets {
  /** Clears the status bar. */
  top: number;
  /** Clears the home indicator. */
  bottom: number;
  /** Clears the floating tab bar. */
  tabBar: number;
}

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  const bottom = Math.max(safeArea.bottom, SPACING.lg);
  return {
    top: Math.max(safeArea.top + SPACING.xs, SPACING.lg),
    bottom,
    tabBar: bottom + TAB_BAR_HEIGHT + SPACING.md,
  };
}
