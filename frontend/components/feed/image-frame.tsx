import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { Icon } from '../ui/icon';

const BACKDROP_BLUR_RADIUS = 24;

interface ImageFrameProps {
  uri: string;
  /** Empty when a control around the frame carries the label. */
  label: string;
  children?: ReactNode;
}

/**
 * Shows a whole image over a blurred copy of itself. The frame has a fixed shape, so that an image
 * that loads late moves nothing.
 */
export function ImageFrame({ uri, label, children }: ImageFrameProps): ReactElement {
  const styles = useStyles();
  const imageProps = { source: { uri }, recyclingKey: uri, style: StyleSheet.absoluteFill };
  return (
    <View style={styles.frame}>
      <Icon name="image-outline" size={28} color="textSecondary" />
      <Image
        {...imageProps}
        accessibilityLabel=""
        contentFit="cover"
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image {...imageProps} accessibilityLabel={label} contentFit="contain" />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.skeleton,
  },
  // A blur fades at its edges, so they are moved outside the frame.
  backdrop: { transform: [{ scale: 1.4 }] },
}));
