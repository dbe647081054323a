import Papa from 'papaparse';

import { toAmount, toRate } from '../data/money/arithmetic';
import { createTestContext } from './createTestContext';
import { buildTrip } from './expenseFactories';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from './factories';
import {
  buildDraftInvoice,
  buildInvoiceLine,
  buildPayment,
  buildSentInvoice,
} from './invoiceFactories';

import type { TestContext } from './createTestContext';

export const SPECIAL_CHARACTER_NAME = '=Alder; "Finch" |  Co:\nWest';
export const SPECIAL_CHARACTER_NOTES = `Night, rain; crane\\dolly\n${'撮影🎬'.repeat(20)}`;

/** $2,000 of work, less 10%, plus 8.25% tax, and $48.20 reimbursed: $1,996.70. */
const CREW_INVOICE = buildSentInvoice({
  id: 'crew',
  number: 7,
  content: {
    discountRule: { kind: 'percent', percentThousandths: 10_000 },
    salesTaxThousandths: 8250,
    projects: [{ id: 'project', name: 'Pilot' }],
    lines: (
      [
        {
          kind: 'regular',
          unit: 'hour',
          quantity: 1200,
          rate: 90,
          amount: 1800,
        },
        { kind: 'overtime', unit: 'hour', quantity: 40, rate: 135, amount: 90 },
        {
          kind: 'turnaround',
          unit: 'item',
          quantity: 100,
          rate: 52,
          amount: 52,
        },
        {
          kind: 'mealPenalty',
          unit: 'item',
          quantity: 100,
          rate: 33,
          amount: 33,
        },
        { kind: 'kitFee', unit: 'day', quantity: 100, rate: 25, amount: 25 },
        {
          kind: 'expense',
          unit: 'item',
          quantity: 100,
          rate: 48.2,
          amount: 48.2,
        },
      ] as const
    ).map(line => ({
      ...buildInvoiceLine(),
      ...line,
      projectId: 'project',
      description: line.kind,
      rate: toRate(Math.round(line.rate * 10_000)),
      amount: toAmount(Math.round(line.amount * 100)),
    })),
  },
});

/**
 * Harbor Light Films owes $1,596.70 on invoice 7. The other client has overpaid
 * the $1,000 of invoice 6, from 2026, by $50.
 */
export function createAccountingContext(): Promise<TestContext> {
  const terms = buildTerms({
    kitFee: toAmount(25_00),
    mealPenalty: { afterMinutes: 360, amounts: [toAmount(8_50)] },
  });
  return createTestContext({
    clients: [
      buildClient(),
      buildClient({ id: 'alder', name: SPECIAL_CHARACTER_NAME }),
    ],
    projects: [
      buildProject({ terms: [terms] }),
      buildProject({ id: 'brand', clientId: 'alder', name: '-Brand' }),
    ],
    timeEntries: [
      buildTimeEntry({
        id: 'long',
        start: '09:00',
        end: '23:00',
        breaks: [{ start: '15:30', end: '17:00' }],
        notes: SPECIAL_CHARACTER_NOTES,
      }),
      buildTimeEntry({ date: '2027-01-05', start: '07:00', end: '07:40' }),
      buildTimeEntry({
        projectId: 'brand',
        date: '2026-11-02',
        start: '22:00',
        end: '01:00',
        imported: {
          importId: '1:toggl',
          amount: toAmount(300_00),
          status: 'paid',
        },
      }),
    ],
    expenses: [
      buildExpense(),
      buildExpense({
        id: 'refund',
        projectId: null,
        date: '2027-01-06',
        amount: toAmount(-5_00),
        merchant: '@Refund\n^',
      }),
    ],
    trips: [buildTrip()],
    invoices: [
      CREW_INVOICE,
      buildSentInvoice({
        id: 'old',
        number: 6,
        content: { clientId: 'alder', issueDate: '2026-12-20' },
      }),
      buildSentInvoice({ id: 'void', number: 8, isVoid: true }),
      buildDraftInvoice({ id: 'draft', number: 9 }),
    ],
    payments: [
      buildPayment({ invoiceId: 'crew' }),
      buildPayment({
        id: 'first',
        invoiceId: 'old',
        date: '2026-12-28',
        amount: toAmount(250_00),
      }),
      buildPayment({
        id: 'last',
        invoiceId: 'old',
        date: '2027-01-09',
        amount: toAmount(800_00),
      }),
    ],
  });
}

/** Moves 2 billed hours at $50 to overtime, adds 3 hours, and 8.25% tax: $216.50. */
export function createAdjustmentContext(): Promise<TestContext> {
  const lines = (
    [
      ['regular', 'Saturday', -2, 50],
      ['overtime', 'Saturday overtime', 2, 75],
      ['regular', 'Monday', 3, 50],
    ] as const
  ).map(([kind, description, hours, dollarsPerHour]) => ({
    ...buildInvoiceLine(),
    kind,
    description,
    unit: 'hour' as const,
    quantity: hours * 60,
    rate: toRate(dollarsPerHour * 10_000),
    amount: toAmount(hours * dollarsPerHour * 100),
  }));
  return createTestContext({
    clients: [buildClient()],
    invoices: [
      buildSentInvoice({ content: { lines, salesTaxThousandths: 8250 } }),
    ],
  });
}

export function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}
