import { groupBy, sortBy } from '../../utils/collections';
import { getBilledRecordId } from './billing';
import { createWeeklyCounter } from './createWeeklyCounter';
import { countMinutes, isPayable } from './getPaidMinutes';
import { isSuperseded } from './payRules';
import {
  listDueLines,
  listOverbilledKinds,
  priceAdjustment,
} from './priceAdjustment';
import { priceExemptEntry } from './priceExemptEntry';
import { priceRemainder } from './priceRemainder';
import { priceWorkDate } from './priceWorkDate';
import { getTierCapacities } from './tiers';
import type { Billing, DayRules, PricedWorkDate, WorkDate } from './types';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';

/** One project's records over whole weeks, with the work date before them. */
export type ProjectWork = {
  entries: readonly TimeEntry[];
  getRules: (date: CalendarDate) => DayRules;
  weekStartDay: number;
  billing: Billing;
};

/** The id breaks ties, so that every device gives the same lines to the same entry. */
function sortByStart(entries: TimeEntry[]): TimeEntry[] {
  const byId = sortBy(entries, entry => entry.id);
  return sortBy(byId, entry => entry.shift.startMs);
}

function getRestMinutes(
  previousEntries: TimeEntry[],
  [firstEntry]: TimeEntry[],
): number | null {
  if (!firstEntry || previousEntries.length === 0) {
    return null;
  }
  const startMs = Math.max(...previousEntries.map(({ shift }) => shift.endMs));
  const endMs = firstEntry.shift.startMs;
  return Math.max(countMinutes({ startMs, endMs }), 0);
}

function priceUnbilled(
  day: WorkDate,
  billedEntryIds: Billing['entryIds'],
  billedLines: PayLine[],
): PayLine[] {
  const unbilled = day.entries.filter(({ id }) => !billedEntryIds.has(id));
  if (day.terms.pricing === 'flat' || unbilled.length === 0) {
    return [];
  }
  return unbilled.length === day.entries.length && billedLines.length === 0
    ? priceWorkDate(day)
    : priceRemainder(day, unbilled, billedLines);
}

/** The pay engine: returns every work date of `work` in order, with its lines. */
export function priceProject({
  entries,
  getRules,
  weekStartDay,
  billing,
}: ProjectWork): PricedWorkDate[] {
  const entriesByDate = groupBy(entries, entry => entry.shift.workDate);
  const billedByDate = groupBy(billing.lines, line => line.workDate);
  const invoicedIds = new Set(billing.lines.map(getBilledRecordId));
  const dates = new Set([...entriesByDate.keys(), ...billedByDate.keys()]);
  const weeklyCounter = createWeeklyCounter(weekStartDay);

  let previousEntries: TimeEntry[] = [];
  return [...dates].sort().map(date => {
    const dateEntries = sortByStart(entriesByDate.get(date) ?? []);
    const payableEntries = dateEntries.filter(isPayable);
    const restMinutes = getRestMinutes(previousEntries, payableEntries);
    if (payableEntries.length > 0) {
      previousEntries = payableEntries;
    }
    const createDay = (rules: DayRules): WorkDate => ({
      terms: rules.terms,
      dayPercent: rules.dayPercent,
      date,
      entries: payableEntries,
      tierCapacities: getTierCapacities(
        rules.terms,
        weeklyCounter.getRegularLimit(date, rules),
      ),
      restMinutes,
    });

    const day = createDay(getRules(date));
    const billedLines = billedByDate.get(date) ?? [];
    const ruleLines = billedLines.filter(line => line.kind !== 'imported');
    const remainder = priceUnbilled(day, billing.entryIds, ruleLines);

    const billedRules = billing.rulesByDate.get(date) ?? [];
    const billedDays = billedRules.map(createDay);
    const pricedDays = remainder.length > 0 ? [day, ...billedDays] : billedDays;
    const billedEntry = payableEntries.findLast(({ id }) =>
      billing.entryIds.has(id),
    );
    const adjustment =
      billedEntry &&
      !billedRules.some(it => isSuperseded(it, day, weekStartDay))
        ? priceAdjustment(pricedDays, billedEntry, [...ruleLines, ...remainder])
        : [];
    const unbilledLines = [
      ...remainder,
      ...listDueLines(adjustment, billing.waivedAmountsByDate.get(date)),
    ];
    weeklyCounter.countLines(date, pricedDays.length > 0 ? pricedDays : [day], [
      ...ruleLines,
      ...unbilledLines,
    ]);

    const pricedEntryIds = new Set(remainder.map(line => line.entryId));
    const exemptLines = dateEntries
      .filter(({ id }) => !pricedEntryIds.has(id) && !invoicedIds.has(id))
      .flatMap(entry =>
        priceExemptEntry(entry, billing.entryIds.has(entry.id)),
      );
    return {
      ...day,
      lines: [
        ...billedLines.map(line => ({ ...line, isUnbilled: false })),
        ...unbilledLines.map(line => ({ ...line, isUnbilled: true })),
        ...exemptLines,
      ],
      billedDays,
      overbilledKinds: listOverbilledKinds(adjustment),
    };
  });
}
