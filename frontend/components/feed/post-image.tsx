import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable } from '../ui/touchable';
import { ImageFrame } from './image-frame';

const LABEL = 'Photo in this post';

export function PostImage({ url }: { url: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={LABEL}
      accessibilityHint="Opens the photo full screen"
      onPress={() => navigation.navigate('ImageViewer', { url, label: LABEL })}
    >
      <ImageFrame uri={url} label="" />
    </Touchable>
  );
}
