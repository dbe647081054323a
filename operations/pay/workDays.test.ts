import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  buildInvoiceOfEntries,
  DAY_TYPE_PERCENTS,
} from '../../test/payFactories';
import { addDays } from '../../utils/calendarDate';
import { findEarliestCall } from './findEarliestCall';
import { getWorkDayOptions } from './getWorkDayOptions';
import { saveWorkDay } from './saveWorkDay';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestContext } from '../../test/createTestContext';

const day = { projectId: 'project', workDate: '2027-01-14' };

function createContext(timeEntries: TimeEntry[]): Promise<TestContext> {
  const terms = [buildTerms({ dayTypePercents: DAY_TYPE_PERCENTS })];
  return createTestContext({
    projects: [buildProject({ terms })],
    timeEntries,
  });
}

test.each([
  [4, null],
  [5, 'sixthDay'],
  [6, 'seventhDay'],
])('after %i consecutive dates suggests %s', async (length, expected) => {
  const context = await createContext(
    Array.from({ length }, (_, index) =>
      buildTimeEntry({ date: addDays('2027-01-13', -index) }),
    ),
  );

  expect(getWorkDayOptions(context, day)?.suggestedDayType).toBe(expected);
});

test('still reports the short rest of an unsaved entry once it is waived', async () => {
  const context = await createContext([
    buildTimeEntry({ date: '2027-01-13', end: '23:00' }),
  ]);
  const entry = buildTimeEntry({ date: '2027-01-14', start: '07:00' });

  saveWorkDay(context, { ...day, isTurnaroundWaived: true });

  expect(getWorkDayOptions(context, { ...day, entry })?.shortRestMinutes).toBe(
    480,
  );
});

test('locks the choices of a date that is fully billed', async () => {
  const entry = buildTimeEntry({ date: '2027-01-14' });
  const context = await createContext([entry]);

  saveRecords(context.database, {
    invoices: [buildInvoiceOfEntries(context.database, [entry.id])],
  });

  expect(getWorkDayOptions(context, day)?.isBilled).toBe(true);
});

test('gives the earliest call after today’s last entry', async () => {
  const context = await createContext([
    buildTimeEntry({ date: '2027-01-14', end: '21:00' }),
  ]);

  expect(findEarliestCall(context, 'project')?.timeMs).toBe(
    Date.parse('2027-01-15T07:00:00-08:00'),
  );
});

test('gives no earliest call when the rest ends by 05:00', async () => {
  const context = await createContext([
    buildTimeEntry({ date: '2027-01-14', end: '19:00' }),
  ]);

  expect(findEarliestCall(context, 'project')).toBeNull();
});

test('gives no earliest call once the rest is over', async () => {
  const context = await createContext([
    buildTimeEntry({ date: '2027-01-13', end: '21:00' }),
  ]);

  expect(findEarliestCall(context, 'project')).toBeNull();
});
