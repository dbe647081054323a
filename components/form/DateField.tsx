import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import DateRow from '../DateRow';
import type { CalendarDate } from '../../models/time';
import type { DateRowProps } from '../DateRow';
import type { BoundProp, FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  CalendarDate
> &
  Omit<DateRowProps, BoundProp>;

export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRow
      {...rowProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
