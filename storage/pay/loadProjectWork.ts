import { getDayRules } from '../../data/pay/getDayRules';
import { FLAT_TERMS } from '../../data/pay/flatTerms';
import { addDays } from '../../utils/calendarDate';
import { MINUTES_PER_DAY } from '../../utils/duration';
import { findRecord } from '../records';
import { getSettings } from '../settings';
import type { ProjectWork } from '../../data/pay/priceProject';
import type { DayRules } from '../../data/pay/types';
import type { PayLine } from '../../models/payLine';
import type { PayRules } from '../../models/records/invoiceContent';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { WorkDay } from '../../models/records/workDay';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Reader } from '../database/types';

// These statements run on every write, where building each with drizzle would
// cost more than running it.
const IN_RANGE = 'projectId = ? and workDate between ? and ?';
const SELECT_ENTRIES = `select record,
    exists (select 1 from "billedRecords" where recordId = id and invoiceId != ?),
    (select projectId = entry.projectId and workDate = entry.workDate
      from "billedPayLines" where recordId = id and invoiceId != ? order by invoiceId)
  from "timeEntries" as entry where ${IN_RANGE}`;
const SELECT_WORK_DAYS = `select record from "workDays" where ${IN_RANGE}`;
// Of two invoices that bill one entry, the lower id counts on every device.
const SELECT_BILLED_LINES = `select line from "billedPayLines" as billed
  where invoiceId = (select min(invoiceId) from "billedPayLines"
    where recordId = billed.recordId and invoiceId != ?)
  and ${IN_RANGE} order by invoiceId, rowid`;
const SELECT_BILLED_RULES = `select payRulesJson
  from "invoices" where id != ? and id in
    (select invoiceId from "billedPayLines" where ${IN_RANGE}) order by id`;

/** An entry starts up to a day after its work date, lasts a day, and can change time zone. */
const MAXIMUM_DAYS_TO_END = 3;

export type PayScope = {
  projectId: string;
  history: PayTerms[];
  weekStartDay: number;
  /** How many days apart two work dates can be and still be a short turnaround. */
  turnaroundDayCount: number;
};

export function loadPayScope(reader: Reader, projectId: string): PayScope {
  const project = findRecord(reader, 'projects', projectId);
  // Entries can arrive before their project, and record only hours until it does.
  const history = project?.terms ?? [FLAT_TERMS];
  const restMinutes = Math.max(
    ...history.map(terms => terms.turnaround?.minimumMinutes ?? 0),
  );
  return {
    projectId,
    history,
    weekStartDay: getSettings(reader).weekStartDay,
    turnaroundDayCount:
      restMinutes === 0
        ? 0
        : Math.ceil(restMinutes / MINUTES_PER_DAY) + MAXIMUM_DAYS_TO_END,
  };
}

/** Loads what the pay of `weeks` depends on. Dates before `weeks` price incompletely. */
export function loadProjectWork(
  { executeSql }: Reader,
  { projectId, history, weekStartDay, turnaroundDayCount }: PayScope,
  weeks: DateRange,
  ignoredInvoiceId = '',
): ProjectWork {
  const selectRows = (source: string, from: string, invoiceIds: string[]) =>
    executeSql(source, [...invoiceIds, projectId, from, weeks.to]).rows;
  const from = addDays(weeks.from, -turnaroundDayCount);

  const entries: TimeEntry[] = [];
  const entryIds = new Set<string>();
  const rows = selectRows(SELECT_ENTRIES, from, [
    ignoredInvoiceId,
    ignoredInvoiceId,
  ]);
  for (const [json, isBilled, isBilledOnItsDate] of rows) {
    // An entry that another device moved after billing stays where it was billed.
    if (isBilledOnItsDate !== 0) {
      const entry = JSON.parse(String(json)) as TimeEntry;
      entries.push(entry);
      if (isBilled) {
        entryIds.add(entry.id);
      }
    }
  }
  const workDays = new Map(
    selectRows(SELECT_WORK_DAYS, weeks.from, [])
      .map(([json]) => JSON.parse(String(json)) as WorkDay)
      .map(workDay => [workDay.workDate, workDay]),
  );
  const lines = selectRows(SELECT_BILLED_LINES, weeks.from, [
    ignoredInvoiceId,
  ]).map(([json]) => JSON.parse(String(json)) as PayLine);
  const getRules = (date: CalendarDate): DayRules =>
    getDayRules(history, date, workDays.get(date));

  const billedRules = selectRows(SELECT_BILLED_RULES, weeks.from, [
    ignoredInvoiceId,
  ])
    .flatMap(([json]) => JSON.parse(String(json)) as PayRules[])
    .filter(rules => rules.projectId === projectId);
  const rulesByDate = new Map<CalendarDate, PayRules[]>();
  for (const rules of billedRules) {
    for (const date of rules.workDates) {
      if (weeks.from <= date && date <= weeks.to) {
        rulesByDate.set(date, [...(rulesByDate.get(date) ?? []), rules]);
      }
    }
  }
  const waivedAmountsByDate = new Map(
    [...workDays].map(([date, it]) => [date, it.waivedAdjustmentAmount]),
  );
  return {
    entries,
    getRules,
    weekStartDay,
    billing: { entryIds, lines, rulesByDate, waivedAmountsByDate },
  };
}
