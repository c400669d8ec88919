import { moveStart } from '@quadhop/domain/hosting/event-times';
import { getLocalDate, type TimeWindow } from '@quadhop/domain/time/campus-time';
import { formatDate, formatTime } from '@quadhop/domain/time/format-time';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useServices } from '../../hooks/use-services';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import { FieldGroup } from './field-group';

const PICKER_MODES = ['date', 'time'] as const;
const ROWS = {
  startAt: { label: 'Starts', name: 'Start', icon: 'time-outline' },
  endAt: { label: 'Ends', name: 'End', icon: 'flag-outline' },
} as const;

type PickerMode = (typeof PICKER_MODES)[number];

interface TimeRowProps {
  field: keyof TimeWindow;
  value: Date;
  openMode: PickerMode | null;
  onOpen(mode: PickerMode | null): void;
  onChange(value: Date): void;
}

function TimeRow({ field, value, openMode, onOpen, onChange }: TimeRowProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { DateTimePicker } = useServices();
  const { label, name, icon } = ROWS[field];
  const texts = { date: formatDate(getLocalDate(value)), time: formatTime(value) };
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.label}>
          <Icon name={icon} color="brand" />
          <AppText>{label}</AppText>
        </View>
        <View style={styles.pills}>
          {PICKER_MODES.map((mode) => (
            <Touchable
              key={mode}
              label={`${name} ${mode}, ${texts[mode]}`}
              aria-expanded={mode === openMode}
              onPress={() => onOpen(mode === openMode ? null : mode)}
              style={styles.touchArea}
            >
              <View style={[styles.pill, mode === openMode && styles.openPill]}>
                <AppText variant="label" color={mode === openMode ? 'onBrand' : 'brand'}>
                  {texts[mode]}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      {openMode && (
        <View style={styles.picker}>
          <DateTimePicker
            key={openMode}
            label={`Pick the ${name.toLowerCase()} ${openMode}`}
            mode={openMode}
            value={value}
            colorScheme={scheme}
            accentColor={colors.brand}
            onChange={onChange}
            onClose={() => onOpen(null)}
          />
        </View>
      )}
    </View>
  );
}

interface TimesFieldProps {
  times: TimeWindow;
  error: string | undefined;
  onChange(times: TimeWindow): void;
}

export function TimesField({ times, error, onChange }: TimesFieldProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<{
    field: keyof TimeWindow;
    mode: PickerMode | null;
  } | null>(null);

  function renderRow(field: keyof TimeWindow, handleChange: (value: Date) => void): ReactElement {
    return (
      <TimeRow
        field={field}
        value={times[field]}
        openMode={openPicker?.field === field ? openPicker.mode : null}
        onOpen={(mode) => {
          Keyboard.dismiss();
          setOpenPicker({ field, mode });
        }}
        onChange={handleChange}
      />
    );
  }

  return (
    <FieldGroup error={error}>
      {renderRow('startAt', (startAt) => onChange(moveStart(times, startAt)))}
      {renderRow('endAt', (endAt) => onChange({ ...times, endAt }))}
    </FieldGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  label: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  pills: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.tag,
    backgroundColor: colors.brandSubtle,
  },
  openPill: { backgroundColor: colors.brand },
  picker: { alignItems: 'center' },
}));
