import { countDaysBetween } from '../../utils/calendarDate';
import { negateAmount, toAmount } from '../money/arithmetic';
import { PERCENT_SCALE, sumServiceLines } from './invoiceTotals';
import type { Amount } from '../../models/money';
import type { InvoiceStatus } from '../../models/records/invoice';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { InvoiceLayout } from '../../models/records/invoiceSettings';
import type { PaymentMethod } from '../../models/records/payment';
import type { Formatter } from '../format/createFormatter';
import type { InvoiceTotals } from './invoiceTotals';

export const STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partial: 'Partial',
  paid: 'Paid',
  void: 'Void',
};

export const LAYOUT_LABELS: Record<InvoiceLayout, string> = {
  classic: 'Classic',
  compact: 'Compact',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  bankTransfer: 'Bank transfer',
  check: 'Check',
  cash: 'Cash',
  other: 'Other',
};

export function getTermsDays({ issueDate, dueDate }: InvoiceContent): number {
  return countDaysBetween(issueDate, dueDate);
}

/** `Net 30`, `Due on receipt` */
export function formatTerms(termsDays: number): string {
  return termsDays === 0 ? 'Due on receipt' : `Net ${termsDays}`;
}

export type AmountText = { label: string; value: string };

export function formatDeduction(formatter: Formatter, amount: Amount): string {
  return formatter.formatAmount(negateAmount(amount));
}

export type TotalsContent = InvoiceTotals &
  Pick<InvoiceContent, 'lines' | 'discountRule' | 'salesTaxThousandths'>;

/**
 * The rows between the lines and the total: none without a discount or tax.
 * A percentage names its base when reimbursements make that less than the subtotal.
 */
export function listSubtotalTexts(
  formatter: Formatter,
  content: TotalsContent,
): AmountText[] {
  const { subtotal, discount, discountRule, salesTax } = content;
  const serviceAmount = sumServiceLines(content.lines);
  const describePercent = (thousandths: number, base: number): string => {
    const percent = `${formatter.formatNumber(thousandths, PERCENT_SCALE)}%`;
    return serviceAmount === subtotal
      ? percent
      : `${percent} of ${formatter.formatAmount(toAmount(base))}`;
  };

  const rows: AmountText[] = [];
  if (discount !== 0) {
    rows.push({
      label:
        discountRule?.kind === 'percent'
          ? `Discount, ${describePercent(discountRule.percentThousandths, serviceAmount)}`
          : 'Discount',
      value: formatDeduction(formatter, discount),
    });
  }
  if (salesTax !== 0) {
    rows.push({
      label: `Sales tax, ${describePercent(content.salesTaxThousandths, serviceAmount - discount)}`,
      value: formatter.formatAmount(salesTax),
    });
  }
  return rows.length === 0
    ? []
    : [{ label: 'Subtotal', value: formatter.formatAmount(subtotal) }, ...rows];
}
