import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsKeyboardVisible } from '../../hooks/use-keyboard';
import { useOverlays, useToast } from '../../hooks/use-overlays';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SHADOWS, SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';
import { useScreenInsets } from './screen-insets';
import { SlideIn } from './slide-in';

const DURATION_MS_BY_TONE = { success: 3000, error: 6000 };

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const toast = useToast();
  const { hideToast } = useOverlays();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) return null;
  const position = isKeyboardVisible ? { top: insets.top } : { bottom: insets.tabBar + SPACING.sm };
  return (
    <View testID="toast-container" style={[styles.container, position]}>
      <SlideIn key={toast.message} role="status" style={styles.toast}>
        <Icon
          name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          color="background"
        />
        <AppText variant="label" color="background" style={styles.message}>
          {toast.message}
        </AppText>
      </SlideIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
}));
