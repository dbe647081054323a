import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Applies changes of `storedValues` to `form`, except in its edited fields.
 * The library's `keepDirtyValues` would restore removed array items.
 */
export function useStoredValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  storedValues: Values | null,
): void {
  const { getValues, reset, setValues } = form;
  const previousValues: FieldValues = form.formState.defaultValues ?? {};

  useEffect(() => {
    if (storedValues && !isEqual(storedValues, previousValues)) {
      const edits = Object.entries(getValues()).filter(
        ([name, value]) => !isEqual(value, previousValues[name]),
      );
      reset(storedValues);
      setValues(
        { ...storedValues, ...Object.fromEntries(edits) },
        { shouldDirty: true },
      );
    }
  });
}
