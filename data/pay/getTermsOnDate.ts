import type { PayTerms } from '../../models/records/payTerms';
import type { CalendarDate } from '../../models/time';

/** `history` is in effective order. Its first terms also cover every earlier date. */
export function getTermsOnDate(
  history: readonly PayTerms[],
  date: CalendarDate,
): PayTerms {
  const terms =
    history.findLast(({ effectiveFrom }) => (effectiveFrom ?? '') <= date) ??
    history[0];
  if (!terms) {
    throw new RangeError('history must hold at least one PayTerms');
  }
  return terms;
}
