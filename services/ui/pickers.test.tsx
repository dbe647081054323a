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

/** Returns the options that the system picker receives. */
async function getPickerOptions(label: string): Promise<unknown> {
  if (Platform.OS === 'ios') {
    return screen.getByLabelText(label).props;
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await fireEvent.press(screen.getByLabelText(label));
  return open.mock.lastCall?.[0];
}

async function renderDatePicker() {
  const onChange = jest.fn();
  await render(
    <DatePicker
      accessibilityLabel="Date"
      value="2027-01-04"
      valueText="Mon, Jan 4"
      minimumDate="2027-01-01"
      maximumDate="2027-01-14"
      getUtcOffset={() => 13 * 60}
      onChange={onChange}
    />,
  );
  return onChange;
}

async function renderTimePicker() {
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
  return onChange;
}

test('the date picker passes its dates at noon in the device’s zone', async () => {
  await renderDatePicker();

  expect(await getPickerOptions('Date')).toMatchObject({
    value: new Date('2027-01-04T12:00+13:00'),
    minimumDate: new Date('2027-01-01T12:00+13:00'),
    maximumDate: new Date('2027-01-14T12:00+13:00'),
  });
});

test('the date picker reports the local calendar date', async () => {
  const onChange = await renderDatePicker();

  await pickDate('Date', new Date('2027-01-07T12:00+13:00'));

  expect(onChange).toHaveBeenCalledWith('2027-01-07');
});

test('the time picker passes its time in UTC', async () => {
  await renderTimePicker();

  expect(await getPickerOptions('End')).toMatchObject({
    value: new Date('2021-01-12T07:00Z'),
    timeZoneName: 'UTC',
  });
});

test('the time picker reports minutes since midnight', async () => {
  const onChange = await renderTimePicker();

  await pickDate('End', new Date('2021-01-12T20:07Z'));

  expect(onChange).toHaveBeenCalledWith(1207);
});
