import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

const PRESET_TEXTS = ['', '10', '25', '50', '100'];
const MAX_DIGIT_COUNT = 6;

interface CapacitySheetProps {
  capacityText: string;
  error: string | undefined;
  onChange(capacityText: string): void;
  onClose(): void;
}

export function CapacitySheet({
  capacityText,
  error,
  onChange,
  onClose,
}: CapacitySheetProps): ReactElement {
  return (
    <Sheet isVisible title="Capacity" onClose={onClose}>
      <AppText color="textSecondary">RSVPs close when this many people are going.</AppText>
      <View style={styles.presets}>
        {PRESET_TEXTS.map((text) => (
          <Chip
            key={text}
            role="radio"
            label={text || 'No limit'}
            isSelected={text === capacityText}
            onPress={() => onChange(text)}
          />
        ))}
      </View>
      <TextField
        label="Number of guests"
        placeholder="No limit"
        icon="people-outline"
        value={capacityText}
        onChangeText={onChange}
        inputMode="numeric"
        maxLength={MAX_DIGIT_COUNT}
        error={error}
      />
      <Button label="Done" onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { marginTop: SPACING.sm },
});
