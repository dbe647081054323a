import { findDailyRate } from '../../data/perDiem/findDailyRate';
import { hasPayablePerDiem } from '../../data/perDiem/hasPayablePerDiem';
import { listUnbilledDays } from '../../data/perDiem/listUnbilledDays';
import { pricePerDiemDays } from '../../data/perDiem/pricePerDiemDays';
import {
  listBilledPerDiemDays,
  listPerDiemEntries,
} from '../../storage/perDiem/perDiemDays';
import { listPerDiemFiles } from '../../storage/perDiem/perDiemFiles';
import { findRecord } from '../../storage/records';
import { addDays } from '../../utils/calendarDate';
import { getToday } from '../../utils/wallClock';
import type { Amount } from '../../models/money';
import type { PerDiemPrice } from '../../models/perDiem';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

/** A date's share depends on its neighbors, and a neighbor's on the next date. */
const RUN_MARGIN_DAYS = 2;

export type PerDiemRequest = {
  projectId: string;
  /** The entries being billed. Those of other projects are ignored. */
  entries: TimeEntry[];
  /** The draft being edited, whose days do not count as billed. */
  invoiceId?: string | null;
  /** Days that the user adds, or subtracts when negative. */
  dayAdjustment?: number;
  /** The daily amount that the user typed for dates without a rate. */
  fallbackAmount?: Amount | null;
};

type DatesRequest = Omit<PerDiemRequest, 'entries'> & {
  /** In ascending order. */
  selectedDates: CalendarDate[];
  /** The last work date being billed, with or without per diem. */
  lastDate?: CalendarDate;
};

function listPerDiemDates(entries: TimeEntry[]): CalendarDate[] {
  return entries
    .filter(hasPayablePerDiem)
    .map(entry => entry.shift.workDate)
    .sort();
}

export function pricePerDiemDates(
  { database, services }: Context,
  {
    projectId,
    selectedDates,
    lastDate = selectedDates.at(-1),
    invoiceId = null,
    dayAdjustment = 0,
    fallbackAmount = null,
  }: DatesRequest,
): PerDiemPrice {
  if (selectedDates.length === 0 && dayAdjustment <= 0) {
    return { status: 'priced', dayCount: 0, days: [], charges: [] };
  }
  const perDiem = findRecord(database, 'projects', projectId)?.perDiem ?? null;
  const files = listPerDiemFiles(database);
  const defaultDate = lastDate ?? getToday(services.clock);
  const range = {
    from: addDays(selectedDates[0] ?? defaultDate, -RUN_MARGIN_DAYS),
    to: addDays(defaultDate, RUN_MARGIN_DAYS),
  };
  const days = listUnbilledDays({
    projectId,
    selectedDates,
    projectDates: listPerDiemDates(
      listPerDiemEntries(database, projectId, range, selectedDates),
    ),
    billedDays: listBilledPerDiemDays(database, projectId, range, invoiceId),
    isTravelDayReduced: perDiem?.isTravelDayReduced ?? false,
  });
  return pricePerDiemDays({
    days,
    dayAdjustment,
    defaultDate,
    getDailyRate: date => {
      const result = findDailyRate(files, perDiem, date);
      return 'reason' in result && fallbackAmount
        ? { amount: fallbackAmount, placeName: null }
        : result;
    },
  });
}

/** Prices one project's per diem for an invoice. */
export function pricePerDiem(
  context: Context,
  { entries, ...request }: PerDiemRequest,
): PerDiemPrice {
  const projectEntries = entries.filter(
    entry => entry.projectId === request.projectId,
  );
  return pricePerDiemDates(context, {
    ...request,
    selectedDates: listPerDiemDates(projectEntries),
    lastDate: projectEntries
      .map(entry => entry.shift.workDate)
      .sort()
      .at(-1),
  });
}
