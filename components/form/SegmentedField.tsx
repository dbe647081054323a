import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import SegmentedControl from '../SegmentedControl';
import ChoiceRow from './ChoiceRow';
import type { OptionFieldProps } from './fieldProps';

export default function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isLabelHidden = false,
}: OptionFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceRow
      label={isLabelHidden ? undefined : label}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </ChoiceRow>
  );
}
