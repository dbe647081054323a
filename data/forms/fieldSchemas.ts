import { z } from 'zod';
import { scaleHalfUp } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { parseDecimal } from '../format/decimal';
import { toAmount, toRate } from '../money/arithmetic';
import { getMinorUnitDigits, getRateDigits } from '../money/currencies';
import type { NumberFormatter } from '../format/createNumberFormatter';

// A form holds what the user typed. These schemas turn that text into stored
// values, with messages in the user's words.

export const MAXIMUM_NAME_LENGTH = 120;
const MAXIMUM_TEXT_LENGTH = 2000;
const MAXIMUM_MAJOR_UNITS = 999_999_999;

export function createNameField(missingMessage: string) {
  return z
    .string()
    .trim()
    .min(1, missingMessage)
    .max(
      MAXIMUM_NAME_LENGTH,
      `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`,
    );
}

/** Ignores case. An unchanged `storedName` passes, since two devices can each add one name. */
export function createUniqueNameField(
  noun: string,
  records: { name: string }[],
  storedName = '',
) {
  const takenNames = records
    .map(({ name }) => name.toLowerCase())
    .filter(name => name !== storedName.toLowerCase());
  return createNameField(`Enter the ${noun}’s name.`).refine(
    name => !takenNames.includes(name.toLowerCase()),
    `You already have a ${noun} with this name.`,
  );
}

export const optionalTextField = z
  .string()
  .trim()
  .max(MAXIMUM_TEXT_LENGTH, `Use ${MAXIMUM_TEXT_LENGTH} characters or fewer.`);

export const optionalEmailField = z
  .string()
  .trim()
  .refine(
    text => text === '' || z.regexes.unicodeEmail.test(text),
    'Enter an email address like billing@example.com.',
  );

type NumberLimits = {
  /** Implied decimal digits of the result, and of `minimum` and `maximum`. */
  scale: number;
  minimum: number;
  maximum: number;
};

export function createNumberField(
  formatter: NumberFormatter,
  { scale, minimum, maximum }: NumberLimits,
  invalidMessage = scale === 0
    ? 'Enter a whole number.'
    : `Enter a number like ${formatter.formatInput(125, 1)}.`,
) {
  return z
    .string()
    .transform(text => parseDecimal(text, scale, formatter.decimalSeparator))
    .pipe(
      z
        .number(invalidMessage)
        .min(
          minimum,
          minimum === 1 && scale > 0
            ? 'Enter more than 0.'
            : `Enter ${formatter.formatNumber(minimum, scale)} or more.`,
        )
        .max(
          maximum,
          `Enter ${formatter.formatNumber(maximum, scale)} or less.`,
        ),
    );
}

function createMoneyField(
  formatter: NumberFormatter,
  scale: number,
  minimum: number,
) {
  const maximum = MAXIMUM_MAJOR_UNITS * 10 ** scale;
  const example = formatter.formatAmountInput(toAmount(1250));
  return z
    .string()
    .trim()
    .min(1, 'Enter an amount.')
    .transform(text => text.replace(formatter.currencySymbol, ''))
    .pipe(
      createNumberField(
        formatter,
        { scale, minimum, maximum },
        `Enter an amount like ${example}.`,
      ),
    );
}

export function createAmountField(formatter: NumberFormatter, minimum = 1) {
  const scale = getMinorUnitDigits(formatter.currency);
  return createMoneyField(formatter, scale, minimum).transform(toAmount);
}

export function createRateField(formatter: NumberFormatter, minimum = 1) {
  const scale = getRateDigits(formatter.currency);
  return createMoneyField(formatter, scale, minimum).transform(toRate);
}

/** Reads decimal hours as whole minutes. */
export function createHoursField(
  formatter: NumberFormatter,
  maximumHours: number,
) {
  return createNumberField(formatter, {
    scale: 2,
    minimum: 1,
    maximum: maximumHours * 100,
  }).transform(hundredths => scaleHalfUp(hundredths, MINUTES_PER_HOUR, 100));
}

/** The text that a `createHoursField` field starts with. */
export function formatHoursInput(
  formatter: NumberFormatter,
  minutes: number,
): string {
  return formatter.formatInput(scaleHalfUp(minutes, 100, MINUTES_PER_HOUR), 2);
}

/** Reads an empty field as `null`. */
export function allowEmpty<Output>(field: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}
