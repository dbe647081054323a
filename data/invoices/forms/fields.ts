import { z } from 'zod';
import {
  MAXIMUM_NAME_LENGTH,
  allowEmpty,
  createNumberField,
} from '../../forms/fieldSchemas';
import { FULL_PERCENT_THOUSANDTHS, PERCENT_SCALE } from '../invoiceTotals';
import type { Formatter } from '../../format/createFormatter';

export const shortTextField = z
  .string()
  .trim()
  .max(MAXIMUM_NAME_LENGTH, `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`);

/** Reads a percentage as thousandths, and an empty field as 0. */
export function createPercentField(
  formatter: Formatter,
): z.ZodType<number, string> {
  const field = createNumberField(formatter, {
    scale: PERCENT_SCALE,
    minimum: 0,
    maximum: FULL_PERCENT_THOUSANDTHS,
  });
  return allowEmpty(field).transform(thousandths => thousandths ?? 0);
}

export function formatPercentInput(
  formatter: Formatter,
  thousandths: number,
): string {
  return thousandths === 0
    ? ''
    : formatter.formatInput(thousandths, PERCENT_SCALE);
}
