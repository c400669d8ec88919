import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  /** `checkbox` toggles, `radio` is one of a set, and `button` performs an action. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'checkbox',
  icon,
  trailingIcon,
  isSelected = false,
  isDisabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. `isInset` is for a parent with gutters. */
export function ChipRow({
  children,
  isInset = false,
}: {
  children: ReactNode;
  isInset?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInset && styles.insetRow]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    maxWidth: '100%',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  row: { flexGrow: 0, flexShrink: 0 },
  insetRow: { marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
