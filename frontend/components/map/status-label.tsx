import { STATUS_LABELS } from '@quadhop/domain/map/departure-text';
import type { DisplayStatus } from '@quadhop/domain/transit/freshness';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';

export const STATUS_STYLES: Record<DisplayStatus, { color: ColorName; icon: IconName }> = {
  live: { color: 'success', icon: 'radio-outline' },
  scheduled: { color: 'textSecondary', icon: 'time-outline' },
  stale: { color: 'warning', icon: 'hourglass-outline' },
  cancelled: { color: 'danger', icon: 'close-circle-outline' },
};

export function StatusLabel({ status }: { status: DisplayStatus }): ReactElement {
  const { color, icon } = STATUS_STYLES[status];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
