import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate } from '../../utils/calendarDate';
import NativePicker from './NativePicker';
import type { DatePickerProps } from '../../models/services/uiServices';

export default function DatePicker({
  accessibilityLabel,
  value,
  valueText,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  return (
    <NativePicker
      mode="date"
      accessibilityLabel={accessibilityLabel}
      value={parseISO(value)}
      valueText={valueText}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? endOfDay(parseISO(maximumDate)) : undefined}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
}
