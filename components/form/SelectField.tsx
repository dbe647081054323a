import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import SelectRow from '../SelectRow';
import type { SelectRowProps } from '../SelectRow';
import type { OptionValue } from '../types';
import type { BoundProp, FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  OptionValue
> &
  Omit<SelectRowProps<OptionValue>, BoundProp>;

export default function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectRow<OptionValue>
      {...rowProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
