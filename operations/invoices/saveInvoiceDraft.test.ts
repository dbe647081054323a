import { toAmount, toRate } from '../../data/money/arithmetic';
import { assertNotBilled } from '../../storage/invoices/billedRecords';
import { saveRecords } from '../../test/createTestContext';
import { buildTrip } from '../../test/expenseFactories';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
  hasErrorCode,
  listLineTexts,
} from '../../test/invoiceHelpers';
import { freezeInvoice } from './markInvoiceSent';
import type { PayTerms } from '../../models/records/payTerms';
import type { Project } from '../../models/records/project';

const MORNING = buildTimeEntry({ id: 'morning', start: '07:00', end: '15:00' });
const EVENING = buildTimeEntry({ id: 'evening', start: '16:00', end: '18:00' });

function buildProjects(fields: Partial<PayTerms>): Project[] {
  return [buildProject({ terms: [buildTerms(fields)] })];
}

describe('lines', () => {
  test('merges the dates of one tier and rate', async () => {
    const context = await createBillingContext({
      timeEntries: [MORNING, EVENING, buildTimeEntry({ date: '2027-01-05' })],
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 16 h × $50.00 = $800.00',
      'Overtime, 1.5×: 2 h × $75.00 = $150.00',
    ]);
  });

  test('prints 40 minutes at $90 as 0:40 and $60.00', async () => {
    const context = await createBillingContext({
      projects: buildProjects({ hourlyRate: toRate(90_0000) }),
      timeEntries: [buildTimeEntry({ start: '09:00', end: '09:40' })],
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 0:40 × $90.00 = $60.00',
    ]);
  });

  test('prints by day when a merged line would not multiply out', async () => {
    const context = await createBillingContext({
      projects: buildProjects({ hourlyRate: toRate(40_2500) }),
      timeEntries: ['2027-01-04', '2027-01-05'].map(date =>
        buildTimeEntry({ date, start: '09:00', end: '09:30' }),
      ),
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 0.5 h × $40.25 = $20.13',
      'Work on Northlight Pilot: 0.5 h × $40.25 = $20.13',
    ]);
  });

  test('gives each premium, penalty and fee its own line', async () => {
    const context = await createBillingContext({
      projects: buildProjects({
        pricing: 'dayRate',
        dayRate: toRate(650_0000),
        kitFee: toAmount(75_00),
        mealPenalty: { afterMinutes: 360, amounts: [toAmount(8_50)] },
      }),
      timeEntries: [
        buildTimeEntry({ date: '2027-01-04', start: '16:00', end: '23:00' }),
        buildTimeEntry({ date: '2027-01-05', start: '07:00', end: '12:00' }),
      ],
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Day rate, 10 hours: 2 days × $650.00 = $1,300.00',
      'Short turnaround, 50% premium: 1 × $325.00 = $325.00',
      'Meal penalty: 2 half hours × $8.50 = $17.00',
      'Kit fee: 2 days × $75.00 = $150.00',
    ]);
  });

  test('lists custom lines before mileage and expenses', async () => {
    const context = await createBillingContext({
      expenses: [buildExpense()],
      trips: [buildTrip()],
    });
    const customLines = [
      { description: 'Prep', quantityHundredths: 150, rate: toRate(33_3300) },
    ];

    const { lines } = getContent(
      context,
      billRecords(context, { customLines }),
    );

    expect(lines.map(line => line.kind)).toEqual([
      'custom',
      'mileage',
      'expense',
    ]);
  });

  test('prints imported work as hours at the rate that its amount implies', async () => {
    const imported = {
      importId: 'import',
      amount: toAmount(340_00),
      status: 'unbilled',
    } as const;
    const context = await createBillingContext({
      timeEntries: [buildTimeEntry({ source: 'import', imported })],
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 8 h × $42.50 = $340.00',
    ]);
  });

  test('credits a refund', async () => {
    const context = await createBillingContext({
      timeEntries: [MORNING],
      expenses: [buildExpense({ amount: toAmount(-20_00) })],
    });

    expect(getContent(context, billRecords(context)).total).toBe(380_00);
  });
});

