import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { RADII, type ColorName } from '../../styles/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that does not follow the theme. It overrides `color`. */
  fixedColor?: string;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', fixedColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={fixedColor ?? colors[color]} aria-hidden />;
}

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size > 48 ? RADII.card : RADII.input,
        backgroundColor: colors.brandSubtle,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color="brand" />
    </View>
  );
}
