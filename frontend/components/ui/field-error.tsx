import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

/** Shows and announces `message`. It renders nothing without one. */
export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
