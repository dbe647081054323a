import { toAmount, toRate } from '../../data/money/arithmetic';
import { updateSettings } from '../../storage/settings';
import { saveRecords } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
  getContent,
  listLineTexts,
} from '../../test/invoiceHelpers';
import {
  buildDayRateTerms,
  buildWorkDay,
  DAY_TYPE_PERCENTS,
} from '../../test/payFactories';
import { listConflicts } from '../sync/listConflicts';
import { listBillableItems } from './listBillableItems';
import { voidInvoice } from './removeInvoice';
import { waiveAdjustment } from './waiveAdjustment';
import type { PayTerms } from '../../models/records/payTerms';
import type { Context } from '../context';

const SCOPE = { invoiceId: null, clientId: 'client', projectId: null };

function listUnbilled(context: Context): [string, string, number][] {
  return listBillableItems(context, SCOPE).map(item => [
    item.kind,
    item.date,
    item.amount,
  ]);
}

function saveTerms({ database }: Context, fields: Partial<PayTerms>): void {
  saveRecords(database, {
    projects: [buildProject({ terms: [buildTerms(fields)] })],
  });
}

describe('a billed Tuesday that a late Monday makes a short turnaround', () => {
  const MONDAY = ['entry', '2027-01-04', 400_00];
  const monday = buildTimeEntry({ id: 'monday', start: '15:00', end: '23:00' });
  const tuesday = buildTimeEntry({
    date: '2027-01-05',
    start: '07:00',
    end: '15:00',
  });
  const tuesdayEvening = buildTimeEntry({
    date: '2027-01-05',
    start: '18:00',
    end: '19:00',
  });

  async function billTuesdayThenAddMonday() {
    const context = await createBillingContext({ timeEntries: [tuesday] });
    const invoiceId = billRecords(context);
    saveRecords(context.database, { timeEntries: [monday] });
    return { context, invoiceId };
  }

  test('has its premium on the next invoice', async () => {
    const { context } = await billTuesdayThenAddMonday();

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 8 h × $50.00 = $400.00',
      'Short turnaround: 1 × $200.00 = $200.00',
    ]);
  });

  test('offers nothing once the premium is billed', async () => {
    const { context } = await billTuesdayThenAddMonday();

    billRecords(context);

    expect(listUnbilled(context)).toEqual([]);
  });

  test('still offers the premium after Monday alone is billed', async () => {
    const { context } = await billTuesdayThenAddMonday();

    billRecords(context, { recordIds: ['monday'] });

    expect(listUnbilled(context)).toEqual([
      ['adjustment', '2027-01-05', 200_00],
    ]);
  });

  test('keeps the billed rate for the premium after a raise', async () => {
    const { context } = await billTuesdayThenAddMonday();

    saveTerms(context, { hourlyRate: toRate(100_0000) });

    expect(listUnbilled(context)).toEqual([
      ['entry', '2027-01-04', 800_00],
      ['adjustment', '2027-01-05', 200_00],
    ]);
  });

  test('takes the premium into its own draft when that is saved again', async () => {
    const { context, invoiceId } = await billTuesdayThenAddMonday();

    editDraft(context, invoiceId);

    expect(getContent(context, invoiceId).total).toBe(600_00);
    expect(listUnbilled(context)).toEqual([MONDAY]);
  });

  test('is billed again without the premium that another invoice holds', async () => {
    const { context, invoiceId } = await billTuesdayThenAddMonday();
    billRecords(context);

    voidInvoice(context, invoiceId);

    expect(listUnbilled(context)).toEqual([['entry', '2027-01-05', 400_00]]);
  });

  test('leaves the premium to an unbilled entry of the date', async () => {
    const { context } = await billTuesdayThenAddMonday();

    saveRecords(context.database, { timeEntries: [tuesdayEvening] });

    expect(listUnbilled(context)).toEqual([
      MONDAY,
      ['entry', '2027-01-05', 312_50],
    ]);
  });

  test.each([
    ['omits a premium that is waived', 200_00, 1],
    ['offers a premium that differs from the waived amount', 150_00, 2],
  ])('%s', async (_name, amount, itemCount) => {
    const { context } = await billTuesdayThenAddMonday();

    waiveAdjustment(context, {
      projectId: 'project',
      workDate: '2027-01-05',
      amount: toAmount(amount),
    });

    expect(listUnbilled(context)).toHaveLength(itemCount);
  });

  test('is no conflict when Monday is deleted after the premium is billed', async () => {
    const { context } = await billTuesdayThenAddMonday();
    billRecords(context, { recordIds: ['adjustment:project:2027-01-05:1'] });

    context.database.write(it => it.remove('timeEntries', 'monday'));

    expect(listConflicts(context)).toEqual([]);
  });

  test('is no conflict when the rate is lowered after the premium is billed', async () => {
    const { context } = await billTuesdayThenAddMonday();
    billRecords(context);

    saveTerms(context, { hourlyRate: toRate(40_0000) });

    expect(listConflicts(context)).toEqual([]);
  });

  test('owes nothing when the rule was turned on after billing', async () => {
    const context = await createBillingContext({ timeEntries: [tuesday] });
    saveTerms(context, { turnaround: null });
    billRecords(context);

    saveTerms(context, {});
    saveRecords(context.database, { timeEntries: [monday] });

    expect(listUnbilled(context)).toEqual([MONDAY]);
  });
});

