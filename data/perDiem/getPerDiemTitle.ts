import { FULL_DAY_PERCENT, TRAVEL_DAY_PERCENT } from './listUnbilledDays';
import type { PerDiemCharge } from '../../models/perDiem';

/** The description of the charge's invoice line. */
export function getPerDiemTitle({ percent }: PerDiemCharge): string {
  if (percent === FULL_DAY_PERCENT) {
    return 'Per diem';
  }
  return percent === TRAVEL_DAY_PERCENT
    ? `Per diem, first or last day (${percent}%)`
    : `Per diem, rest of a day billed earlier (${percent}%)`;
}
