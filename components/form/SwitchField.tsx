import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import SwitchRow from '../SwitchRow';
import type { SwitchRowProps } from '../SwitchRow';
import type { BoundProp, FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  boolean
> &
  Omit<SwitchRowProps, BoundProp>;

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      {...rowProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
