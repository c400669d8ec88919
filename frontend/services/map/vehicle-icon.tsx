import type { VehicleMarker } from '@quadhop/domain/map/map-features';
import { getBadgeTextColor } from '@quadhop/domain/map/route-badge';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { MARKER_COLORS, VEHICLE_FONT_SIZES } from '../../styles/map-palette';
import { TYPOGRAPHY } from '../../styles/typography';
import { MARKER_SIZE } from './marker-layout';

const DISC_SIZE = 31;
const MAX_REGULAR_TEXT_LENGTH = 2;

type VehicleIconProps = Pick<VehicleMarker, 'badgeText' | 'color' | 'bearing' | 'isStale'>;

/** The square corner is the top right one, which points north-east before rotation. */
function getPointerStyle(bearing: number): ViewStyle {
  return { borderTopRightRadius: 0, transform: [{ rotate: `${bearing - 45}deg` }] };
}

/** A route badge whose outline comes to a point in the direction of travel. */
export function VehicleIcon({
  badgeText,
  color,
  bearing,
  isStale,
}: VehicleIconProps): ReactElement {
  const backgroundColor = isStale ? MARKER_COLORS.stale : color;
  const isCompact = badgeText.length > MAX_REGULAR_TEXT_LENGTH;
  const textStyle = {
    color: getBadgeTextColor(backgroundColor),
    fontSize: isCompact ? VEHICLE_FONT_SIZES.compact : VEHICLE_FONT_SIZES.regular,
  };
  return (
    <View style={styles.frame}>
      <View
        style={[styles.disc, { backgroundColor }, bearing !== null && getPointerStyle(bearing)]}
      />
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, textStyle]}>
        {badgeText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
    borderColor: MARKER_COLORS.outline,
  },
  text: { fontFamily: TYPOGRAPHY.caption.fontFamily },
});
