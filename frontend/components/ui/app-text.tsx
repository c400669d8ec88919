import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../styles/theme';
import type { ColorName } from '../../styles/tokens';
import { TYPOGRAPHY, type TextVariant } from '../../styles/typography';

/** As in the system's own text styles, headings grow less than body text, so words stay whole. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.4,
  largeTitle: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant]}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
