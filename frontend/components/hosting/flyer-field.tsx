import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import { useOverlays } from '../../hooks/use-overlays';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { FieldError } from '../ui/field-error';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

interface FlyerProps {
  upload: ImageUpload;
  onRemove(): void;
}

export function FlyerField({
  url,
  upload,
  onRemove,
}: FlyerProps & { url: string | undefined }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showMenu } = useOverlays();
  const uri = upload.pendingUri ?? url;

  if (!uri) {
    return (
      <Touchable
        label="Add flyer"
        onPress={upload.pickImage}
        style={[styles.tile, styles.emptyTile]}
      >
        {upload.isUploading ? (
          <ActivityIndicator color={colors.brand} aria-hidden />
        ) : (
          <Icon name="image-outline" size={26} color="brand" />
        )}
        <AppText variant="caption" color="brand" isCentered>
          Add flyer
        </AppText>
      </Touchable>
    );
  }

  function showFlyerMenu(): void {
    showMenu({
      title: 'Flyer',
      items: [
        { label: 'Choose another image', icon: 'image-outline', onPress: upload.pickImage },
        { label: 'Remove flyer', icon: 'trash-outline', isDestructive: true, onPress: onRemove },
      ],
    });
  }

  return (
    <Touchable
      label="Change flyer"
      aria-busy={upload.isUploading}
      onPress={showFlyerMenu}
      style={styles.tile}
    >
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {upload.pendingUri === null ? (
        <View style={styles.badge}>
          <Icon name="pencil" size={14} fixedColor={FIXED_COLORS.white} />
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          {upload.isUploading ? (
            <ActivityIndicator color={FIXED_COLORS.white} aria-hidden />
          ) : (
            <Icon name="cloud-offline-outline" size={28} fixedColor={FIXED_COLORS.white} />
          )}
        </View>
      )}
    </Touchable>
  );
}

/** Says why the flyer is missing, and offers the ways out of a failed upload. */
export function FlyerError({ upload, onRemove }: FlyerProps): ReactElement | null {
  const styles = useStyles();
  if (upload.errorMessage === null) return null;
  return (
    <View style={styles.error}>
      <FieldError message={upload.errorMessage} />
      {upload.pendingUri !== null && (
        <View style={styles.actions}>
          <Button
            label="Try again"
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={upload.retryUpload}
          />
          <Button label="Remove flyer" variant="plain" size="small" onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 100,
    minHeight: 124,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.brandSubtle,
  },
  emptyTile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    padding: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.scrim },
  error: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
