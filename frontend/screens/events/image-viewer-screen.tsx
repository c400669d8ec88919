import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/empty-state';
import { IconButton } from '../../components/ui/icon-button';
import { LightStatusBar } from '../../components/ui/light-status-bar';
import { PinchZoom } from '../../components/ui/pinch-zoom';
import { ScrollScreen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { useShareImage } from '../../hooks/hosting/use-share-image';
import type { RootScreenProps } from '../../navigation/routes';
import { FIXED_COLORS, SPACING } from '../../styles/tokens';

export function ImageViewerScreen({
  route,
  navigation,
}: RootScreenProps<'ImageViewer'>): ReactElement {
  const { url, label } = route.params;
  const insets = useScreenInsets();
  const shareImage = useShareImage();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollScreen title="Picture" exit="close">
        <EmptyState
          icon="image-outline"
          title="The picture didn’t load"
          message="Check your connection and try again."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      </ScrollScreen>
    );
  }
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[styles.header, { top: insets.top }]}>
        <IconButton label="Close" icon="close" onPress={navigation.goBack} />
        <IconButton label="Share picture" icon="share-outline" onPress={() => shareImage(url)} />
      </View>
      <PinchZoom>
        <Image
          source={{ uri: url }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={styles.image}
        />
      </PinchZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
  header: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  image: { flex: 1 },
});
