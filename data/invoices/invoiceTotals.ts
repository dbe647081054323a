import {
  ZERO_AMOUNT,
  scaleAmount,
  sumAmounts,
  toAmount,
} from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type {
  DiscountRule,
  InvoiceContent,
  InvoiceLine,
} from '../../models/records/invoiceContent';

export const PERCENT_SCALE = 3;
export const FULL_PERCENT_THOUSANDTHS = 100_000;

export type InvoiceTotals = Pick<
  InvoiceContent,
  'subtotal' | 'discount' | 'salesTax' | 'total'
>;

/** Reimbursements are neither discounted nor taxed. */
export function isReimbursement({ kind }: InvoiceLine): boolean {
  return kind === 'perDiem' || kind === 'mileage' || kind === 'expense';
}

/** The amount that the discount applies to. */
export function sumServiceLines(lines: InvoiceLine[]): Amount {
  return sumAmounts(lines.filter(line => !isReimbursement(line)));
}

function applyPercent(amount: Amount, percentThousandths: number): Amount {
  return scaleAmount(amount, percentThousandths, FULL_PERCENT_THOUSANDTHS);
}

function computeDiscount(base: Amount, rule: DiscountRule | null): Amount {
  if (rule === null || base <= 0) {
    return ZERO_AMOUNT;
  }
  return rule.kind === 'percent'
    ? applyPercent(base, rule.percentThousandths)
    : toAmount(Math.min(rule.amount, base));
}

export function computeInvoiceTotals({
  lines,
  discountRule,
  salesTaxThousandths,
}: Pick<
  InvoiceContent,
  'lines' | 'discountRule' | 'salesTaxThousandths'
>): InvoiceTotals {
  const subtotal = sumAmounts(lines);
  const serviceAmount = sumServiceLines(lines);
  const discount = computeDiscount(serviceAmount, discountRule);
  const salesTax = applyPercent(
    toAmount(serviceAmount - discount),
    salesTaxThousandths,
  );
  return {
    subtotal,
    discount,
    salesTax,
    total: toAmount(subtotal - discount + salesTax),
  };
}
