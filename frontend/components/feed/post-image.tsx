import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

/** The frame has a fixed shape, so a loading image moves nothing. A tap shows the whole image. */
export function PostImage({ url, label }: { url: string; label: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={label}
      accessibilityHint="Opens the photo full screen"
      onPress={() => navigation.navigate('ImageViewer', { url, label })}
      style={styles.frame}
    >
      <Icon name="image-outline" size={28} color="textSecondary" />
      <Image
        source={{ uri: url }}
        recyclingKey={url}
        alt=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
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
}));
