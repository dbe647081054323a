import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate } from '../../utils/calendarDate';
import NativePicker from './NativePicker';
import type { DatePickerProps } from '../../models/services/uiServices';
import type { CalendarDate } from '../../models/time';

/**
 * Noon stays on `date` when the time zone that Hermes cached is up to 11 hours
 * from the device's. A picker in UTC would mark the wrong day as today.
 */
function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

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
      value={toLocalNoon(value)}
      valueText={valueText}
      minimumDate={minimumDate ? toLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
}
