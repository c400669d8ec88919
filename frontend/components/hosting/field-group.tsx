import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { RowGroup } from '../ui/card';
import { FieldError } from '../ui/field-error';

/** A card of form rows, outlined and followed by `error` while there is one. */
export function FieldGroup({
  error,
  children,
}: {
  error: string | undefined;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <RowGroup style={error !== undefined && styles.invalid}>{children}</RowGroup>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  invalid: { borderColor: colors.danger },
}));
