import { useFormatter } from '../context/useFormatter';
import { useServices } from '../context/useServices';
import { useToday } from '../context/useToday';
import { getYear } from '../utils/calendarDate';
import Text from './Text';
import type { DatePickerProps } from '../models/services/uiServices';

export type DateInputProps = Omit<
  DatePickerProps,
  'valueText' | 'getUtcOffset'
> & {
  isDisabled?: boolean;
};

export default function DateInput({
  value,
  isDisabled = false,
  ...pickerProps
}: DateInputProps) {
  const { DatePicker, clock } = useServices();
  const { formatDate } = useFormatter();
  const isCurrentYear = getYear(value) === getYear(useToday());

  const valueText = formatDate(
    value,
    isCurrentYear ? 'weekdayMonthDay' : 'full',
  );

  return isDisabled ? (
    <Text color="muted">{valueText}</Text>
  ) : (
    <DatePicker
      {...pickerProps}
      value={value}
      valueText={valueText}
      getUtcOffset={clock.getUtcOffset}
    />
  );
}
