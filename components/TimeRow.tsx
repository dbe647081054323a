import ControlRow from './ControlRow';
import TimeInput from './TimeInput';
import type { ControlRowProps } from './ControlRow';
import type { TimeInputProps } from './TimeInput';

type Props = ControlRowProps & Omit<TimeInputProps, 'accessibilityLabel'>;

export default function TimeRow({
  label,
  description,
  error,
  ...inputProps
}: Props) {
  return (
    <ControlRow label={label} description={description} error={error}>
      <TimeInput accessibilityLabel={label} {...inputProps} />
    </ControlRow>
  );
}