describe('40 billed hours from Tuesday to Saturday', () => {
  const WEEKLY_TERMS = {
    weeklyOvertimeAfterMinutes: 2400,
    dayTypePercents: DAY_TYPE_PERCENTS,
  };

  async function billWeek(): Promise<Context> {
    const context = await createBillingContext({
      timeEntries: ['05', '06', '07', '08', '09'].map(dayOfMonth =>
        buildTimeEntry({ date: `2027-01-${dayOfMonth}` }),
      ),
    });
    saveTerms(context, WEEKLY_TERMS);
    context.database.write(it => updateSettings(it, { weekStartDay: 1 }));
    billRecords(context);
    return context;
  }

  test('move to overtime by the hours that Monday adds', async () => {
    const context = await billWeek();

    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ start: '09:00', end: '11:00' })],
    });

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 2 h × $50.00 = $100.00',
      'Work on Northlight Pilot: −2 h × $50.00 = −$100.00',
      'Overtime: 2 h × $75.00 = $150.00',
    ]);
  });

  test('owe nothing once weekly overtime is turned off for them', async () => {
    const context = await billWeek();
    saveTerms(context, { weeklyOvertimeAfterMinutes: null });

    saveRecords(context.database, { timeEntries: [buildTimeEntry()] });

    expect(listUnbilled(context)).toEqual([['entry', '2027-01-04', 400_00]]);
  });

  test('owe nothing for a Monday that was billed as a holiday', async () => {
    const context = await billWeek();
    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ start: '09:00', end: '13:00' })],
      workDays: [buildWorkDay({ workDate: '2027-01-04', dayType: 'holiday' })],
    });
    billRecords(context);

    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ start: '14:00', end: '15:00' })],
      workDays: [buildWorkDay({ workDate: '2027-01-04', dayType: null })],
    });

    expect(listUnbilled(context)).toEqual([['entry', '2027-01-04', 50_00]]);
  });

  test('owe nothing when a new week start joins them to a billed Sunday', async () => {
    const context = await billWeek();
    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ date: '2027-01-03' })],
    });
    billRecords(context);

    context.database.write(it => updateSettings(it, { weekStartDay: 0 }));

    expect(listUnbilled(context)).toEqual([]);
  });
});

test('offers the day rate when the entry that carried it is voided and deleted', async () => {
  const context = await createBillingContext({
    projects: [buildProject({ terms: [buildDayRateTerms()] })],
    timeEntries: [
      buildTimeEntry({ id: 'early', start: '07:00', end: '17:00' }),
      buildTimeEntry({ id: 'late', start: '18:00', end: '20:00' }),
    ],
  });
  const invoiceId = billRecords(context, { recordIds: ['early'] });
  billRecords(context);

  voidInvoice(context, invoiceId);
  context.database.write(it => it.remove('timeEntries', 'early'));

  expect(listUnbilled(context)).toEqual([['adjustment', '2027-01-04', 350_00]]);
});

describe('a billed Tuesday whose $100 premium lapses while its overtime rises', () => {
  /** Monday moves from the evening to the morning, and then lasts until `end`. */
  async function moveMonday(end: string): Promise<Context> {
    const context = await createBillingContext({
      timeEntries: [
        buildTimeEntry({ id: 'monday', start: '22:00', end: '23:00' }),
        buildTimeEntry({
          id: 'tuesday',
          date: '2027-01-05',
          start: '07:00',
          end: '15:00',
        }),
      ],
    });
    saveTerms(context, {
      weeklyOvertimeAfterMinutes: 540,
      turnaround: {
        minimumMinutes: 600,
        multiplierPercent: 125,
        mode: 'wholeDay',
      },
    });
    billRecords(context, { recordIds: ['tuesday'] });
    saveRecords(context.database, {
      timeEntries: [buildTimeEntry({ id: 'monday', start: '08:00', end })],
    });
    return context;
  }

  test('owes nothing while the premium exceeds the rise', async () => {
    const context = await moveMonday('11:00');

    expect(listUnbilled(context)).toEqual([['entry', '2027-01-04', 150_00]]);
  });

  test('owes the rise less the premium', async () => {
    const context = await moveMonday('16:00');

    expect(listLineTexts(context, billRecords(context))).toEqual([
      'Work on Northlight Pilot: 8 h × $50.00 = $400.00',
      'Work on Northlight Pilot: −7 h × $50.00 = −$350.00',
      'Overtime: 7 h × $75.00 = $525.00',
      'Short turnaround: 1 × −$100.00 = −$100.00',
    ]);
  });
});
