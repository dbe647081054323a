import { MINUTES_PER_HOUR } from '../../utils/duration';
import NativePicker from './NativePicker';
import type { TimePickerProps } from '../../models/services/uiServices';

export default function TimePicker({
  accessibilityLabel,
  value,
  valueText,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  // A fixed date without a daylight saving transition, so that every time exists.
  const time = new Date(2021, 0, 12, 0, value);

  return (
    <NativePicker
      mode="time"
      accessibilityLabel={accessibilityLabel}
      value={time}
      valueText={valueText}
      is24Hour={uses24HourClock}
      onChange={date =>
        onChange(date.getHours() * MINUTES_PER_HOUR + date.getMinutes())
      }
    />
  );
}
