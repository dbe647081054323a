import { sumBy } from '../../utils/arithmetic';
import { addDays } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import type { PerDiemDay } from '../../models/perDiem';
import type { CalendarDate } from '../../models/time';

export const FULL_DAY_PERCENT = 100;
export const TRAVEL_DAY_PERCENT = 75;

export type UnbilledDayOptions = {
  projectId: string;
  /** The per diem dates of the entries being billed. */
  selectedDates: CalendarDate[];
  /** The project's other per diem dates, billed or not, which also form the runs. */
  projectDates: CalendarDate[];
  billedDays: PerDiemDay[];
  isTravelDayReduced: boolean;
};

function listAdjacentDates(date: CalendarDate): CalendarDate[] {
  return [addDays(date, -1), addDays(date, 1)];
}

/**
 * Returns what each date is due less what it was billed. A date billed as the
 * end of a run gets the rest of its rate once a selected date extends that run.
 */
export function listUnbilledDays({
  projectId,
  selectedDates,
  projectDates,
  billedDays,
  isTravelDayReduced,
}: UnbilledDayOptions): PerDiemDay[] {
  const runDates = new Set([...projectDates, ...selectedDates]);
  const billedByDate = groupBy(billedDays, day => day.workDate);
  const getBilledPercent = (date: CalendarDate) =>
    sumBy(billedByDate.get(date) ?? [], day => day.percent);
  const getDuePercent = (date: CalendarDate) =>
    isTravelDayReduced &&
    listAdjacentDates(date).some(adjacent => !runDates.has(adjacent))
      ? TRAVEL_DAY_PERCENT
      : FULL_DAY_PERCENT;

  const formerTravelDates = isTravelDayReduced
    ? selectedDates
        .flatMap(listAdjacentDates)
        .filter(date => getBilledPercent(date) === TRAVEL_DAY_PERCENT)
    : [];
  return [...new Set([...selectedDates, ...formerTravelDates])]
    .sort()
    .map(workDate => ({
      projectId,
      workDate,
      percent: getDuePercent(workDate) - getBilledPercent(workDate),
    }))
    .filter(day => day.percent > 0);
}
