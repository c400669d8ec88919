import type { Pass } from '@quadhop/domain/passes/pass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { PASS_STATUS_STYLES } from './pass-status-styles';

export function ActiveBadge(): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = PASS_STATUS_STYLES.active;
  return (
    <View role="status" style={[styles.badge, { backgroundColor: colors[`${tone}Subtle`] }]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="headline" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

/** The status of a pass that no longer admits, too large to be mistaken for an active one. */
export function StatusPanel({
  status,
  hint,
}: {
  status: Pass['status'];
  hint: string;
}): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = PASS_STATUS_STYLES[status];
  return (
    <View role="status" style={[styles.panel, { backgroundColor: colors[`${tone}Subtle`] }]}>
      <Icon name={icon} size={56} color={tone} />
      <AppText variant="display" color={tone}>
        {label}
      </AppText>
      <AppText isCentered>{hint}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.tag,
  },
  panel: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.input,
  },
});
