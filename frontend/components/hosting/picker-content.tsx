import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { useScreenInsets } from '../ui/screen-insets';

/** A field that stays in view, above results that scroll. */
export function PickerContent({
  field,
  children,
}: {
  field: ReactNode;
  children: ReactNode;
}): ReactElement {
  const insets = useScreenInsets();
  return (
    <>
      <View style={styles.field}>{field}</View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.results, { paddingBottom: insets.bottom }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  results: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
