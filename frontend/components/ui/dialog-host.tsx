import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useDialog, useOverlays } from '../../hooks/use-overlays';
import { SPACING } from '../../styles/tokens';
import { AppText } from './app-text';
import { Button } from './button';
import { ListRow } from './list-row';
import { SheetPanel } from './sheet';

/**
 * Shows the current menu or confirmation. It is a plain view, not a `Modal`, because iOS cannot
 * present a share sheet or a second dialog while a modal is closing.
 */
export function DialogHost(): ReactElement | null {
  const dialog = useDialog();
  const { closeDialog } = useOverlays();
  useAnnouncement(dialog?.title);

  useEffect(() => {
    if (!dialog) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog();
      return true;
    });
    return () => subscription.remove();
  }, [dialog, closeDialog]);

  if (!dialog) return null;
  if (dialog.type === 'menu') {
    return (
      <SheetPanel title={dialog.title} onClose={closeDialog}>
        <View>
          {dialog.items.map((item) => (
            <ListRow
              key={item.label}
              {...item}
              trailing={null}
              onPress={() => {
                closeDialog();
                item.onPress();
              }}
            />
          ))}
        </View>
      </SheetPanel>
    );
  }
  return (
    <SheetPanel title={dialog.title} onClose={closeDialog}>
      <AppText color="textSecondary" style={styles.message}>
        {dialog.message}
      </AppText>
      <Button
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'danger' : 'primary'}
        onPress={() => closeDialog(true)}
      />
      <Button label={dialog.cancelLabel ?? 'Not now'} variant="plain" onPress={closeDialog} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.md } });
