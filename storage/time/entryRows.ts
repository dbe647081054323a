import {
  and,
  between,
  count,
  desc,
  eq,
  exists,
  gt,
  lt,
  ne,
  sql,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { SQL } from 'drizzle-orm';
import { sumAmounts } from '../../data/money/arithmetic';
import { MAXIMUM_SHIFT_MS } from '../../data/time/findShiftProblem';
import { sumBy } from '../../utils/arithmetic';
import { getWeekRange } from '../../utils/calendarDate';
import { groupBy } from '../../utils/collections';
import { getSettings } from '../settings';
import { isOneOf, sumColumn } from '../sqlExpressions';
import { billedRecords, invoices } from '../tables/invoiceTables';
import { payLines, workDays } from '../tables/payTables';
import { projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';
import type { EntryRow, WeekEntryRow } from '../../models/entryRow';
import type { Page } from '../../models/page';
import type { Reader } from '../database/types';

/** No entry is longer than 24 hours, which bounds the scan of the start index. */
export function hasOverlap({ orm }: Reader): SQL<boolean> {
  const other = alias(timeEntries, 'other');
  return exists(
    orm
      .select({ id: other.id })
      .from(other)
      .where(
        and(
          gt(other.startMs, sql`${timeEntries.startMs} - ${MAXIMUM_SHIFT_MS}`),
          lt(other.startMs, timeEntries.endMs),
          gt(other.endMs, timeEntries.startMs),
          ne(other.id, timeEntries.id),
        ),
      ),
  ).mapWith(Boolean);
}

function listEntryRows(
  reader: Reader,
  condition: SQL,
  { offset, limit }: Page,
): EntryRow[] {
  const { orm } = reader;
  const rows = orm
    .select({
      entry: timeEntries.record,
      hasOverlap: hasOverlap(reader),
      workDay: workDays.record,
    })
    .from(timeEntries)
    .leftJoin(
      workDays,
      and(
        eq(workDays.projectId, timeEntries.projectId),
        eq(workDays.workDate, timeEntries.workDate),
      ),
    )
    .where(condition)
    .orderBy(desc(timeEntries.workDate), desc(timeEntries.startMs))
    .limit(limit)
    .offset(offset)
    .all();
  const entryIds = rows.map(({ entry }) => entry.id);
  const linesByEntry = groupBy(
    orm
      .select()
      .from(payLines)
      .where(isOneOf(payLines.entryId, entryIds))
      .all(),
    line => line.entryId,
  );
  const invoicesByEntry = new Map(
    orm
      .select({
        entryId: billedRecords.recordId,
        id: invoices.id,
        number: invoices.number,
      })
      .from(billedRecords)
      .innerJoin(invoices, eq(invoices.id, billedRecords.invoiceId))
      .where(isOneOf(billedRecords.recordId, entryIds))
      .all()
      .map(({ entryId, ...invoice }) => [entryId, invoice]),
  );
  return rows.map(row => {
    const lines = linesByEntry.get(row.entry.id) ?? [];
    const invoice = invoicesByEntry.get(row.entry.id) ?? null;
    const unbilledAdjustment = sumAmounts(
      invoice ? lines.filter(line => line.isUnbilled) : [],
    );
    return { ...row, lines, invoice, unbilledAdjustment };
  });
}

export function findEntryRow(reader: Reader, entryId: string): EntryRow | null {
  const page = { offset: 0, limit: 1 };
  return listEntryRows(reader, eq(timeEntries.id, entryId), page)[0] ?? null;
}

/** Newest first. */
export function listProjectEntryRows(
  reader: Reader,
  projectId: string,
  page: Page,
): WeekEntryRow[] {
  const { weekStartDay } = getSettings(reader);
  const rows = listEntryRows(
    reader,
    eq(timeEntries.projectId, projectId),
    page,
  );
  const weeks = rows.map(({ entry }) =>
    getWeekRange(entry.shift.workDate, weekStartDay),
  );
  const dateTotals = reader.orm
    .select({
      workDate: payLines.workDate,
      workedMinutes: sumColumn(payLines.workedMinutes),
      amount: sumColumn(payLines.amount),
    })
    .from(payLines)
    .where(
      and(
        eq(payLines.projectId, projectId),
        between(
          payLines.workDate,
          weeks.at(-1)?.from ?? '',
          weeks[0]?.to ?? '',
        ),
      ),
    )
    .groupBy(payLines.workDate)
    .all();
  return rows.map(row => {
    const range = getWeekRange(row.entry.shift.workDate, weekStartDay);
    const totals = dateTotals.filter(
      ({ workDate }) => workDate >= range.from && workDate <= range.to,
    );
    const workedMinutes = sumBy(totals, total => total.workedMinutes);
    return {
      ...row,
      week: { range, workedMinutes, amount: sumAmounts(totals) },
    };
  });
}

/** The entries of all projects that are marked `needsReview`, newest first. */
export function listReviewRows(reader: Reader, page: Page): EntryRow[] {
  return listEntryRows(reader, eq(timeEntries.needsReview, true), page);
}

export type ReviewScope = { projectId?: string; clientId?: string };

export function countReviewEntries(
  { orm }: Reader,
  { projectId, clientId }: ReviewScope,
): number {
  const row = orm
    .select({ entryCount: count() })
    .from(timeEntries)
    .leftJoin(projects, eq(projects.id, timeEntries.projectId))
    .where(
      and(
        eq(timeEntries.needsReview, true),
        projectId ? eq(timeEntries.projectId, projectId) : undefined,
        clientId ? eq(projects.clientId, clientId) : undefined,
      ),
    )
    .get();
  return row?.entryCount ?? 0;
}
