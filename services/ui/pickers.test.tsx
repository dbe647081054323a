import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from './DatePicker';
import TimePicker from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function pickDate(label: string, date: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByLabelText(label), 'valueChange', event, date);
    return;
  }
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(event, date));
  await fireEvent.press(screen.getByLabelText(label));
}

test('the date picker reports the local calendar date', async () => {
  const onChange = jest.fn();
  await render(
    <DatePicker
      accessibilityLabel="Date"
      value="2027-01-04"
      valueText="Mon, Jan 4"
      onChange={onChange}
    />,
  );

  await pickDate('Date', new Date(2027, 0, 7, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-01-07');
});

test('the time picker reports minutes since midnight', async () => {
  const onChange = jest.fn();
  await render(
    <TimePicker
      accessibilityLabel="End"
      value={420}
      valueText="7:00 AM"
      uses24HourClock={false}
      onChange={onChange}
    />,
  );

  await pickDate('End', new Date(2021, 0, 12, 20, 7));

  expect(onChange).toHaveBeenCalledWith(1207);
});
