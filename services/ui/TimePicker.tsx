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
  // In UTC, because Hermes caches its time zone: after the device changes zones,
  // the local time of a `Date` differs from the one that the picker shows.
  const time = new Date(Date.UTC(2021, 0, 12, 0, value));

  return (
    <NativePicker
      mode="time"
      accessibilityLabel={accessibilityLabel}
      value={time}
      valueText={valueText}
      timeZoneName="UTC"
      is24Hour={uses24HourClock}
      onChange={date =>
        onChange(date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes())
      }
    />
  );
}
