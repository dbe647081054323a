import { countDaysBetween, getYear } from '../../utils/calendarDate';
import { getYearRange } from '../finances/periods';
import { scaleAmount, sumAmounts, toAmount } from '../money/arithmetic';
import { computeNetProfit } from './computeNetProfit';
import { computeTax } from './computeTax';
import { getCurrentQuarter, listRemainingDueDates } from './dueDates';
import type { NetProfit, TaxYearRecords } from './computeNetProfit';
import type { Tax, TaxRules } from './computeTax';
import type { Amount } from '../../models/money';
import type { TaxSettings } from '../../models/records/taxSettings';
import type { CalendarDate } from '../../models/time';

/** Keeps one early payment from being projected over the whole year. */
export const MINIMUM_PROJECTION_DAYS = 90;

type YearProfit = {
  amount: Amount;
  basis: 'actual' | 'expected' | 'projected';
  /** The figure that the user typed for the year, used or not. */
  expectedAmount: Amount | null;
  dayCount: number;
  elapsedDayCount: number;
};

export type TaxEstimate = {
  taxYear: number;
  profit: NetProfit;
  yearProfit: YearProfit;
  tax: Tax;
  paid: Amount;
  /** The part of `paid` that was recorded for the quarter that is due next. */
  paidThisQuarter: Amount;
  /** Federal tax not yet paid; never negative. */
  balance: Amount;
  /** Empty after the last date, and for a currency other than USD. */
  dueDates: CalendarDate[];
  /** The next quarterly payment, or the whole balance when no date is left. */
  nextPayment: Amount;
  unpaidWork: { amount: Amount; tax: Amount };
};

type EstimateInput = {
  taxYear: number;
  today: CalendarDate;
  settings: TaxSettings & TaxRules;
  records: TaxYearRecords;
  unpaidWork: Amount;
};

function getYearProfit(
  netProfit: Amount,
  { taxYear, today, settings }: EstimateInput,
): YearProfit {
  const { from, to } = getYearRange(taxYear);
  const inputs = {
    expectedAmount: settings.expectedProfits[taxYear] ?? null,
    dayCount: countDaysBetween(from, to) + 1,
    elapsedDayCount: countDaysBetween(from, today) + 1,
  };
  if (taxYear < getYear(today)) {
    return { ...inputs, basis: 'actual', amount: netProfit };
  }
  if (inputs.expectedAmount !== null) {
    return { ...inputs, basis: 'expected', amount: inputs.expectedAmount };
  }
  const divisor = Math.max(inputs.elapsedDayCount, MINIMUM_PROJECTION_DAYS);
  const amount = scaleAmount(netProfit, inputs.dayCount, divisor);
  return { ...inputs, basis: 'projected', amount };
}

/** The further tax that `unpaidWork` brings once it is paid this year. */
function computeUnpaidWorkTax(
  baseProfit: number,
  { today, settings, unpaidWork }: EstimateInput,
): Amount {
  const getTotalTax = (profit: number) => {
    const tax = computeTax(toAmount(profit), getYear(today), settings);
    return tax.federal + tax.state;
  };
  return toAmount(
    getTotalTax(baseProfit + unpaidWork) - getTotalTax(baseProfit),
  );
}

export function estimateTax(input: EstimateInput): TaxEstimate {
  const { taxYear, today, settings, records, unpaidWork } = input;
  const profit = computeNetProfit(records);
  const yearProfit = getYearProfit(profit.netProfit, input);
  const tax = computeTax(yearProfit.amount, taxYear, settings);
  const payments = records.taxRecords.filter(
    record => record.type === 'quarterlyPayment',
  );
  const quarter = getCurrentQuarter(taxYear, today);
  const paid = sumAmounts(payments);
  const balance = toAmount(Math.max(tax.federal - paid, 0));
  const dueDates =
    settings.currency === 'USD' ? listRemainingDueDates(taxYear, today) : [];
  const baseProfit =
    yearProfit.basis === 'actual' ? 0 : Math.max(yearProfit.amount, 0);
  return {
    taxYear,
    profit,
    yearProfit,
    tax,
    paid,
    paidThisQuarter: sumAmounts(
      payments.filter(payment => payment.quarter === quarter),
    ),
    balance,
    dueDates,
    nextPayment: scaleAmount(balance, 1, Math.max(dueDates.length, 1)),
    unpaidWork: {
      amount: unpaidWork,
      tax: computeUnpaidWorkTax(baseProfit, input),
    },
  };
}
