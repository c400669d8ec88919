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
  /** Adds a Done button, which first submits an address that is still in the field. */
  onDone?(): void;
}

export function InviteField({
  buttonLabel,
  coHostCount,
  action,
  onDone,
}: InviteFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [formatError, setFormatError] = useState<string>();

  async function submitAddress(): Promise<boolean> {
    const { data: email, error } = inviteeEmailSchema.safeParse(text);
    setFormatError(error?.issues[0]?.message);
    const isSubmitted = email !== undefined && (await action.run(email));
    if (isSubmitted) setText('');
    return isSubmitted;
  }

  async function submitAndClose(): Promise<void> {
    if (text.trim() === '' || (await submitAddress())) onDone?.();
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setFormatError(undefined);
    action.clearError();
  }

  const doneButton = onDone && <Button label="Done" onPress={submitAndClose} />;
  if (coHostCount >= MAX_CO_HOST_COUNT) {
    return (
      <>
        <Banner
          tone="brand"
          icon="people-outline"
          message={`All ${MAX_CO_HOST_COUNT} co-host spots are taken`}
        />
        {doneButton}
      </>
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
      {doneButton}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
