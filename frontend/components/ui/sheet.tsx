import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { useScreenInsets } from './screen-insets';
import { SlideIn } from './slide-in';

interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A scrim with a panel at the bottom. It fills its parent. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={() => onClose()}
        style={[styles.backdrop, { minHeight: insets.top }]}
      />
      <SlideIn
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={() => onClose()}
        style={styles.panel}
      >
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
        >
          {children}
        </ScrollView>
      </SlideIn>
    </KeyboardAvoidingView>
  );
}

/** A modal sheet with custom content. For a menu or a confirmation, use `useOverlays`. */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: FIXED_COLORS.scrim },
  backdrop: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
}));
