import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '../types';

/** Binds a field to the form value at `name`, which must be of type `Value`. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
};

/** The props of an unbound control that a field supplies from the form. */
export type BoundProp = 'value' | 'error' | 'onChange';

export type OptionFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  OptionValue
> & {
  options: readonly Option<OptionValue>[];
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
};
