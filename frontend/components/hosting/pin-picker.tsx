import { MAX_VENUE_TEXT_LENGTH } from '@quadhop/domain/hosting/event-details';
import type { VenueChoice } from '@quadhop/domain/hosting/event-draft';
import type { Coordinates } from '@quadhop/domain/geo/distance';
import type { MapMarker } from '@quadhop/domain/map/map-features';
import { CAMPUS_REGION, getStreetRegion } from '@quadhop/domain/map/region';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReducedMotion } from '../../hooks/use-device';
import { useLocation } from '../../hooks/use-location';
import { useServices } from '../../hooks/use-services';
import { useTheme } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ScreenFooter } from '../ui/screen';
import { TextField } from '../ui/text-field';

interface PinPickerProps {
  initialPin: Coordinates | null;
  initialName: string;
  onSelect(venue: VenueChoice): void;
}

export function PinPicker({ initialPin, initialName, onSelect }: PinPickerProps): ReactElement {
  const { MapView } = useServices();
  const { coordinates } = useLocation();
  const [camera, setCamera] = useState(initialPin ? getStreetRegion(initialPin) : CAMPUS_REGION);
  const [pin, setPin] = useState(initialPin);
  const [name, setName] = useState(initialName);
  const markers: MapMarker[] = pin
    ? [{ kind: 'image', icon: 'pin', id: 'pin', label: 'Venue pin', ...pin }]
    : [];

  function pinLocation(location: Coordinates): void {
    setPin(location);
    setCamera(getStreetRegion(location));
  }

  return (
    <>
      <View style={styles.map}>
        <MapView
          accessibilityLabel="Map for the venue pin"
          camera={camera}
          markers={markers}
          userLocation={coordinates}
          colorScheme={useTheme().scheme}
          isReducedMotion={useIsReducedMotion()}
          onPress={setPin}
        />
        <View style={styles.overlay}>
          <Banner
            tone="brand"
            icon="hand-left-outline"
            message={pin ? 'Tap the map to move the pin' : 'Tap the map to drop a pin'}
            style={styles.hint}
          />
          {coordinates && (
            <IconButton
              label="Pin my location"
              icon="locate"
              onPress={() => pinLocation(coordinates)}
            />
          )}
        </View>
      </View>
      <ScreenFooter>
        <TextField
          label="Name this place (optional)"
          placeholder="Lawn behind the library"
          value={name}
          onChangeText={setName}
          maxLength={MAX_VENUE_TEXT_LENGTH}
          returnKeyType="done"
        />
        <Button
          label="Use this spot"
          isDisabled={pin === null}
          onPress={() => pin && onSelect({ venueId: null, venueText: name.trim() || null, ...pin })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hint: { flex: 1 },
});
