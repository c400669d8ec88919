import type { CampusEvent } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCreatePass } from '../../hooks/passes/use-rsvp';
import { useIsOnline } from '../../hooks/use-device';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field-error';

/** Stands in for the QR code of an active pass whose token is not on this phone. */
export function MovePassPrompt({ event }: { event: CampusEvent }): ReactElement {
  const createPass = useCreatePass();
  const isOnline = useIsOnline();
  return (
    <View style={styles.prompt}>
      <AppText variant="title" role="heading" isCentered>
        Your code isn’t on this phone
      </AppText>
      <AppText color="textSecondary" isCentered>
        {isOnline
          ? 'Get a new code here. You keep your spot, and any earlier code stops working.'
          : 'You keep your spot. Reconnect to get a new code on this phone.'}
      </AppText>
      <Button
        label="Use this phone"
        icon="phone-portrait-outline"
        onPress={() => void createPass.run(event)}
        isPending={createPass.isPending}
        isDisabled={!isOnline}
        style={styles.button}
      />
      <View style={styles.error}>
        <FieldError message={createPass.errorMessage} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  button: { marginTop: SPACING.sm },
  error: { alignSelf: 'stretch' },
});
