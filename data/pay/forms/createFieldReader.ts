import type { z } from 'zod';
import type { NumberFormatter } from '../../format/createNumberFormatter';

/** Parses `text` with `field`. An error goes to the form field at `path`, and gives `null`. */
type ReadField = <Output>(
  path: string,
  text: string,
  field: z.ZodType<Output, string>,
) => Output | null;

export type FormContext = { read: ReadField; formatter: NumberFormatter };

/** For forms in which switches decide which fields are shown, and so validated. */
export function createFieldReader(context: z.RefinementCtx): ReadField {
  return (path, text, field) => {
    const result = field.safeParse(text);
    if (!result.success) {
      context.addIssue({
        code: 'custom',
        path: path.split('.'),
        message: result.error.issues[0]?.message,
      });
    }
    return result.data ?? null;
  };
}
