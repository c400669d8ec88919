import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './headers';
import { useScreenInsets } from './screen-insets';

/** The background of every screen. It shrinks above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  // The app draws edge to edge, so Android does not resize the window and needs the padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A bar pinned to the bottom of a screen, for its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useScreenInsets();
  return <View style={[useStyles().footer, { paddingBottom: insets.bottom }]}>{children}</View>;
}

interface ScrollScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A stack screen: a header, scrolling content with gutters, and an optional pinned footer. */
export function ScrollScreen({
  children,
  footer,
  scrollRef,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.lg : insets.bottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
