import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import FilterPills from '../FilterPills';
import ChoiceRow from './ChoiceRow';
import type { OptionFieldProps } from './fieldProps';

export default function PillField<Values extends FieldValues, Output>({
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
      <FilterPills
        accessibilityLabel={label}
        options={options}
        value={field.value}
        isWrapping
        onChange={field.onChange}
      />
    </ChoiceRow>
  );
}
