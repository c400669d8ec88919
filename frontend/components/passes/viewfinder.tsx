import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCANNER_COLORS, type ScannerTone } from '../../styles/passes-palette';
import { RADII } from '../../styles/tokens';

/** The frame's centre, as a fraction of the screen's height. It leaves room for the result. */
const CENTER_FRACTION = 0.42;

export function useViewfinderLayout(): { size: number; top: number } {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.7, height * 0.33);
  return { size, top: height * CENTER_FRACTION - size / 2 };
}

/** An aiming aid that takes the colour of the result. The camera reads codes outside it too. */
export function Viewfinder({ tone }: { tone: ScannerTone }): ReactElement {
  const { size, top } = useViewfinderLayout();
  const borderColor = SCANNER_COLORS[tone].frame;
  return <View style={[styles.frame, { top, width: size, height: size, borderColor }]} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    borderWidth: 4,
    borderRadius: RADII.sheet,
    pointerEvents: 'none',
  },
});
