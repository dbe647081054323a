import { createTestContext } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import {
  buildDayRateTerms,
  buildWorkDay,
  MEAL_PENALTY,
} from '../../test/payFactories';
import { getPayForecast } from './getPayForecast';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { TestRecords } from '../../test/createTestContext';

const mealTerms = buildTerms({ mealPenalty: MEAL_PENALTY });

function getTimeMs(time: string, date = '2027-01-04'): number {
  return Date.parse(`${date}T${time}:00-08:00`);
}

async function loadForecast(
  entry: TimeEntry,
  terms: PayTerms = buildTerms(),
  records: TestRecords = {},
) {
  const context = await createTestContext({
    projects: [buildProject({ terms: [terms] })],
    ...records,
  });
  return getPayForecast(context, entry);
}

test('gives the tier changes of a timer that has just started', async () => {
  const forecast = await loadForecast(buildTimeEntry({ end: '09:00' }));

  expect(forecast.tierChanges).toEqual([
    { tier: 'overtime', timeMs: getTimeMs('17:00') },
    { tier: 'doubleTime', timeMs: getTimeMs('21:00') },
  ]);
});

test.each([
  ['16:59', 'regular'],
  ['17:00', 'overtime'],
  ['21:00', 'doubleTime'],
])('is at %s in the %s tier', async (end, tier) => {
  expect((await loadForecast(buildTimeEntry({ end }))).tier).toBe(tier);
});

test('counts earlier entries of the date and leaves out breaks', async () => {
  const entry = buildTimeEntry({
    start: '13:00',
    end: '15:00',
    breaks: [{ start: '14:00', end: '14:15' }],
  });

  const forecast = await loadForecast(entry, buildDayRateTerms(), {
    timeEntries: [buildTimeEntry({ start: '07:00', end: '12:00' })],
  });

  expect(forecast.tierChanges[0]?.timeMs).toBe(getTimeMs('18:15'));
});

test('starts overtime early at the weekly threshold', async () => {
  const forecast = await loadForecast(
    buildTimeEntry({ date: '2027-01-05', end: '10:00' }),
    buildTerms({ weeklyOvertimeAfterMinutes: 600 }),
    { timeEntries: [buildTimeEntry()] },
  );

  expect(forecast.tierLengths).toEqual([
    { tier: 'regular', workedMinutes: 60, capacityMinutes: 120 },
    { tier: 'overtime', workedMinutes: 0, capacityMinutes: 600 },
    { tier: 'doubleTime', workedMinutes: 0, capacityMinutes: null },
  ]);
});

test.each([
  ['a short break', '12:15', '13:00', '15:00'],
  ['a meal', '12:30', '13:00', '18:30'],
  ['a meal that is still running', '12:40', '12:40', '18:40'],
])('gives the meal deadline after %s', async (_, breakEnd, end, deadline) => {
  const entry = buildTimeEntry({
    end,
    breaks: [{ start: '12:00', end: breakEnd }],
  });

  const forecast = await loadForecast(entry, mealTerms);

  expect(forecast.mealDeadlineMs).toBe(getTimeMs(deadline));
});

test('has no meal deadline once the penalty is waived', async () => {
  const forecast = await loadForecast(buildTimeEntry(), mealTerms, {
    workDays: [buildWorkDay({ isMealPenaltyWaived: true })],
  });

  expect(forecast.mealDeadlineMs).toBeNull();
});