describe('a new draft', () => {
  test('is due after the terms of the client', async () => {
    const context = await createBillingContext({
      clients: [buildClient({ defaultTermsDays: 15 })],
      timeEntries: [MORNING],
    });

    expect(getContent(context, billRecords(context))).toMatchObject({
      issueDate: '2027-01-14',
      dueDate: '2027-01-29',
    });
  });

  test('locks its records', async () => {
    const context = await createBillingContext({ timeEntries: [MORNING] });

    billRecords(context);

    expect(() => assertNotBilled(context.database, 'morning')).toThrow(
      hasErrorCode('recordBilled'),
    );
  });

  test('bills only the remainder of a partly billed date', async () => {
    const context = await createBillingContext({ timeEntries: [MORNING] });
    billRecords(context);
    saveRecords(context.database, { timeEntries: [EVENING] });

    expect(getContent(context, billRecords(context)).total).toBe(150_00);
  });

  test('is refused when a record is on another invoice', async () => {
    const context = await createBillingContext({
      timeEntries: [MORNING, EVENING],
    });
    billRecords(context, { recordIds: ['morning'] });

    expect(() =>
      billRecords(context, { recordIds: ['morning', 'evening'] }),
    ).toThrow(hasErrorCode('invoiceRecordUnavailable'));
  });

  test('is refused without a line', async () => {
    const context = await createBillingContext();

    expect(() => billRecords(context)).toThrow(hasErrorCode('invoiceEmpty'));
  });

  test('is refused with a negative total', async () => {
    const context = await createBillingContext({
      expenses: [buildExpense({ amount: toAmount(-20_00) })],
    });

    expect(() => billRecords(context)).toThrow(
      hasErrorCode('invoiceTotalNegative'),
    );
  });
});

describe('editing a draft', () => {
  test('with no change keeps its content', async () => {
    const context = await createBillingContext({
      timeEntries: [MORNING, EVENING],
      expenses: [buildExpense()],
    });
    const invoiceId = billRecords(context, {
      customLines: [
        { description: 'Prep', quantityHundredths: 150, rate: toRate(33_3300) },
      ],
      discountRule: { kind: 'percent', percentThousandths: 10_000 },
      salesTaxThousandths: 8250,
      termsDays: 7,
      poNumber: '7781',
    });
    const original = getContent(context, invoiceId);

    editDraft(context, invoiceId);

    expect(getContent(context, invoiceId)).toEqual(original);
  });

  test('reprices its entries under corrected terms', async () => {
    const context = await createBillingContext({ timeEntries: [MORNING] });
    const invoiceId = billRecords(context);
    const projects = buildProjects({ hourlyRate: toRate(60_0000) });
    saveRecords(context.database, { projects });

    editDraft(context, invoiceId);

    expect(getContent(context, invoiceId).total).toBe(480_00);
  });

  test('leaves the remainder to an entry that it gives up', async () => {
    const context = await createBillingContext({
      timeEntries: [MORNING, EVENING],
    });
    const invoiceId = billRecords(context);

    editDraft(context, invoiceId, { recordIds: ['evening'] });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 8 h × $50.00 = $400.00',
    ]);
  });

  test('keeps subtracting what another invoice billed', async () => {
    const context = await createBillingContext({ timeEntries: [EVENING] });
    billRecords(context);
    saveRecords(context.database, { timeEntries: [MORNING] });
    const invoiceId = billRecords(context);

    editDraft(context, invoiceId);

    expect(listLineTexts(context, invoiceId)).toEqual([
      'Work on Northlight Pilot: 6 h × $50.00 = $300.00',
      'Overtime, 1.5×: 2 h × $75.00 = $150.00',
    ]);
  });

  test('is refused once the invoice is sent', async () => {
    const context = await createBillingContext({ timeEntries: [MORNING] });
    const invoiceId = billRecords(context);
    freezeInvoice(context, { invoiceId });

    expect(() => billRecords(context, { invoiceId })).toThrow(
      hasErrorCode('invoiceNotDraft'),
    );
  });
});
