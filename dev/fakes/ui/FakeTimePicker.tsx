import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../../utils/duration';
import TypedPicker from './TypedPicker';
import type { TimePickerProps } from '../../../models/services/uiServices';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Accepts 24-hour `HH:mm`. */
export default function FakeTimePicker({
  accessibilityLabel,
  value,
  valueText,
  onChange,
}: TimePickerProps) {
  return (
    <TypedPicker
      accessibilityLabel={accessibilityLabel}
      inputText={new Date(value * MS_PER_MINUTE).toISOString().slice(11, 16)}
      valueText={valueText}
      isValid={text => TIME_PATTERN.test(text)}
      onChangeText={text =>
        onChange(
          Number(text.slice(0, 2)) * MINUTES_PER_HOUR + Number(text.slice(3)),
        )
      }
    />
  );
}
