import { useFormatter } from '../context/useFormatter';
import { useServices } from '../context/useServices';
import { useToday } from '../context/useToday';
import { getYear } from '../utils/calendarDate';
import type { DatePickerProps } from '../models/services/uiServices';

export type DateInputProps = Omit<DatePickerProps, 'valueText'>;

export default function DateInput({ value, ...pickerProps }: DateInputProps) {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatter();
  const isCurrentYear = getYear(value) === getYear(useToday());

  return (
    <DatePicker
      {...pickerProps}
      value={value}
      valueText={formatDate(value, isCurrentYear ? 'weekdayMonthDay' : 'full')}
    />
  );
}
