import { removeRecordsFromContent } from '../../data/invoices/removeRecordsFromContent';
import { toAmount } from '../../data/money/arithmetic';
import { saveRecords } from '../../test/createTestContext';
import { buildProjectPerDiem } from '../../test/expenseFactories';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
  hasErrorCode,
  listLineTexts,
} from '../../test/invoiceHelpers';
import type { InvoiceDraft } from '../../models/invoiceDraft';
import type { Project } from '../../models/records/project';
import type { TestContext } from '../../test/createTestContext';

/** Four days on a flat project, so that per diem is the only charge. */
function createPerDiemContext(
  fields: Partial<Project> = {},
): Promise<TestContext> {
  const perDiem = buildProjectPerDiem({ agreedAmount: toAmount(68_00) });
  const terms = [buildTerms({ pricing: 'flat' })];
  return createBillingContext({
    projects: [buildProject({ perDiem, terms, ...fields })],
    timeEntries: ['04', '05', '06', '07'].map(day =>
      buildTimeEntry({ id: day, date: `2027-01-${day}`, hasPerDiem: true }),
    ),
  });
}

function buildAdjustment(
  dayAdjustment: number,
  fallbackCents?: number,
): Partial<InvoiceDraft> {
  const fallbackAmount = fallbackCents ? toAmount(fallbackCents) : null;
  return {
    perDiemAdjustments: [
      { projectId: 'project', dayAdjustment, fallbackAmount },
    ],
  };
}

test.each([
  [0, 'Per diem: 4 days × $68.00 = $272.00'],
  [2, 'Per diem: 6 days × $68.00 = $408.00'],
  [-1, 'Per diem: 3 days × $68.00 = $204.00'],
])('bills per diem adjusted by %i days', async (dayCount, expected) => {
  const context = await createPerDiemContext();

  const invoiceId = billRecords(context, buildAdjustment(dayCount));

  expect(listLineTexts(context, invoiceId)).toEqual([expected]);
});

test('names the per diem days that have no date', async () => {
  const context = await createPerDiemContext();

  const invoiceId = billRecords(context, buildAdjustment(2));

  expect(getContent(context, invoiceId).lines).toMatchObject([
    { detail: '2 days added · Meals and incidentals' },
  ]);
});

test('keeps the per diem and its adjustment when the draft is edited', async () => {
  const context = await createPerDiemContext();
  const invoiceId = billRecords(context, buildAdjustment(1));

  editDraft(context, invoiceId, { notes: 'Thank you' });

  expect(getContent(context, invoiceId).total).toBe(340_00);
});

test('does not bill the per diem of a date twice', async () => {
  const context = await createPerDiemContext({ terms: [buildTerms()] });
  billRecords(context);
  saveRecords(context.database, {
    timeEntries: [
      buildTimeEntry({ start: '18:00', end: '19:00', hasPerDiem: true }),
    ],
  });

  expect(listLineTexts(context, billRecords(context))).toEqual([
    'Overtime, 1.5×: 1 h × $75.00 = $75.00',
  ]);
});

test('refuses per diem without a rate', async () => {
  const context = await createPerDiemContext({ perDiem: null });

  expect(() => billRecords(context)).toThrow(
    hasErrorCode('invoicePerDiemRateMissing'),
  );
});

test('prices dates without a rate at the typed amount', async () => {
  const context = await createPerDiemContext({ perDiem: null });

  const invoiceId = billRecords(context, buildAdjustment(0, 50_00));

  expect(getContent(context, invoiceId).total).toBe(200_00);
});

test('removing a record gives the content of a draft that never had it', async () => {
  const context = await createPerDiemContext({ terms: [buildTerms()] });
  const invoiceId = billRecords(context, { salesTaxThousandths: 8250 });
  const fullContent = getContent(context, invoiceId);
  editDraft(context, invoiceId, { recordIds: ['04', '05', '07'] });

  expect(removeRecordsFromContent(fullContent, ['06'])).toEqual(
    getContent(context, invoiceId),
  );
});
