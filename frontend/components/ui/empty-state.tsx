import { getErrorCode, getUserMessage } from '@quadhop/domain/errors/app-error';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { IconTile, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={64} />
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  /** What failed, such as "Events didn’t load". */
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  const isConnectionError = ['offline', 'unreachable'].includes(getErrorCode(error));
  return (
    <EmptyState
      icon={isConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 320 },
  action: { marginTop: SPACING.md },
});
