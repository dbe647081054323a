import { loadBillables } from '../../storage/invoices/billables';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import { billRecords, createBillingContext } from '../../test/invoiceHelpers';
import { buildWorkDay, DAY_TYPE_PERCENTS } from '../../test/payFactories';
import { listDayTypeSuggestions } from './listDayTypeSuggestions';
import type { TestRecords } from '../../test/createTestContext';

const SCOPE = { invoiceId: null, clientId: 'client', projectId: null };
const BILLED_DAYS = ['04', '05', '06', '07', '08'];

/** Five billed dates, followed by an unbilled one. */
async function listSuggestions(records: TestRecords = {}) {
  const terms = [buildTerms({ dayTypePercents: DAY_TYPE_PERCENTS })];
  const context = await createBillingContext({
    projects: [buildProject({ terms })],
    timeEntries: [...BILLED_DAYS, '09'].map(day =>
      buildTimeEntry({ id: day, date: `2027-01-${day}` }),
    ),
    ...records,
  });
  billRecords(context, { recordIds: BILLED_DAYS });
  const { database } = context;
  return [...listDayTypeSuggestions(database, loadBillables(database, SCOPE))];
}

test('suggests the sixth day after five billed dates', async () => {
  expect(await listSuggestions()).toEqual([['09', 'sixthDay']]);
});

test('suggests nothing for a date that has a day type', async () => {
  const workDay = buildWorkDay({ workDate: '2027-01-09', dayType: 'half' });

  expect(await listSuggestions({ workDays: [workDay] })).toEqual([]);
});

test('suggests nothing when the terms have no day types', async () => {
  expect(await listSuggestions({ projects: [buildProject()] })).toEqual([]);
});
