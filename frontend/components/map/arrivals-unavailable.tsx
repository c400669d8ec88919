import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/use-device';
import { SPACING } from '../../styles/tokens';
import { EmptyState } from '../ui/empty-state';

export const ARRIVALS_UNAVAILABLE_TITLE = 'Arrivals unavailable';

export function ArrivalsUnavailable({ onRetry }: { onRetry(): void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <EmptyState
        icon="time-outline"
        title={ARRIVALS_UNAVAILABLE_TITLE}
        message={
          isOnline
            ? 'We can’t reach live times right now.'
            : 'Times return when you’re back online.'
        }
        action={isOnline ? { label: 'Try again', onPress: onRetry } : undefined}
      />
    </View>
  );
}

// Without its top padding, the state's button fits above the tab bar in a half-open sheet.
const styles = StyleSheet.create({ container: { marginTop: -SPACING.xl } });
