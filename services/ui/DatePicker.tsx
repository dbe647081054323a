import { MINUTES_PER_DAY } from '../../utils/duration';
import { toTimeMs, toWallClock } from '../../utils/wallClock';
import NativePicker from './NativePicker';
import type { DatePickerProps } from '../../models/services/uiServices';
import type { CalendarDate } from '../../models/time';

const NOON_MINUTE = MINUTES_PER_DAY / 2;

/**
 * Converts with `getUtcOffset`, because Hermes caches the time zone of
 * `Date`. A picker in UTC would mark the wrong day as today.
 */
export default function DatePicker({
  accessibilityLabel,
  value,
  valueText,
  minimumDate,
  maximumDate,
  getUtcOffset,
  onChange,
}: DatePickerProps) {
  const toLocalNoon = (date: CalendarDate) =>
    new Date(toTimeMs({ date, minuteOfDay: NOON_MINUTE }, getUtcOffset));
  const handleChange = (date: Date) => {
    const timeMs = date.getTime();
    onChange(toWallClock(timeMs, getUtcOffset(timeMs)).date);
  };

  return (
    <NativePicker
      mode="date"
      accessibilityLabel={accessibilityLabel}
      value={toLocalNoon(value)}
      valueText={valueText}
      minimumDate={minimumDate ? toLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      onChange={handleChange}
    />
  );
}
