import { payTermsSchema } from '../../models/records/payTerms';
import { getTermsOnDate } from './getTermsOnDate';
import type { PayTerms } from '../../models/records/payTerms';
import type { CalendarDate } from '../../models/time';

/** Whether both pay the same, whatever their effective dates. */
export function areTermsEqual(first: PayTerms, second: PayTerms): boolean {
  // Parsing gives both the same key order.
  const serializeTerms = (terms: PayTerms): string =>
    JSON.stringify(payTermsSchema.parse({ ...terms, effectiveFrom: null }));
  return serializeTerms(first) === serializeTerms(second);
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

/** Gives the first terms no date, and drops terms that repeat the ones before them. */
function normalizeHistory(history: PayTerms[]): PayTerms[] {
  return history
    .filter((terms, index) => {
      const previous = history[index - 1];
      return !previous || !areTermsEqual(previous, terms);
    })
    .map((terms, index) =>
      index === 0 ? { ...terms, effectiveFrom: null } : terms,
    );
}

function isReplaced(terms: PayTerms, from: CalendarDate | null): boolean {
  return (terms.effectiveFrom ?? '') >= (from ?? '');
}

/** The dates of the changes that terms effective from `from` would replace. */
export function listReplacedDates(
  history: readonly PayTerms[],
  from: CalendarDate | null,
): CalendarDate[] {
  return history
    .filter(terms => isReplaced(terms, from))
    .flatMap(terms => terms.effectiveFrom ?? []);
}

/** Makes `terms` apply to every date from `from` on, or to all dates when it is `null`. */
export function applyTerms(
  history: readonly PayTerms[],
  terms: PayTerms,
  from: CalendarDate | null,
): PayTerms[] {
  return normalizeHistory([
    ...history.filter(earlier => !isReplaced(earlier, from)),
    { ...terms, effectiveFrom: from },
  ]);
}

/** The dates of the removed terms go to the terms before them, or else after them. */
export function removeTerms(
  history: readonly PayTerms[],
  index: number,
): PayTerms[] {
  return normalizeHistory(history.filter((_, other) => other !== index));
}
