import { getTermsOnDate } from './getTermsOnDate';
import type { PayTerms } from '../../models/records/payTerms';
import type { CalendarDate } from '../../models/time';
import { payTermsSchema } from '../../models/records/payTerms';

/** Whether both pay the same, whatever their effective dates. */
export function areTermsEqual(first: PayTerms, second: PayTerms): boolean {
  // Parsing gives both the same key order.
  const serialize = (terms: PayTerms): string =>
    JSON.stringify(payTermsSchema.parse({ ...terms, effectiveFrom: null }));
  return serialize(first) === serialize(second);
}

/** The first date on which two histories differ: `''` from the start, `null` if never. */
export function findFirstChangedDate(
  before: readonly PayTerms[],
  after: readonly PayTerms[],
): CalendarDate | null {
  if (before.length === 0 || after.length === 0) {
    return '';
  }
  const changedDate = [...before, ...after]
    .map(terms => terms.effectiveFrom ?? '')
    .concat('')
    .sort()
    .find(
      date =>
        !areTermsEqual(
          getTermsOnDate(before, date),
          getTermsOnDate(after, date),
        ),
    );
  return changedDate ?? null;
}
