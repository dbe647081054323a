import { sumAmounts } from '../../data/money/arithmetic';
import { getDayRules } from '../../data/pay/getDayRules';
import { isPayable } from '../../data/pay/getPaidMinutes';
import { priceMealPenalties } from '../../data/pay/meals';
import { priceProject } from '../../data/pay/priceProject';
import { getMissedRestMinutes } from '../../data/pay/priceTurnaround';
import {
  suggestDayType,
  SUGGESTION_DAY_COUNT,
} from '../../data/pay/suggestDayType';
import {
  loadPayScope,
  loadProjectWork,
} from '../../storage/pay/loadProjectWork';
import { getWorkDay } from '../../storage/pay/workDays';
import { addDays } from '../../utils/calendarDate';
import type { Amount } from '../../models/money';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { DayType, WorkDay } from '../../models/records/workDay';
import type { ProjectDate } from '../../storage/pay/priceWeeks';
import type { Context } from '../context';

/** What can be chosen or waived on a work date, whether or not it is waived now. */
export type WorkDayOptions = {
  workDay: WorkDay;
  terms: PayTerms;
  /** The rest before the date, if it is shorter than the minimum. */
  shortRestMinutes: number | null;
  mealPenaltyAmount: Amount;
  suggestedDayType: DayType | null;
  /** Every entry of the date is on an invoice, so no choice would change an amount. */
  isBilled: boolean;
};

/** `entry` is an unsaved entry to count in. Returns `null` when no pay rule prices the date. */
export function getWorkDayOptions(
  { database }: Context,
  { projectId, workDate, entry }: ProjectDate & { entry?: TimeEntry },
): WorkDayOptions | null {
  const scope = loadPayScope(database, projectId);
  const work = loadProjectWork(database, scope, {
    from: addDays(workDate, -SUGGESTION_DAY_COUNT),
    to: workDate,
  });
  const entries = entry
    ? [...work.entries.filter(({ id }) => id !== entry.id), entry]
    : work.entries;
  const getUnwaivedRules = (date: string) => getDayRules(scope.history, date);
  const day = priceProject({
    ...work,
    entries,
    getRules: getUnwaivedRules,
  }).find(({ date }) => date === workDate);
  const { terms } = getUnwaivedRules(workDate);
  if (terms.pricing === 'flat') {
    return null;
  }
  const workDay = getWorkDay(database, { projectId, workDate });
  const workedDates = new Set(
    entries.filter(isPayable).map(({ shift }) => shift.workDate),
  );
  const dayEntries = day?.entries ?? [];
  return {
    workDay,
    terms,
    shortRestMinutes:
      day && getMissedRestMinutes(day) > 0 ? day.restMinutes : null,
    mealPenaltyAmount: sumAmounts(day ? priceMealPenalties(day) : []),
    suggestedDayType:
      terms.dayTypePercents && workDay.dayType === null
        ? suggestDayType(workDate, workedDates)
        : null,
    isBilled:
      dayEntries.length > 0 &&
      dayEntries.every(({ id }) => work.billing.entryIds.has(id)),
  };
}
