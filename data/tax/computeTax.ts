import { scaleHalfUp } from '../../utils/arithmetic';
import { ZERO_AMOUNT, scaleAmount, toAmount } from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type {
  FilingStatus,
  TaxSettings,
} from '../../models/records/taxSettings';

const FULL_BASIS_POINTS = 10_000;
const NET_EARNINGS_BASIS_POINTS = 9235;
const SELF_EMPLOYMENT_BASIS_POINTS = 1530;
const SOCIAL_SECURITY_BASIS_POINTS = 1240;
const ADDITIONAL_MEDICARE_BASIS_POINTS = 90;

/** The Social Security wage base in cents. Years outside the table use the nearest. */
const WAGE_BASES = [
  { lastYear: 2024, cents: 168_600_00 },
  { lastYear: 2025, cents: 176_100_00 },
  { lastYear: 2026, cents: 184_500_00 },
];
const LATEST_WAGE_BASE_CENTS = 192_300_00;

const MEDICARE_THRESHOLD_CENTS: Record<FilingStatus, number> = {
  single: 200_000_00,
  headOfHousehold: 200_000_00,
  marriedJoint: 250_000_00,
  marriedSeparate: 125_000_00,
};

export type TaxRules = Omit<TaxSettings, 'expectedProfits'> & {
  currency: string;
};

export type Tax = {
  selfEmployment: Amount;
  /** The Social Security part above the wage base, which is subtracted. */
  wageBaseRelief: Amount;
  additionalMedicare: Amount;
  income: Amount;
  /** The sum of the lines above. */
  federal: Amount;
  state: Amount;
};

/** Taxes the net earnings, 92.35% of `profit`, that lie above `thresholdCents`. */
function taxNetEarnings(
  profit: Amount,
  basisPoints: number,
  thresholdCents: number,
): Amount {
  const scaledExcess =
    profit * NET_EARNINGS_BASIS_POINTS - thresholdCents * FULL_BASIS_POINTS;
  return toAmount(
    scaleHalfUp(Math.max(scaledExcess, 0), basisPoints, FULL_BASIS_POINTS ** 2),
  );
}

/** A loss is zero tax, and self-employment tax applies only to USD. */
export function computeTax(
  netProfit: Amount,
  taxYear: number,
  rules: TaxRules,
): Tax {
  const profit = toAmount(Math.max(netProfit, 0));
  const usProfit = rules.currency === 'USD' ? profit : ZERO_AMOUNT;
  const wageBaseCents =
    WAGE_BASES.find(({ lastYear }) => taxYear <= lastYear)?.cents ??
    LATEST_WAGE_BASE_CENTS;
  const selfEmployment = taxNetEarnings(
    usProfit,
    SELF_EMPLOYMENT_BASIS_POINTS,
    0,
  );
  const wageBaseRelief = taxNetEarnings(
    usProfit,
    SOCIAL_SECURITY_BASIS_POINTS,
    wageBaseCents,
  );
  const additionalMedicare = taxNetEarnings(
    usProfit,
    ADDITIONAL_MEDICARE_BASIS_POINTS,
    MEDICARE_THRESHOLD_CENTS[rules.filingStatus],
  );
  const income = scaleAmount(
    profit,
    rules.incomeTaxBasisPoints,
    FULL_BASIS_POINTS,
  );
  return {
    selfEmployment,
    wageBaseRelief,
    additionalMedicare,
    income,
    federal: toAmount(
      selfEmployment - wageBaseRelief + additionalMedicare + income,
    ),
    state: scaleAmount(profit, rules.stateTaxBasisPoints, FULL_BASIS_POINTS),
  };
}
