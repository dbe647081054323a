import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { toAmount } from '../money/arithmetic';
import { listUnratedProjects } from './missingRates';

import type { UnratedProject } from './missingRates';
import type {
  ImportBilling,
  ImportPlan,
  ImportedRow,
  PlannedEntry,
  ProjectMatch,
} from './types';
import type { Amount } from '../../models/money';
import type { Project } from '../../models/records/project';
import type { CalendarDate } from '../../models/time';

export type ImportTotals = {
  entryCount: number;
  workedMinutes: number;
  amount: Amount;
};

/** The billable entries of one date that the file does, or does not, mark as invoiced. */
type BillableDay = ImportTotals & {
  workDate: CalendarDate;
  isInvoiced: boolean;
};

export type ImportSummary = Omit<ImportPlan, 'entries'> & {
  totals: ImportTotals;
  /** `null` when nothing is added. */
  range: { from: CalendarDate; to: CalendarDate } | null;
  billableDays: BillableDay[];
  nonBillable: ImportTotals;
  unpricedCount: number;
  untimedCount: number;
  projects: (ImportTotals & ProjectMatch & { isNew: boolean })[];
  unratedProjects: UnratedProject[];
};

export function isBilledBefore(
  { workDate, isInvoiced }: Pick<ImportedRow, 'workDate' | 'isInvoiced'>,
  { billedThrough }: Pick<ImportBilling, 'billedThrough'>,
): boolean {
  return isInvoiced || (billedThrough !== null && workDate <= billedThrough);
}

function sumTotals(items: ImportTotals[]): ImportTotals {
  return {
    entryCount: sumBy(items, item => item.entryCount),
    workedMinutes: sumBy(items, item => item.workedMinutes),
    amount: toAmount(sumBy(items, item => item.amount)),
  };
}

export function splitByBilling(
  { billableDays }: ImportSummary,
  billing: Pick<ImportBilling, 'billedThrough'>,
): Record<'billed' | 'unbilled', ImportTotals> {
  const groups = groupBy(billableDays, day => isBilledBefore(day, billing));
  return {
    billed: sumTotals(groups.get(true) ?? []),
    unbilled: sumTotals(groups.get(false) ?? []),
  };
}

function sumEntries(entries: PlannedEntry[]): ImportTotals {
  return {
    entryCount: entries.length,
    workedMinutes: sumBy(entries, ({ row }) => row.workedMinutes),
    amount: toAmount(sumBy(entries, ({ row }) => row.amount ?? 0)),
  };
}

/** Sums the entries of each key, and keeps the first as an example of its group. */
function sumGroups(
  entries: PlannedEntry[],
  getKey: (entry: PlannedEntry) => string,
): { first: PlannedEntry; totals: ImportTotals }[] {
  return [...groupBy(entries, getKey).values()].flatMap(group =>
    group.slice(0, 1).map(first => ({ first, totals: sumEntries(group) })),
  );
}

export function summarizePlan(
  plan: ImportPlan,
  storedProjects: Project[],
  currency: string,
): ImportSummary {
  const { entries, ...counts } = plan;
  const storedProjectIds = new Set(storedProjects.map(({ id }) => id));
  const dates = [...new Set(entries.map(({ row }) => row.workDate))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const billableEntries = entries.filter(({ row }) => row.isBillable);
  const projects = sumGroups(entries, ({ project }) => project.id).map(
    ({ first: { project }, totals }) => ({
      ...project,
      ...totals,
      isNew: !storedProjectIds.has(project.id),
    }),
  );
  return {
    ...counts,
    totals: sumEntries(entries),
    range: from && to ? { from, to } : null,
    billableDays: sumGroups(
      billableEntries,
      ({ row }) => `${row.workDate} ${row.isInvoiced}`,
    ).map(({ first: { row }, totals }) => ({
      ...totals,
      workDate: row.workDate,
      isInvoiced: row.isInvoiced,
    })),
    nonBillable: sumEntries(entries.filter(({ row }) => !row.isBillable)),
    unpricedCount: billableEntries.filter(({ row }) => row.amount === null)
      .length,
    untimedCount: entries.filter(({ row }) => row.startMs === null).length,
    projects: sortBy(projects, project => -project.workedMinutes),
    unratedProjects: listUnratedProjects(plan, storedProjects, currency),
  };
}
