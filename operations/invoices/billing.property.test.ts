import * as fc from 'fast-check';
import { priceLine } from '../../data/invoices/mergeLines';
import { sumAmounts, toAmount, toRate } from '../../data/money/arithmetic';
import { listRecords } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import { buildProjectPerDiem } from '../../test/expenseFactories';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
} from '../../test/invoiceHelpers';
import { sumBy } from '../../utils/arithmetic';
import { listBillableItems } from './listBillableItems';
import { deleteInvoice, voidInvoice } from './removeInvoice';
import type { InvoiceContent } from '../../models/records/invoiceContent';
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

type Step = {
  action: 'bill' | 'edit' | 'void' | 'delete';
  invoiceIndex: number;
  isSelected: boolean[];
};

const stepsArbitrary = fc.array(
  fc.record<Step>({
    action: fc.constantFrom('bill', 'bill', 'edit', 'void', 'delete'),
    invoiceIndex: fc.nat(),
    isSelected: fc.array(fc.boolean(), { minLength: 9, maxLength: 9 }),
  }),
  { minLength: 2, maxLength: 7 },
);

function listLiveContents(context: Context): InvoiceContent[] {
  return listRecords(context.database, 'invoices')
    .filter(invoice => !invoice.isVoid)
    .map(invoice => invoice.draftContent);
}

function runStep(context: Context, step: Step): void {
  const live = listRecords(context.database, 'invoices').filter(
    invoice => !invoice.isVoid,
  );
  const target = live[step.invoiceIndex % live.length];
  const selectIds = (invoiceId: string | null): string[] =>
    listBillableItems(context, { ...SCOPE, invoiceId })
      .filter((_, index) => step.isSelected[index])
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

test('no order of billing, editing and voiding bills anything twice or not at all', async () => {
  const property = fc.asyncProperty(
    projectArbitrary,
    entriesArbitrary,
    stepsArbitrary,
    async (project, timeEntries, steps) => {
      const context = await createBillingContext({ projects: [project] });
      saveRecords(context.database, { timeEntries });
      const wholeInvoiceId = billRecords(context);
      const whole = getContent(context, wholeInvoiceId);
      deleteInvoice(context, wholeInvoiceId);

      steps.forEach(step => runStep(context, step));
      billRecords(context, { customLines: [FREE_LINE] });

      const contents = listLiveContents(context);
      const difference = sumBy(contents, it => it.total) - whole.total;
      expect(contents.flatMap(it => it.recordIds).sort()).toEqual(
        [...whole.recordIds].sort(),
      );
      // Each pay line is rounded once, by at most half a cent.
      expect(Math.abs(difference)).toBeLessThanOrEqual(whole.payLines.length);
    },
  );

  await fc.assert(property, { seed: 1042, numRuns: 40 });
});
