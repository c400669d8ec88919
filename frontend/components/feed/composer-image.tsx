import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import { FIXED_COLORS, SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ImageFrame } from './image-frame';

interface ComposerImageProps {
  uri: string;
  upload: ImageUpload;
  onRemove(): void;
}

export function ComposerImage({ uri, upload, onRemove }: ComposerImageProps): ReactElement {
  return (
    <ImageFrame uri={uri} label="Your photo">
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
    </ImageFrame>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: FIXED_COLORS.scrim },
  remove: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
