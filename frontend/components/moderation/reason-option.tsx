import { REPORT_REASON_LABELS, type ReportReason } from '@quadhop/domain/moderation/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  harassment: 'hand-left-outline',
  inappropriate: 'eye-off-outline',
  misleading: 'help-circle-outline',
  unsafe: 'warning-outline',
  other: 'chatbox-ellipses-outline',
};

interface ReasonOptionProps {
  reason: ReportReason;
  isSelected: boolean;
  onSelect(): void;
}

export function ReasonOption({ reason, isSelected, onSelect }: ReasonOptionProps): ReactElement {
  const label = REPORT_REASON_LABELS[reason];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.row}
    >
      <Icon name={REASON_ICONS[reason]} color="brand" />
      <AppText style={styles.label}>{label}</AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brand' : 'switchTrack'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
