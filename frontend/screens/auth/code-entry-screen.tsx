import { CODE_LIFETIME_MINUTES } from '@quadhop/domain/auth/sign-in-code';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '../../components/auth/code-input';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { FieldError } from '../../components/ui/field-error';
import { ScrollScreen } from '../../components/ui/screen';
import { useCodeEntry } from '../../hooks/auth/use-code-entry';
import { useCodeResend } from '../../hooks/auth/use-code-resend';
import { useOverlays } from '../../hooks/use-overlays';
import type { AuthRoutes } from '../../navigation/auth-routes';
import { SPACING } from '../../styles/tokens';

export function CodeEntryScreen({
  route,
}: NativeStackScreenProps<AuthRoutes, 'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { showToast } = useOverlays();
  const entry = useCodeEntry(email);
  const resend = useCodeResend(email);
  const isWaiting = resend.waitSeconds > 0;

  async function resendCode(): Promise<void> {
    if (!(await resend.run())) return;
    entry.reset();
    showToast('New code sent');
  }

  return (
    <ScrollScreen title="Sign in">
      <View style={styles.introduction}>
        <AppText variant="display" role="heading">
          Check your inbox
        </AppText>
        <AppText color="textSecondary">
          We sent a six-digit code to <AppText>{email}</AppText>. It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </AppText>
      </View>
      <CodeInput
        code={entry.code}
        onChangeText={entry.setCodeText}
        isInvalid={entry.errorMessage !== null && !entry.isComplete}
      />
      <FieldError message={entry.errorMessage} />
      <Button
        label="Verify code"
        onPress={entry.submit}
        isDisabled={!entry.isComplete}
        isPending={entry.isPending}
        style={styles.verifyButton}
      />
      {isWaiting ? (
        <AppText variant="label" color="textSecondary" isCentered style={styles.countdown}>
          Send a new code in {resend.waitSeconds} s
        </AppText>
      ) : (
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          onPress={resendCode}
          isPending={resend.isPending}
        />
      )}
      <FieldError message={resend.errorMessage} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, marginVertical: SPACING.md },
  verifyButton: { marginTop: SPACING.sm },
  countdown: { paddingVertical: SPACING.md, fontVariant: ['tabular-nums'] },
});
