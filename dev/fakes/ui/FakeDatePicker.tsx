import { calendarDateSchema } from '../../../models/time';
import TypedPicker from './TypedPicker';
import type { DatePickerProps } from '../../../models/services/uiServices';

/** Accepts `YYYY-MM-DD` within the picker's bounds. */
export default function FakeDatePicker({
  accessibilityLabel,
  value,
  valueText,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const isValid = (text: string) =>
    calendarDateSchema.safeParse(text).success &&
    text >= (minimumDate ?? text) &&
    text <= (maximumDate ?? text);

  return (
    <TypedPicker
      accessibilityLabel={accessibilityLabel}
      inputText={value}
      valueText={valueText}
      isValid={isValid}
      onChangeText={onChange}
    />
  );
}
