import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { LightStatusBar } from '../ui/light-status-bar';
import { useScreenInsets } from '../ui/screen-insets';

interface InverseHeaderProps {
  title: string;
  subtitle?: string;
  /** One icon button. */
  action?: ReactNode;
}

/** The header of a screen with a teal or camera ground. */
export function InverseHeader({ title, subtitle, action }: InverseHeaderProps): ReactElement {
  const insets = useScreenInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <IconButton label="Close" icon="close" variant="inverse" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText
          variant="headline"
          role="heading"
          isCentered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="footnote" isCentered style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  title: { color: FIXED_COLORS.white },
  subtitle: { color: FIXED_COLORS.onTealSecondary },
  action: { width: MIN_TOUCH_SIZE },
});
