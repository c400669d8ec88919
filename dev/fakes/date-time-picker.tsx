import { getInstant, getLocalTime } from '@quadhop/domain/time/campus-time';
import { MINUTE_MS } from '@quadhop/domain/time/durations';
import type { DateTimePickerProps } from '@quadhop/frontend/services/hosting/hosting-services';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@quadhop/frontend/styles/tokens';
import { TYPOGRAPHY } from '@quadhop/frontend/styles/typography';
import type { ChangeEvent, ReactElement } from 'react';

/** The browser's own date or time input. */
export function FakeDateTimePicker({
  label,
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { date, minuteOfDay } = getLocalTime(value);
  const timeText = new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (!target.validity.valid) return;
    onChange(
      mode === 'date'
        ? getInstant(target.value, minuteOfDay)
        : getInstant(date, target.valueAsNumber / MINUTE_MS),
    );
  }

  return (
    <input
      autoFocus
      required
      type={mode}
      {...(mode === 'date' && { min: '2000-01-01', max: '2099-12-31' })}
      aria-label={label}
      defaultValue={mode === 'date' ? date : timeText}
      onChange={handleChange}
      style={{
        colorScheme,
        color: accentColor,
        fontFamily: TYPOGRAPHY.headline.fontFamily,
        fontSize: TYPOGRAPHY.headline.fontSize,
        minHeight: MIN_TOUCH_SIZE,
        marginBottom: SPACING.md,
        padding: `0 ${SPACING.md}px`,
        border: `1px solid ${accentColor}`,
        borderRadius: RADII.input,
        background: 'none',
        outline: 'none',
      }}
    />
  );
}
