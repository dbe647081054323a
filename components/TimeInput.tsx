import { useFormatter } from '../context/useFormatter';
import { useServices } from '../context/useServices';
import type { TimePickerProps } from '../models/services/uiServices';

export type TimeInputProps = Omit<
  TimePickerProps,
  'valueText' | 'uses24HourClock'
>;

export default function TimeInput({ value, ...pickerProps }: TimeInputProps) {
  const { TimePicker, locale } = useServices();
  const { formatTime } = useFormatter();

  return (
    <TimePicker
      {...pickerProps}
      value={value}
      valueText={formatTime(value)}
      uses24HourClock={locale.uses24HourClock}
    />
  );
}
