import { CODE_LENGTH } from '@quadhop/domain/auth/sign-in-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';

/** Room for a pasted line that has words around the code. */
const MAX_PASTE_LENGTH = 100;

interface CodeInputProps {
  code: string;
  onChangeText(text: string): void;
  isInvalid: boolean;
}

/**
 * One invisible field lies over the six boxes. With a field for each digit, paste and autofill
 * would fill only the first, and a screen reader would announce six identical fields.
 */
export function CodeInput({ code, onChangeText, isInvalid }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.nextBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="largeTitle">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <OtpTextInput
        aria-label="Six-digit code"
        inputCount={1}
        inputCellLength={MAX_PASTE_LENGTH}
        value={code}
        onChangeText={onChangeText}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        containerStyle={StyleSheet.absoluteFill}
        style={styles.field}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.surface,
  },
  nextBox: { borderWidth: 2, borderColor: colors.brand },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  field: { flex: 1, opacity: 0.02, color: FIXED_COLORS.transparent },
}));
