import * as fc from 'fast-check';
import { priceLine } from '../../data/invoices/mergeLines';
import { sumAmounts, toAmount, toRate } from '../../data/money/arithmetic';
import { sumTierMinutes } from '../../data/pay/tiers';
import { listRecords } from '../../storage/records';
import { updateSettings } from '../../storage/settings';
import { saveRecords } from '../../test/createTestContext';
import { buildProjectPerDiem } from '../../test/expenseFactories';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
} from '../../test/invoiceHelpers';
import {
  generateEntries,
  generateWorkDay,
  termsArbitrary,
} from '../../test/payArbitraries';
import { sumBy } from '../../utils/arithmetic';
import { listBillableItems } from './listBillableItems';
import { deleteInvoice, voidInvoice } from './removeInvoice';
import type { Invoice } from '../../models/records/invoice';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestRecords } from '../../test/createTestContext';
import type { Context } from '../context';

const SCOPE = { invoiceId: null, clientId: 'client', projectId: null };

/** Lets a draft be saved even when its entries have nothing left to bill. */
const FREE_LINE = {
  description: 'Note',
  quantityHundredths: 100,
  rate: toRate(0),
};

const projectArbitrary = fc
  .record({
    pricing: fc.constantFrom('hourly' as const, 'dayRate' as const),
    hourlyRate: fc.integer({ min: 10_0000, max: 200_0000 }).map(toRate),
    dayRate: fc.integer({ min: 300, max: 900 }).map(it => toRate(it * 10_000)),
    kitFee: fc.option(fc.constant(toAmount(75_00))),
    weeklyOvertimeAfterMinutes: fc.option(fc.constant(900)),
  })
  .map(terms =>
    buildProject({
      terms: [buildTerms(terms)],
      perDiem: buildProjectPerDiem({
        agreedAmount: toAmount(68_00),
        isTravelDayReduced: true,
      }),
    }),
  );

/** Three disjoint slots on each of three dates. */
const entriesArbitrary = fc
  .uniqueArray(
    fc.record({
      day: fc.constantFrom('04', '05', '06'),
      slot: fc.constantFrom(['06', '10'], ['11', '17'], ['18', '23']),
      minute: fc.integer({ min: 10, max: 59 }),
      hasPerDiem: fc.boolean(),
    }),
    { minLength: 2, selector: ({ day, slot }) => day + slot[0] },
  )
  .map(slots =>
    slots.map(({ day, slot: [start, end], minute, hasPerDiem }) =>
      buildTimeEntry({
        date: `2027-01-${day}`,
        start: `${start}:00`,
        end: `${end}:${minute}`,
        hasPerDiem,
      }),
    ),
  );

/** Overlapping entries on six dates, under any terms, day types and waivers. */
const workArbitrary = fc.record({
  terms: termsArbitrary,
  timeEntries: generateEntries(6),
  workDays: fc.array(generateWorkDay(6), { maxLength: 2 }),
});

type Step = {
  action: 'add' | 'bill' | 'edit' | 'void' | 'delete';
  invoiceIndex: number;
  /** One bit for each billable item. */
  selectionMask: number;
};

const stepsArbitrary = fc.array(
  fc.record<Step>({
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom('add', 'bill') },
      fc.constantFrom('edit', 'void', 'delete'),
    ),
    invoiceIndex: fc.nat(),
    selectionMask: fc.oneof(fc.constant(0xffff), fc.noBias(fc.nat(0xffff))),
  }),
  { minLength: 8, maxLength: 20 },
);

function listLiveInvoices({ database }: Context): Invoice[] {
  return listRecords(database, 'invoices').filter(invoice => !invoice.isVoid);
}

function runBillingStep(context: Context, step: Step): void {
  const invoices = listLiveInvoices(context);
  const target = invoices[step.invoiceIndex % invoices.length];
  const selectIds = (invoiceId: string | null): string[] =>
    listBillableItems(context, { ...SCOPE, invoiceId })
      .filter((_, index) => Math.floor(step.selectionMask / 2 ** index) % 2)
      .map(item => item.id);

  if (step.action === 'bill' || !target) {
    billRecords(context, {
      recordIds: selectIds(null),
      customLines: [FREE_LINE],
    });
  } else if (step.action === 'edit') {
    editDraft(context, target.id, { recordIds: selectIds(target.id) });
  } else {
    (step.action === 'void' ? voidInvoice : deleteInvoice)(context, target.id);
  }
}

