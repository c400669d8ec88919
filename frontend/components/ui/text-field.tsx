import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { TYPOGRAPHY } from '../../styles/typography';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';

interface BareInputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  variant?: 'body' | 'title' | 'largeTitle';
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. */
export function BareInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      style={[
        styles.bareInput,
        font,
        inputProps.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends BareInputProps {
  /** Hides the visible label, for a field whose icon and placeholder explain it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string | null;
}

export function TextField({
  isLabelHidden = false,
  icon,
  trailing,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="caption">{inputProps.label}</AppText>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <BareInput
          {...inputProps}
          style={[styles.framedInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bareInput: { color: colors.text, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { textAlignVertical: 'top' },
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.brand },
  invalidFrame: { borderColor: colors.danger },
  framedInput: { flex: 1, minWidth: 0, minHeight: 50, paddingVertical: 14 },
}));
