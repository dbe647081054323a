import { sumAmounts, toAmount, toRate } from '../data/money/arithmetic';
import { NO_BILLING } from '../data/pay/billing';
import { getDayRules } from '../data/pay/getDayRules';
import { priceProject } from '../data/pay/priceProject';
import { workDaySchema } from '../models/records/workDay';
import { payLines } from '../storage/tables/payTables';
import { buildTerms } from './factories';
import { buildDraftInvoice } from './invoiceFactories';
import type { PricedLine } from '../data/pay/types';
import type { PayLine } from '../models/payLine';
import type { Invoice } from '../models/records/invoice';
import type { PayTerms } from '../models/records/payTerms';
import type { TimeEntry } from '../models/records/timeEntry';
import type { WorkDay } from '../models/records/workDay';
import type { Reader } from '../storage/database/types';

export const DAY_TYPE_PERCENTS = {
  travel: 50,
  half: 50,
  sixthDay: 150,
  seventhDay: 200,
  holiday: 200,
};

export const MEAL_PENALTY = {
  afterMinutes: 360,
  amounts: [8_50, 11_00, 13_50].map(toAmount),
};

/** $500 for 10 hours, with the other rules of `buildTerms`. */
export function buildDayRateTerms(fields: Partial<PayTerms> = {}): PayTerms {
  return buildTerms({
    pricing: 'dayRate',
    hourlyRate: toRate(0),
    dayRate: toRate(500_0000),
    ...fields,
  });
}

export function buildWorkDay(fields: Partial<WorkDay> = {}): WorkDay {
  const { projectId = 'project', workDate = '2027-01-04' } = fields;
  const id = `${projectId}:${workDate}`;
  return workDaySchema.parse({ ...fields, id, projectId, workDate });
}

type PricingOptions = {
  terms?: PayTerms;
  workDays?: WorkDay[];
  billedLines?: PayLine[];
  weekStartDay?: number;
};

/** Runs the engine and returns the lines that are not billed yet. */
export function priceEntries(
  entries: TimeEntry[],
  {
    terms = buildTerms(),
    workDays = [],
    billedLines = [],
    weekStartDay = 1,
  }: PricingOptions = {},
): PricedLine[] {
  const entryIds = new Set(billedLines.map(line => line.entryId));
  return priceProject({
    entries,
    getRules: date =>
      getDayRules(
        [terms],
        date,
        workDays.find(workDay => workDay.workDate === date),
      ),
    weekStartDay,
    billing: { ...NO_BILLING, entryIds, lines: billedLines },
  })
    .flatMap(day => day.lines)
    .filter(line => !entryIds.has(line.entryId));
}

export function getTotal(
  entries: TimeEntry[],
  options?: PricingOptions,
): number {
  return sumAmounts(priceEntries(entries, options));
}

/** `[kind, workedMinutes, amount]` of each line. */
export function summarizeLines(lines: PayLine[]): [string, number, number][] {
  return lines.map(line => [line.kind, line.workedMinutes, line.amount]);
}

export function listStoredLines({ orm }: Reader): PricedLine[] {
  return orm
    .select()
    .from(payLines)
    .orderBy(payLines.entryId, payLines.kind, payLines.amount)
    .all();
}

/** A draft that bills `entryIds` with the lines that they have now. */
export function buildInvoiceOfEntries(
  reader: Reader,
  entryIds: string[],
  id = 'invoice',
): Invoice {
  const lines = listStoredLines(reader).filter(line =>
    entryIds.includes(line.entryId),
  );
  return buildDraftInvoice({
    id,
    content: { recordIds: entryIds, payLines: lines },
  });
}
