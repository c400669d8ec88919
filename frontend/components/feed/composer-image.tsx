import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import { createThemedStyles } from '../../styles/theme';
import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

interface ComposerImageProps {
  uri: string;
  upload: ImageUpload;
  onRemove(): void;
}

export function ComposerImage({ uri, upload, onRemove }: ComposerImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image source={{ uri }} alt="Your photo" contentFit="cover" style={StyleSheet.absoluteFill} />
      {upload.pendingUri !== null && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          {upload.isUploading ? (
            <ActivityIndicator aria-label="Uploading photo" color={FIXED_COLORS.white} />
          ) : (
            <Button
              label="Retry upload"
              icon="refresh"
              variant="inverse"
              size="small"
              onPress={upload.retryUpload}
            />
          )}
        </View>
      )}
      <View style={styles.remove}>
        <IconButton label="Remove photo" icon="close" onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.skeleton,
  },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.scrim },
  remove: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