/** Adds `entries` one by one during `steps`, then adds and bills what is left. */
function runSteps(context: Context, entries: TimeEntry[], steps: Step[]): void {
  const pendingEntries = [...entries];
  for (const step of steps) {
    if (step.action === 'add') {
      saveRecords(context.database, {
        timeEntries: pendingEntries.splice(0, 1),
      });
    } else {
      runBillingStep(context, step);
    }
  }
  saveRecords(context.database, { timeEntries: pendingEntries });
  billRecords(context, { customLines: [FREE_LINE] });
}

/** Compares the invoices that `steps` leave with one invoice of all entries. */
async function expectTotalOfOneInvoice(
  { timeEntries = [], ...records }: TestRecords,
  steps: Step[],
): Promise<void> {
  const reference = await createBillingContext({ ...records, timeEntries });
  const expected = getContent(reference, billRecords(reference));
  const context = await createBillingContext(records);

  runSteps(context, timeEntries, steps);

  const contents = listLiveInvoices(context).map(it => it.draftContent);
  const difference = sumBy(contents, it => it.total) - expected.total;
  const lineCount = sumBy([...contents, expected], it => it.payLines.length);
  // Each pay line is rounded once, by at most half a cent.
  expect(Math.abs(difference)).toBeLessThanOrEqual(lineCount / 2);
  expect(sumTierMinutes(contents.flatMap(it => it.payLines))).toEqual(
    sumTierMinutes(expected.payLines),
  );
  expect(listBillableItems(context, SCOPE)).toEqual([]);
}

test('printed lines multiply out and add up to the stored pay', async () => {
  const property = fc.asyncProperty(
    projectArbitrary,
    entriesArbitrary,
    fc.integer({ min: 0, max: 100_000 }),
    fc.integer({ min: 0, max: 25_000 }),
    async (project, timeEntries, percentThousandths, salesTaxThousandths) => {
      const context = await createBillingContext({
        projects: [project],
        timeEntries,
      });
      const storedPay = sumAmounts(listBillableItems(context, SCOPE));

      const { lines, discount, salesTax, total } = getContent(
        context,
        billRecords(context, {
          discountRule: { kind: 'percent', percentThousandths },
          salesTaxThousandths,
        }),
      );

      expect(lines.map(priceLine)).toEqual(lines.map(line => line.amount));
      expect(sumAmounts(lines) - discount + salesTax).toBe(total);
      expect(sumAmounts(lines.filter(it => it.kind !== 'perDiem'))).toBe(
        storedPay,
      );
    },
  );

  await fc.assert(property, { seed: 1042, numRuns: 40 });
});

test('any order of adding, billing and voiding gives the pay of one invoice', async () => {
  const property = fc.asyncProperty(
    workArbitrary,
    stepsArbitrary,
    ({ terms, ...records }, steps) =>
      expectTotalOfOneInvoice(
        { ...records, projects: [buildProject({ terms: [terms] })] },
        steps,
      ),
  );

  await fc.assert(property, { seed: 1042, numRuns: 40 });
});

test('any order of adding, billing and voiding gives the per diem of one invoice', async () => {
  const property = fc.asyncProperty(
    projectArbitrary,
    entriesArbitrary,
    stepsArbitrary,
    (project, timeEntries, steps) =>
      expectTotalOfOneInvoice({ projects: [project], timeEntries }, steps),
  );

  await fc.assert(property, { seed: 1042, numRuns: 20 });
});

test('a change of terms and week start leaves nothing to bill on billed work', async () => {
  const property = fc.asyncProperty(
    workArbitrary,
    stepsArbitrary,
    termsArbitrary,
    fc.nat(6),
    async ({ terms, timeEntries, workDays }, steps, newTerms, weekStartDay) => {
      const context = await createBillingContext({
        projects: [buildProject({ terms: [terms] })],
        workDays,
      });
      runSteps(context, timeEntries, steps);

      context.database.write(transaction => {
        transaction.update('projects', 'project', { terms: [newTerms] });
        updateSettings(transaction, { weekStartDay });
      });

      expect(listBillableItems(context, SCOPE)).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1042, numRuns: 20 });
});
