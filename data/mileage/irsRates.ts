import { toRate } from '../money/arithmetic';
import type { MileageRate } from '../../models/records/mileageRate';

/** The IRS standard mileage rate for business use, in hundredths of a cent. */
const RATES_BY_DATE = {
  '2022-01-01': 5850,
  '2022-07-01': 6250,
  '2023-01-01': 6550,
  '2024-01-01': 6700,
  '2025-01-01': 7000,
  '2026-01-01': 7250,
  '2026-07-01': 7600,
  '2027-01-01': 7650,
};

const IRS_ID_PREFIX = 'irs-';

/** The ids are fixed, so that two devices seed the same records. */
export const IRS_RATES: MileageRate[] = Object.entries(RATES_BY_DATE).map(
  ([effectiveFrom, rateUnits]) => ({
    id: `${IRS_ID_PREFIX}${effectiveFrom}`,
    effectiveFrom,
    ratePerMile: toRate(rateUnits),
  }),
);

export function isIrsRate({ id }: MileageRate): boolean {
  return id.startsWith(IRS_ID_PREFIX);
}
