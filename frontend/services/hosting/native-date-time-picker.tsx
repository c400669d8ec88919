import { CAMPUS } from '@quadhop/domain/campus';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './hosting-services';

/** Resolves to null when the dialog is dismissed. */
function openAndroidDialog(mode: DateTimePickerProps['mode'], value: Date): Promise<Date | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: CAMPUS.timeZone,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined dialog, so a picked date leads on to the time. */
function AndroidDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const pickValue = useEffectEvent(async () => {
    let pickedValue = await openAndroidDialog(mode, value);
    if (pickedValue && mode === 'date') {
      pickedValue = (await openAndroidDialog('time', pickedValue)) ?? pickedValue;
    }
    if (pickedValue) onChange(pickedValue);
    onClose();
  });
  useEffect(() => void pickValue(), []);
  return null;
}

function IosDateTimePicker({
  label,
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minuteInterval={5}
      timeZoneName={CAMPUS.timeZone}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
