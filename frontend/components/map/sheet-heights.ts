import { useMemo } from 'react';

import type { SheetPosition } from '../../hooks/map/use-map-selection';
import { useScreenInsets } from '../ui/screen-insets';

/** The handle and one header. */
const COLLAPSED_CONTENT_HEIGHT = 76;
/** The handle, a header and three departures. */
const HALF_CONTENT_HEIGHT = 306;
const MAX_HALF_FRACTION = 0.58;

export type SheetHeights = Record<SheetPosition, number>;

export function useSheetHeights(screenHeight: number): SheetHeights {
  const { top, tabBar } = useScreenInsets();
  return useMemo(
    () => ({
      collapsed: tabBar + COLLAPSED_CONTENT_HEIGHT,
      half: Math.min(tabBar + HALF_CONTENT_HEIGHT, Math.round(screenHeight * MAX_HALF_FRACTION)),
      full: screenHeight - top,
    }),
    [screenHeight, top, tabBar],
  );
}
