import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../hooks/use-location';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';

export function LocationCard(): ReactElement {
  const { permission, enableLocation } = useLocation();
  const isGranted = permission === 'granted';
  const isBlocked = permission === 'blocked';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name={isGranted ? 'checkmark-circle' : 'location-outline'} />
        <View style={styles.text}>
          <AppText variant="headline">{isGranted ? 'Location is on' : 'See what’s close'}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {isBlocked
              ? 'Location is off, so you won’t see walking times. Everything else works without it.'
              : 'Your location shows walking times and nearby stops. It’s optional, and other members never see it.'}
          </AppText>
        </View>
      </View>
      {!isGranted && (
        <Button
          label={isBlocked ? 'Open Settings' : 'Allow location'}
          variant="secondary"
          size="small"
          onPress={enableLocation}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
