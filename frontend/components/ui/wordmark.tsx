import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FIXED_COLORS } from '../../styles/tokens';
import { AppText } from './app-text';

/** The logo, for a teal ground. */
export function Wordmark(): ReactElement {
  return (
    <AppText
      variant="hero"
      aria-label="Quadhop"
      role="heading"
      allowFontScaling={false}
      isCentered
      style={{ color: FIXED_COLORS.cream }}
    >
      quadhop<Text style={{ color: FIXED_COLORS.coral }}>.</Text>
    </AppText>
  );
}
