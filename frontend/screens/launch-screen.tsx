import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../components/ui/empty-state';
import { Screen } from '../components/ui/screen';
import { Wordmark } from '../components/ui/wordmark';
import { FIXED_COLORS } from '../styles/tokens';

interface LaunchScreenProps {
  error?: unknown;
  onRetry?(): void;
}

/** Continues the splash screen until the member's account has loaded. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  if (error && onRetry) {
    return (
      <Screen>
        <ErrorState title="Your account didn’t load" error={error} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: FIXED_COLORS.teal },
});
