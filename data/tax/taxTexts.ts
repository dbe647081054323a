import { countDaysBetween } from '../../utils/calendarDate';
import { formatCount } from '../format/text';
import { negateAmount, scaleAmount, toAmount } from '../money/arithmetic';
import { MINIMUM_PROJECTION_DAYS } from './estimateTax';
import type { TaxRules } from './computeTax';
import type { TaxEstimate } from './estimateTax';
import type { Amount } from '../../models/money';
import type { CalendarDate } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

const DUE_SOON_DAYS = 30;
/** A recorded profit below this share of the expected one suggests missing records. */
const COMPLETE_PROFIT_SHARE = 0.9;

export type TaxLine = {
  label: string;
  detail?: string;
  amount: Amount;
  isTotal?: boolean;
};

function omitZeros(lines: TaxLine[]): TaxLine[] {
  return lines.filter(line => line.amount !== 0);
}

export function listProfitLines({
  profit,
  yearProfit,
}: TaxEstimate): TaxLine[] {
  return [
    { label: 'Payments received', amount: profit.payments },
    ...omitZeros([
      { label: 'Imported paid work', amount: profit.importedIncome },
      {
        label: '1099s',
        detail: 'beyond payments',
        amount: profit.extra1099Income,
      },
      { label: 'Sales tax collected', amount: negateAmount(profit.salesTax) },
      { label: 'Expenses', amount: negateAmount(profit.expenses) },
      {
        label: 'Meals',
        detail: 'at 50%',
        amount: negateAmount(profit.mealDeduction),
      },
      { label: 'Mileage', amount: negateAmount(profit.mileage) },
      { label: 'Depreciation', amount: negateAmount(profit.depreciation) },
    ]),
    {
      label: yearProfit.basis === 'actual' ? 'Net profit' : 'Net profit so far',
      amount: profit.netProfit,
      isTotal: true,
    },
  ];
}

function describeYearProfit({ yearProfit }: TaxEstimate): TaxLine {
  const { basis, amount, dayCount, elapsedDayCount } = yearProfit;
  const divisor = Math.max(elapsedDayCount, MINIMUM_PROJECTION_DAYS);
  const texts = {
    actual: { label: 'Net profit' },
    expected: { label: 'Expected profit', detail: 'your figure' },
    projected: {
      label: 'Projected profit',
      detail: `× ${dayCount} ÷ ${divisor} days`,
    },
  };
  return { ...texts[basis], amount };
}

export function listTaxLines(
  estimate: TaxEstimate,
  rules: TaxRules,
  formatter: Formatter,
): TaxLine[] {
  const { tax } = estimate;
  const overpaid = toAmount(estimate.paid - tax.federal);
  const isUsd = rules.currency === 'USD';
  return [
    describeYearProfit(estimate),
    ...omitZeros([
      {
        label: 'Self-employment tax',
        detail: '15.3% of 92.35%',
        amount: tax.selfEmployment,
      },
      {
        label: 'Above the wage base',
        detail: '12.4%',
        amount: negateAmount(tax.wageBaseRelief),
      },
      {
        label: 'Additional Medicare',
        detail: '0.9%',
        amount: tax.additionalMedicare,
      },
    ]),
    {
      label: 'Income tax',
      detail: `${formatter.formatNumber(rules.incomeTaxBasisPoints, 2)}%`,
      amount: tax.income,
    },
    {
      label: isUsd ? 'Federal tax' : 'Tax',
      amount: tax.federal,
      isTotal: true,
    },
    { label: 'Paid so far', amount: negateAmount(estimate.paid) },
    {
      label: 'Left to pay',
      detail:
        overpaid > 0
          ? `${formatter.formatAmount(overpaid)} overpaid`
          : undefined,
      amount: estimate.balance,
      isTotal: true,
    },
  ];
}

/** What `nextPayment` would be without `paidThisQuarter`. */
function getQuarterShare({
  balance,
  paidThisQuarter,
  dueDates,
}: TaxEstimate): Amount {
  return scaleAmount(toAmount(balance + paidThisQuarter), 1, dueDates.length);
}

/** A due date counts until it has passed, so `nextPayment` stays positive after a payment. */
function hasQuarterPayment({
  dueDates,
  paidThisQuarter,
}: TaxEstimate): boolean {
  return dueDates.length > 1 && paidThisQuarter > 0;
}

function isQuarterPaid(estimate: TaxEstimate): boolean {
  return (
    hasQuarterPayment(estimate) &&
    estimate.paidThisQuarter >= getQuarterShare(estimate)
  );
}

export function describeNextPayment(
  estimate: TaxEstimate,
  formatter: Formatter,
): string {
  const [dueDate] = estimate.dueDates;
  if (!dueDate) {
    return formatter.currency === 'USD'
      ? 'Due with your return'
      : 'Left to pay';
  }
  const dateText = formatter.formatDate(dueDate, 'monthDay');
  if (estimate.nextPayment === 0) {
    return `Nothing due ${dateText}`;
  }
  return `${isQuarterPaid(estimate) ? 'Optional' : 'Pay'} by ${dateText}`;
}

/** Returns `null` when all work is paid. */
export function describeUnpaidWork(
  { unpaidWork: { amount, tax } }: TaxEstimate,
  { formatAmount }: Formatter,
): string | null {
  return amount > 0
    ? `${formatAmount(amount)} of work isn’t paid yet. Set aside ${formatAmount(tax)} of it for tax.`
    : null;
}

/** At New Year the records replace the typed profit, though they may cover only part of the year. */
function isBelowExpectedProfit({ yearProfit, dueDates }: TaxEstimate): boolean {
  const { basis, amount, expectedAmount } = yearProfit;
  return (
    basis === 'actual' &&
    dueDates.length > 0 &&
    expectedAmount !== null &&
    amount < expectedAmount * COMPLETE_PROFIT_SHARE
  );
}

/** Returns `null` unless the next payment could mislead on its own. */
export function explainNextPayment(
  estimate: TaxEstimate,
  { formatAmount }: Formatter,
): string | null {
  const { taxYear, yearProfit, nextPayment, paidThisQuarter } = estimate;
  if (isBelowExpectedProfit(estimate)) {
    return `${taxYear} is over, so this uses your recorded profit of ${formatAmount(yearProfit.amount)}, which is less than you expected. Add any missing income as a 1099.`;
  }
  if (!hasQuarterPayment(estimate) || nextPayment === 0) {
    return null;
  }
  return isQuarterPaid(estimate)
    ? `You’ve already paid ${formatAmount(paidThisQuarter)} for this date. Anything more lowers the later payments.`
    : `You’ve paid ${formatAmount(paidThisQuarter)} of the ${formatAmount(getQuarterShare(estimate))} for this date. Anything above that lowers the later payments.`;
}

/** Returns `null` unless the year is paid, or a payment is due soon. */
export function describeTaxStatus(
  estimate: TaxEstimate,
  today: CalendarDate,
): { label: string; tone: 'success' | 'warning' } | null {
  const {
    dueDates: [dueDate],
    nextPayment,
    paid,
  } = estimate;
  if (nextPayment === 0) {
    return paid > 0 && !isBelowExpectedProfit(estimate)
      ? { label: 'Paid up', tone: 'success' }
      : null;
  }
  const dayCount = dueDate ? countDaysBetween(today, dueDate) : Infinity;
  if (dayCount > DUE_SOON_DAYS || isQuarterPaid(estimate)) {
    return null;
  }
  const label =
    ['Due today', 'Due tomorrow'][dayCount] ??
    `Due in ${formatCount(dayCount, 'day')}`;
  return { label, tone: 'warning' };
}
