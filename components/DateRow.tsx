import ControlRow from './ControlRow';
import DateInput from './DateInput';
import type { ControlRowProps } from './ControlRow';
import type { DateInputProps } from './DateInput';

export type DateRowProps = ControlRowProps &
  Omit<DateInputProps, 'accessibilityLabel'>;

export default function DateRow({
  label,
  description,
  error,
  ...inputProps
}: DateRowProps) {
  return (
    <ControlRow label={label} description={description} error={error}>
      <DateInput accessibilityLabel={label} {...inputProps} />
    </ControlRow>
  );
}
