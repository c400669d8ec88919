import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { useScreenInsets } from './screen-insets';

/** The large title of a tab, with its actions at the right. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const insets = useScreenInsets();
  return (
    <View style={[styles.header, styles.tabHeader, { paddingTop: insets.top }]}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export interface ScreenHeaderProps {
  title: string;
  /** `close` is for a screen that slides up. */
  exit?: 'back' | 'close';
  /** Defaults to going back. */
  onExit?(): void;
  /** One icon button. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  exit = 'back',
  onExit,
  action,
}: ScreenHeaderProps): ReactElement {
  const insets = useScreenInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        label={exit === 'back' ? 'Back' : 'Close'}
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        onPress={onExit ?? navigation.goBack}
      />
      <AppText variant="headline" role="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** The heading of a section, with a count or an action at the right. */
export function SectionHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="title" role="heading" style={styles.sectionTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  tabHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
  actions: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  sectionTitle: { flexShrink: 1 },
});
