import { inviteeEmailSchema, MAX_CO_HOST_COUNT } from '@quadhop/domain/hosting/co-host-invite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../hooks/use-action';
import { SPACING } from '../../styles/tokens';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { TextField } from '../ui/text-field';

export const CO_HOST_ROLE_TEXT =
  'Co-hosts can edit the event and scan passes. Only the host can cancel or delete it.';

interface InviteFieldProps {
  buttonLabel: string;
  coHostCount: number;
  action: Action<[email: string]>;
}

export function InviteField({ buttonLabel, coHostCount, action }: InviteFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [formatError, setFormatError] = useState<string>();

  async function submitAddress(): Promise<void> {
    const { data: email, error } = inviteeEmailSchema.safeParse(text);
    setFormatError(error?.issues[0]?.message);
    if (email && (await action.run(email))) setText('');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setFormatError(undefined);
    action.clearError();
  }

  if (coHostCount >= MAX_CO_HOST_COUNT) {
    return (
      <Banner
        tone="brand"
        icon="people-outline"
        message={`All ${MAX_CO_HOST_COUNT} co-host spots are taken`}
      />
    );
  }
  return (
    <View style={styles.field}>
      <TextField
        label="Their university e-mail"
        placeholder="Member’s address"
        icon="mail-outline"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitAddress}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        error={formatError ?? action.errorMessage}
      />
      <Button
        label={buttonLabel}
        icon="person-add-outline"
        variant="secondary"
        isPending={action.isPending}
        onPress={submitAddress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
