import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { FIXED_COLORS, RADII, SPACING } from '../../styles/tokens';

const QUIET_ZONE = SPACING.xl;

/** Black on white in both themes, because many readers fail on an inverted code. */
export function PassQrCode({ code, size }: { code: string; size: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Pass QR code" style={styles.plate}>
      <QRCode
        value={code}
        size={size - 2 * QUIET_ZONE}
        color={FIXED_COLORS.black}
        backgroundColor={FIXED_COLORS.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: QUIET_ZONE, borderRadius: RADII.input, backgroundColor: FIXED_COLORS.white },
});
