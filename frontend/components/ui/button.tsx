import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../styles/theme';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII, SPACING, type Colors } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

/** `inverse` and `inversePlain` are for teal and camera grounds. */
type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'danger' | 'dangerPlain' | 'inverse' | 'inversePlain';

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the visible text is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  colors: Colors,
): Record<ButtonVariant, { fill: string; content: string }> {
  return {
    primary: { fill: colors.brand, content: colors.onBrand },
    secondary: { fill: colors.brandSubtle, content: colors.brand },
    plain: { fill: FIXED_COLORS.transparent, content: colors.brand },
    danger: { fill: colors.danger, content: colors.onBrand },
    dangerPlain: { fill: FIXED_COLORS.transparent, content: colors.danger },
    inverse: { fill: FIXED_COLORS.cream, content: FIXED_COLORS.teal },
    inversePlain: { fill: FIXED_COLORS.transparent, content: FIXED_COLORS.white },
  };
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isPending = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={isPending ? undefined : () => onPress()}
      style={[styles.button, styles[size], { backgroundColor: fill }, style]}
    >
      {isPending && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isPending && <Icon name={icon} size={18} fixedColor={content} />}
      <AppText
        variant={size === 'large' ? 'headline' : 'label'}
        isCentered
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
