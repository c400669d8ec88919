import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export type Tone = 'brand' | 'success' | 'warning' | 'danger';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'brand' }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Subtle`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
