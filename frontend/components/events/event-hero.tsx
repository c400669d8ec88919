import type { CampusEvent } from '@quadhop/domain/events/event';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIXED_COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { Icon } from '../ui/icon';
import { useScreenInsets } from '../ui/screen-insets';
import { Touchable } from '../ui/touchable';
import { GeneratedCover } from './generated-cover';
import { VIBE_ICONS } from './vibe-icons';

const COVER_HEIGHT = 210;
const FLYER_SCREEN_FRACTION = 0.42;

/** The top of the detail screen. A flyer is shown whole, over a blurred copy of itself. */
export function EventHero({ event }: { event: CampusEvent }): ReactElement {
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const flyerHeight = Math.round(useWindowDimensions().height * FLYER_SCREEN_FRACTION);
  const { flyerUrl } = event;

  if (flyerUrl === null) {
    return (
      <View style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}>
        <GeneratedCover seed={event.id} vibe={event.vibe} />
        <Icon name={VIBE_ICONS[event.vibe].filled} size={64} fixedColor={FIXED_COLORS.white} />
      </View>
    );
  }
  return (
    <Touchable
      label="View flyer"
      onPress={() =>
        navigation.navigate('ImageViewer', { url: flyerUrl, label: `Flyer for ${event.title}` })
      }
      style={[
        styles.flyerArea,
        { height: insets.top + flyerHeight, paddingTop: insets.top + MIN_TOUCH_SIZE + SPACING.xs },
      ]}
    >
      <GeneratedCover seed={event.id} vibe={event.vibe} />
      <Image
        source={{ uri: event.flyerThumbnailUrl ?? flyerUrl }}
        accessibilityLabel=""
        blurRadius={40}
        contentFit="cover"
        style={styles.backdrop}
      />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Image
        source={{ uri: flyerUrl }}
        accessibilityLabel=""
        contentFit="contain"
        style={styles.flyer}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'flex-end',
    padding: SPACING.xl,
    paddingBottom: RADII.sheet + SPACING.xl,
  },
  flyerArea: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.gutter,
    paddingBottom: RADII.sheet + SPACING.lg,
  },
  // The blur fades at the image's edges, so they lie outside the area.
  backdrop: { position: 'absolute', top: -80, bottom: -80, left: -80, right: -80 },
  scrim: { backgroundColor: FIXED_COLORS.scrim, opacity: 0.6 },
  flyer: { flex: 1 },
});
