import {
  addDays,
  getMonthRange,
  getWeekRange,
} from '../../../utils/calendarDate';
import type { BillableItem } from '../../../models/invoiceDraft';
import type { CalendarDate, DateRange } from '../../../models/time';

export const BILLING_PERIODS = [
  'all',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'custom',
] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export type SelectableItem = BillableItem & { isSelected: boolean };

/** Returns `null` for all dates. `from` and `to` are those of a custom period. */
export function getPeriodRange(
  { period, from, to }: DateRange & { period: BillingPeriod },
  today: CalendarDate,
  weekStartDay: number,
): DateRange | null {
  const thisWeek = getWeekRange(today, weekStartDay);
  const thisMonth = getMonthRange(today);
  return {
    all: null,
    thisWeek,
    lastWeek: getWeekRange(addDays(thisWeek.from, -1), weekStartDay),
    thisMonth,
    lastMonth: getMonthRange(addDays(thisMonth.from, -1)),
    custom: { from, to },
  }[period];
}

/** The period of an adjustment is already billed, so it belongs to any later one. */
function isInRange(
  { kind, date }: BillableItem,
  range: DateRange | null,
): boolean {
  return (
    !range || kind === 'adjustment' || (range.from <= date && date <= range.to)
  );
}

/** `preselectedIds` is `null` when every item starts selected. */
export function listSelectableItems(
  items: BillableItem[],
  preselectedIds: string[] | null,
  { range, toggledIds }: { range: DateRange | null; toggledIds: string[] },
): SelectableItem[] {
  const preselectedIdSet = preselectedIds && new Set(preselectedIds);
  const toggledIdSet = new Set(toggledIds);
  return items
    .filter(item => isInRange(item, range))
    .map(item => {
      const isPreselected = preselectedIdSet?.has(item.id) ?? true;
      return {
        ...item,
        isSelected: isPreselected !== toggledIdSet.has(item.id),
      };
    });
}

/** Returns `toggledIds` with each of `ids` added if absent, and removed if present. */
export function toggleIds(toggledIds: string[], ids: string[]): string[] {
  const result = new Set(toggledIds);
  ids.forEach(id => result.delete(id) || result.add(id));
  return [...result];
}
