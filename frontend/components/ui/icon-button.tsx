import type { ReactElement } from 'react';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** `inverse` is for teal and camera grounds. */
  variant?: 'surface' | 'primary' | 'plain' | 'inverse';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColors = {
    surface: colors.brand,
    primary: colors.onBrand,
    plain: colors.textSecondary,
    inverse: FIXED_COLORS.white,
  };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} fixedColor={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.brand },
  plain: {},
  inverse: { backgroundColor: FIXED_COLORS.translucentWhite },
}));
