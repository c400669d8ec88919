import { MAX_MESSAGE_LENGTH } from '@quadhop/domain/assistant/contracts';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { FieldError } from '../ui/field-error';
import { IconButton } from '../ui/icon-button';
import { BareInput } from '../ui/text-field';

interface MessageComposerProps {
  placeholder: string;
  /** While false, the member can still type, and the draft is kept. */
  canSend: boolean;
  onSend(message: string): void;
}

export function MessageComposer({
  placeholder,
  canSend,
  onSend,
}: MessageComposerProps): ReactElement {
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const message = draft.trim();
  const isTooLong = message.length > MAX_MESSAGE_LENGTH;
  const isSendable = canSend && message !== '' && !isTooLong;

  function sendDraft(): void {
    if (!isSendable) return;
    onSend(message);
    setDraft('');
    Keyboard.dismiss();
  }

  return (
    <View style={styles.composer}>
      <View style={[styles.frame, isTooLong && styles.invalidFrame]}>
        <BareInput
          label="Message"
          placeholder={placeholder}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          returnKeyType="send"
          submitBehavior="submit"
          style={styles.input}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="primary"
          isDisabled={!isSendable}
          onPress={sendDraft}
        />
      </View>
      <FieldError
        message={
          isTooLong
            ? `Use at most ${MAX_MESSAGE_LENGTH} characters. This has ${message.length}.`
            : null
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
