import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './hosting-services';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-20T20:00:00-08:00');
const PICKED_TIME = new Date('2027-01-20T21:30:00-08:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(mode: DateTimePickerProps['mode']) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <NativeDateTimePicker
      label="Start"
      mode={mode}
      value={new Date(0)}
      colorScheme="light"
      accentColor="teal"
      {...callbacks}
    />,
  );
  return callbacks;
}

if (Platform.OS === 'android') {
  it.each([
    ['date', { date: PICKED_DATE, time: PICKED_TIME }, [PICKED_TIME]],
    ['date', { date: PICKED_DATE, time: null }, [PICKED_DATE]],
    ['date', { date: null, time: PICKED_TIME }, []],
    ['time', { date: null, time: PICKED_TIME }, [PICKED_TIME]],
  ] as const)(
    'in %s mode, turns the dialog answers %j into %j',
    async (mode, answers, expectedValues) => {
      jest.mocked(DateTimePickerAndroid.open).mockImplementation((options) => {
        const answer = answers[options.mode ?? 'date'];
        return answer ? options.onValueChange?.(CHANGE_EVENT, answer) : options.onDismiss?.();
      });
      const { onChange, onClose } = renderPicker(mode);
      await waitFor(() => expect(onClose).toHaveBeenCalled());
      expect(onChange.mock.calls.flat()).toEqual(expectedValues);
    },
  );
} else {
  it('shows an inline calendar in campus time', () => {
    renderPicker('date');
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: 'inline',
      timeZoneName: 'America/Los_Angeles',
    });
  });
}
