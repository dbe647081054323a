import { sumBy } from '../../utils/arithmetic';
import { sortBy } from '../../utils/collections';
import { sumAmounts, toAmount } from '../money/arithmetic';
import { createAmountLine } from './createLine';
import { getPaidMinutes } from './getPaidMinutes';
import { priceTime } from './priceTime';
import { priceWorkDate } from './priceWorkDate';
import {
  CHARGE_KINDS,
  getLineTier,
  splitIntoTiers,
  subtractTierMinutes,
  sumTierMinutes,
} from './tiers';
import type { WorkDate } from './types';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

/**
 * Subtracts `billedLines` from `dueLines` by amount, from the lines of billed
 * entries first. What is left of those moves to the first unbilled entry.
 */
function subtractAmounts(
  dueLines: PayLine[],
  billedLines: readonly PayLine[],
  unbilledEntries: TimeEntry[],
): PayLine[] {
  const findOwner = (line: PayLine): TimeEntry | undefined =>
    unbilledEntries.find(entry => entry.id === line.entryId);
  let credit: number = sumAmounts(billedLines);
  return sortBy(dueLines, line => (findOwner(line) ? 1 : 0)).flatMap(line => {
    const entry = findOwner(line) ?? unbilledEntries[0];
    const remainder = toAmount(Math.max(line.amount - credit, 0));
    credit -= line.amount - remainder;
    if (!entry || remainder === 0) {
      return [];
    }
    return remainder === line.amount
      ? [{ ...line, entryId: entry.id }]
      : [createAmountLine(entry, line.kind, remainder)];
  });
}

/**
 * Prices the whole date and subtracts `billedLines`: hours by their minutes,
 * and the day rate, premiums and fees by their amounts. No result is negative.
 */
export function priceRemainder(
  day: WorkDate,
  unbilledEntries: TimeEntry[],
  billedLines: readonly PayLine[],
): PayLine[] {
  const dueLines = priceWorkDate(day);
  const selectKind = (lines: readonly PayLine[], kind: PayLine['kind']) =>
    lines.filter(line => line.kind === kind);

  // The billed minutes come from the invoices, because another device can have
  // edited or deleted their entries since.
  const totalMinutes =
    sumBy(billedLines, line => line.workedMinutes) +
    sumBy(unbilledEntries, getPaidMinutes);
  // Regular hours that were billed before the date had a day rate count toward it.
  const [dayRateLine] = subtractAmounts(
    selectKind(dueLines, 'dayRate'),
    billedLines.filter(line => getLineTier(line.kind) === 'regular'),
    unbilledEntries,
  );
  const timeLines = priceTime(day, {
    entries: unbilledEntries,
    tierCapacities: subtractTierMinutes(
      splitIntoTiers(totalMinutes, day.tierCapacities),
      sumTierMinutes(billedLines),
    ),
    dayRate: dayRateLine?.rate ?? null,
  });
  const charges = CHARGE_KINDS.flatMap(kind =>
    subtractAmounts(
      selectKind(dueLines, kind),
      selectKind(billedLines, kind),
      unbilledEntries,
    ),
  );
  return [...timeLines, ...charges];
}
