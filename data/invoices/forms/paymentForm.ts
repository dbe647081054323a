import { z } from 'zod';
import { PAYMENT_METHODS } from '../../../models/records/payment';
import { calendarDateSchema } from '../../../models/time';
import { createAmountField } from '../../forms/fieldSchemas';
import { toAmount } from '../../money/arithmetic';
import type { Amount } from '../../../models/money';
import type { Formatter } from '../../format/createFormatter';

export function createPaymentFormSchema(formatter: Formatter) {
  return z.object({
    amount: createAmountField(formatter),
    date: calendarDateSchema,
    method: z.enum(PAYMENT_METHODS),
  });
}

/** `owed` is the total less every other payment, and can be negative. */
export function describePaymentEffect(
  { formatAmount }: Formatter,
  owed: number,
  amount: Amount,
): { label: string; tone: 'success' | 'warning' | 'accent' } {
  const difference = formatAmount(toAmount(Math.abs(owed - amount)));
  if (amount === owed) {
    return { label: 'Pays it in full', tone: 'success' };
  }
  return amount < owed
    ? { label: `Leaves ${difference} due`, tone: 'warning' }
    : { label: `Overpays by ${difference}`, tone: 'accent' };
}
