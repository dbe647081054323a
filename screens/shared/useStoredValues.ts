import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Takes changes of the stored record into an open form, except in the fields
 * edited there. The form's own `keepDirtyValues` brings removed list items back.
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
