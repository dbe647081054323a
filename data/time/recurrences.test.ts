import { testFormatter } from '../../test/testFormatter';
import { buildRecurrence } from '../../test/timeFactories';
import {
  createRecurrenceFormSchema,
  explainSchedule,
  toRecurrenceValues,
} from './recurrenceForm';
import { findNextDate, formatSchedule, listDueDates } from './recurrences';
import type { Recurrence } from '../../models/records/recurrence';

const TODAY = '2027-01-14';

test.each<[string, Partial<Recurrence>, number[]]>([
  ['every date up to today', { startDate: '2027-01-12' }, [12, 13, 14]],
  [
    'Monday to Friday',
    { rule: 'weekdays', startDate: '2027-01-08' },
    [8, 11, 12, 13, 14],
  ],
  [
    'the chosen weekdays',
    { rule: 'weekly', weekdays: [0, 3], startDate: '2027-01-04' },
    [6, 10, 13],
  ],
  ['dates up to and including the last day', { until: '2027-01-12' }, [11, 12]],
  [
    'only dates after the last generated one',
    { lastGenerated: '2027-01-13' },
    [14],
  ],
  ['nothing before a future start', { startDate: '2027-02-01' }, []],
])('lists %s', (_, fields, days) => {
  const dates = listDueDates(buildRecurrence(fields), TODAY);

  expect(dates.map(date => Number(date.slice(8)))).toEqual(days);
});

test('finds the next occurrence a week after today', () => {
  expect(
    findNextDate(buildRecurrence({ rule: 'weekly', weekdays: [4] }), TODAY),
  ).toBe('2027-01-21');
});

test('finds no next occurrence after the last day', () => {
  expect(findNextDate(buildRecurrence({ until: TODAY }), TODAY)).toBeNull();
});

test('names the weekdays in the order of the week', () => {
  const recurrence = buildRecurrence({
    rule: 'weekly',
    weekdays: [0, 3, 1],
    until: '2027-03-31',
  });

  expect(formatSchedule(testFormatter, recurrence, 1)).toBe(
    'Every Mon, Wed, Sun until Mar 31',
  );
});

test('says how many entries saving adds', () => {
  expect(explainSchedule(testFormatter, buildRecurrence(), TODAY)).toBe(
    'Saving adds 4 entries, up to today. The next entry is added on Fri, Jan 15.',
  );
});

test.each<[string, Partial<Recurrence>]>([
  ['templateId', { templateId: '' }],
  ['weekdays', { rule: 'weekly', weekdays: [] }],
  ['startDate', { startDate: '2026-01-12' }],
  ['until', { until: '2027-01-10' }],
])('reports an invalid %s at its field', (name, fields) => {
  const values = toRecurrenceValues(buildRecurrence(fields), '', TODAY);

  const { error } = createRecurrenceFormSchema(TODAY).safeParse(values);

  expect(error?.issues.map(issue => issue.path)).toEqual([[name]]);
});
