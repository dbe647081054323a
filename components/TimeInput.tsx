import { useFormatter } from '../context/useFormatter';
import { useServices } from '../context/useServices';
import Text from './Text';
import type { TimePickerProps } from '../models/services/uiServices';

export type TimeInputProps = Omit<
  TimePickerProps,
  'valueText' | 'uses24HourClock'
> & { isDisabled?: boolean };

export default function TimeInput({
  value,
  isDisabled = false,
  ...pickerProps
}: TimeInputProps) {
  const { TimePicker, locale } = useServices();
  const { formatTime } = useFormatter();

  return isDisabled ? (
    <Text color="muted">{formatTime(value)}</Text>
  ) : (
    <TimePicker
      {...pickerProps}
      value={value}
      valueText={formatTime(value)}
      uses24HourClock={locale.uses24HourClock}
    />
  );
}
