import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { FIXED_COLORS, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  description?: string;
  /** Short text at the right, such as the current setting. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      {leading}
      <View style={styles.text}>
        <View style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {description ? (
            <AppText variant="footnote" color="textSecondary">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="footnote" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.switchTrack, true: colors.brand }}
          ios_backgroundColor={colors.switchTrack}
          thumbColor={FIXED_COLORS.white}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  labels: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
