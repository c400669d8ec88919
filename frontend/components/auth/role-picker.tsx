import { ROLE_LABELS, ROLES, type Role } from '@quadhop/domain/accounts/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { FieldError } from '../ui/field-error';
import { Icon, type IconName } from '../ui/icon';
import { Touchable } from '../ui/touchable';

const LABEL = 'Your role on campus';
const ROLE_ICONS: Record<Role, IconName> = {
  student: 'school-outline',
  staff: 'briefcase-outline',
  affiliate: 'people-outline',
};

interface RolePickerProps {
  selectedRole: Role | null;
  onSelect(role: Role): void;
  error: string | null;
}

export function RolePicker({ selectedRole, onSelect, error }: RolePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="caption">{LABEL}</AppText>
      <View role="radiogroup" aria-label={LABEL} style={styles.options}>
        {ROLES.map((role) => {
          const isSelected = role === selectedRole;
          return (
            <Touchable
              key={role}
              role="radio"
              label={ROLE_LABELS[role]}
              aria-checked={isSelected}
              onPress={() => onSelect(role)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={ROLE_ICONS[role]} size={24} color={isSelected ? 'onBrand' : 'brand'} />
              <AppText variant="label" color={isSelected ? 'onBrand' : 'text'}>
                {ROLE_LABELS[role]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
