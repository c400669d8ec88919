import type { CampusEvent } from '@quadhop/domain/events/event';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FIXED_COLORS, RADII } from '../../styles/tokens';
import { Icon } from '../ui/icon';
import { GeneratedCover } from './generated-cover';
import { VIBE_ICONS } from './vibe-icons';

interface EventCoverProps {
  event: Pick<CampusEvent, 'id' | 'vibe' | 'flyerUrl' | 'flyerThumbnailUrl'>;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
  iconSize?: number;
  isFullResolution?: boolean;
  /** Replaces the vibe icon on the generated cover. */
  children?: ReactNode;
}

/** The flyer, cropped to fit. The generated cover shows while it loads, and when there is none. */
export function EventCover({
  event,
  style,
  iconSize = 26,
  isFullResolution = false,
  children,
}: EventCoverProps): ReactElement {
  const imageUrl = isFullResolution ? event.flyerUrl : (event.flyerThumbnailUrl ?? event.flyerUrl);
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <GeneratedCover seed={event.id} vibe={event.vibe} />
      {children ?? (
        <View style={{ padding: iconSize * 0.4 }}>
          <Icon
            name={VIBE_ICONS[event.vibe].filled}
            size={iconSize}
            fixedColor={FIXED_COLORS.white}
          />
        </View>
      )}
      {imageUrl !== null && (
        <Image
          source={{ uri: imageUrl }}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADII.input },
});
