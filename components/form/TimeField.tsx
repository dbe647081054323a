import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import TimeRow from '../TimeRow';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  number
> & { description?: string; isDisabled?: boolean };

/** The form value is in minutes since midnight. */
export default function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeRow
      {...rowProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
