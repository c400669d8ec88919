import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Touchable } from '../ui/touchable';

interface TransitRowProps {
  title: string;
  detail?: string;
  /** Replaces `title` and `detail` for screen readers. */
  accessibilityLabel?: string;
  leading: ReactNode;
  trailing?: ReactNode;
  isStruckThrough?: boolean;
  onPress?(): void;
}

/** The compact row that the sheet and the "Get there" card are made of. */
export function TransitRow({
  title,
  detail,
  accessibilityLabel = [title, detail].filter(Boolean).join(', '),
  leading,
  trailing,
  isStruckThrough = false,
  onPress,
}: TransitRowProps): ReactElement {
  const strikeStyle = isStruckThrough && styles.struckThrough;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="headline" style={strikeStyle}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="footnote" color="textSecondary" style={strikeStyle}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
