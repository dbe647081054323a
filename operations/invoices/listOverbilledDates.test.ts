import { toRate } from '../../data/money/arithmetic';
import { updateSettings } from '../../storage/settings';
import { saveRecords } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  billRecords,
  createBillingContext,
  editDraft,
} from '../../test/invoiceHelpers';
import { listOverbilledDates } from './listOverbilledDates';
import type { Context } from '../context';

const monday = buildTimeEntry({ id: 'monday', start: '15:00', end: '23:00' });
const tuesday = buildTimeEntry({
  id: 'tuesday',
  date: '2027-01-05',
  start: '07:00',
  end: '15:00',
});

async function billShortTurnaround() {
  const context = await createBillingContext({
    timeEntries: [monday, tuesday],
  });
  const invoiceId = billRecords(context, { recordIds: ['tuesday'] });
  return { context, invoiceId };
}

function deleteMonday({ database }: Context): void {
  database.write(transaction => transaction.remove('timeEntries', 'monday'));
}

test('lists a date whose billed premium has lapsed', async () => {
  const { context, invoiceId } = await billShortTurnaround();

  deleteMonday(context);

  expect(listOverbilledDates(context, invoiceId)).toEqual(['2027-01-05']);
});

test('lists nothing once the draft is saved again', async () => {
  const { context, invoiceId } = await billShortTurnaround();
  deleteMonday(context);

  editDraft(context, invoiceId);

  expect(listOverbilledDates(context, invoiceId)).toEqual([]);
});

test('lists the date only for the invoice that holds the lapsed adjustment', async () => {
  const context = await createBillingContext({ timeEntries: [tuesday] });
  const entryInvoiceId = billRecords(context);
  saveRecords(context.database, { timeEntries: [monday] });
  const adjustmentInvoiceId = billRecords(context, {
    recordIds: ['adjustment:project:2027-01-05:1'],
  });

  deleteMonday(context);

  expect(listOverbilledDates(context, entryInvoiceId)).toEqual([]);
  expect(listOverbilledDates(context, adjustmentInvoiceId)).toEqual([
    '2027-01-05',
  ]);
});

test.each([
  ['a lower rate', { hourlyRate: toRate(40_0000) }],
  ['turning turnaround off', { turnaround: null }],
])('lists nothing after %s', async (_name, fields) => {
  const { context, invoiceId } = await billShortTurnaround();

  saveRecords(context.database, {
    projects: [buildProject({ terms: [buildTerms(fields)] })],
  });

  expect(listOverbilledDates(context, invoiceId)).toEqual([]);
});

test('lists nothing after a new week start splits a week with overtime', async () => {
  const terms = [buildTerms({ weeklyOvertimeAfterMinutes: 480 })];
  const context = await createBillingContext({
    projects: [buildProject({ terms })],
    timeEntries: [monday, tuesday],
  });
  const invoiceId = billRecords(context);

  context.database.write(it => updateSettings(it, { weekStartDay: 2 }));

  expect(listOverbilledDates(context, invoiceId)).toEqual([]);
});
