import { scaleHalfUp, sumBy } from '../../utils/arithmetic';
import type { Amount, Rate } from '../../models/money';

export const RATE_UNITS_PER_MINOR_UNIT = 100;
export const ZERO_AMOUNT = 0 as Amount;

function assertInteger(name: string, value: number): void {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${name} must be a safe integer; received ${value}`);
  }
}

export function toAmount(minorUnits: number): Amount {
  assertInteger('minorUnits', minorUnits);
  return minorUnits as Amount;
}

export function toRate(rateUnits: number): Rate {
  assertInteger('rateUnits', rateUnits);
  return rateUnits as Rate;
}

/** Never returns negative zero, which Intl prints with a sign. */
export function negateAmount(amount: Amount): Amount {
  return toAmount(0 - amount);
}

export function convertAmountToRate(amount: Amount): Rate {
  return toRate(amount * RATE_UNITS_PER_MINOR_UNIT);
}

/** Returns `rate` × `quantity` ÷ `quantityPerUnit`, rounded half up once. */
export function multiplyRate(
  rate: Rate,
  quantity: number,
  quantityPerUnit: number,
): Amount {
  return toAmount(
    scaleHalfUp(rate, quantity, quantityPerUnit * RATE_UNITS_PER_MINOR_UNIT),
  );
}

/** Returns `amount` × `numerator` ÷ `denominator`, rounded half up once. */
export function scaleAmount(
  amount: Amount,
  numerator: number,
  denominator: number,
): Amount {
  return toAmount(scaleHalfUp(amount, numerator, denominator));
}

export function sumAmounts(items: readonly { amount: Amount }[]): Amount {
  return toAmount(sumBy(items, item => item.amount));
}
