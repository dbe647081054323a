import { toAmount } from '../../data/money/arithmetic';
import { createGetUtcOffset } from '../../dev/fakes/core/createFakeClock';
import { createTestContext } from '../../test/createTestContext';
import { buildProject, buildTimeEntry } from '../../test/factories';
import {
  buildDayRateTerms,
  buildWorkDay,
  DAY_TYPE_PERCENTS,
  MEAL_PENALTY,
} from '../../test/payFactories';
import { listDates } from '../../utils/calendarDate';
import { createTimeCardDocument } from './createTimeCardDocument';
import { loadTimeCard } from './loadTimeCard';
import type { TimeCard } from '../../data/timeCard/timeCard';
import type { TimeEntry } from '../../models/records/timeEntry';

async function loadCard(timeEntries: TimeEntry[]): Promise<TimeCard | null> {
  const context = await createTestContext({
    projects: [buildProject()],
    timeEntries,
  });
  return loadTimeCard(context, { projectId: 'project' });
}

async function renderHtml(name: string, isPayShown: boolean): Promise<string> {
  const context = await createTestContext({
    projects: [buildProject({ name })],
    timeEntries: [buildTimeEntry()],
  });
  return createTimeCardDocument(context, { projectId: 'project', isPayShown })
    .html;
}

test('opens on the latest week with work', async () => {
  const card = await loadCard([buildTimeEntry({ date: '2026-12-30' })]);

  expect(card?.week).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('shows the gap of a split shift as a meal', async () => {
  const card = await loadCard([
    buildTimeEntry({ start: '07:00', end: '12:00' }),
    buildTimeEntry({ start: '13:00', end: '01:00' }),
  ]);

  expect(card?.days).toMatchObject([
    {
      callMinuteOfDay: 420,
      meals: [{ startMinuteOfDay: 720, endMinuteOfDay: 780 }],
      wrapMinuteOfDay: 60,
    },
  ]);
});

test('names a break that is too short for a meal', async () => {
  const card = await loadCard([
    buildTimeEntry({ breaks: [{ start: '12:00', end: '12:15' }] }),
  ]);

  expect(card?.days).toMatchObject([{ meals: [], remarks: ['15 min break'] }]);
});

test('shows the clock times of the time zone in which the day was worked', async () => {
  const card = await loadCard([
    buildTimeEntry({ getUtcOffset: createGetUtcOffset('America/New_York') }),
  ]);

  expect(card?.days).toMatchObject([
    { callMinuteOfDay: 540, wrapMinuteOfDay: 1020 },
  ]);
});

test('leaves out non-billable entries and those that need review', async () => {
  const card = await loadCard([
    buildTimeEntry({ isBillable: false }),
    buildTimeEntry({ date: '2027-01-05', needsReview: true }),
  ]);

  expect(card?.days).toEqual([]);
});

test('names the rounding step that makes hours differ from the times', async () => {
  const card = await loadCard([
    buildTimeEntry({ roundingMinutes: 15 }),
    buildTimeEntry({ date: '2027-01-05' }),
  ]);

  expect(card?.roundingSteps).toEqual([15]);
});

test('prints no amount when pay is hidden', async () => {
  expect(await renderHtml('Pilot', false)).not.toContain('$');
});

test('prints a project name as text', async () => {
  expect(await renderHtml('<b>Pilot</b>', true)).not.toContain('<b>');
});

test('fits seven days with two meals, penalties and premiums on one page', async () => {
  const terms = buildDayRateTerms({
    turnaround: {
      minimumMinutes: 600,
      multiplierPercent: 150,
      mode: 'shortfall',
    },
    mealPenalty: MEAL_PENALTY,
    kitFee: toAmount(75_00),
    dayTypePercents: DAY_TYPE_PERCENTS,
  });
  const context = await createTestContext({
    projects: [buildProject({ terms: [terms] })],
    timeEntries: listDates({ from: '2027-01-04', to: '2027-01-10' }).map(date =>
      buildTimeEntry({
        date,
        start: '07:00',
        end: '22:00',
        breaks: [
          { start: '13:30', end: '14:00' },
          { start: '20:00', end: '20:30' },
        ],
      }),
    ),
    workDays: [
      buildWorkDay({ workDate: '2027-01-04', dayType: 'travel' }),
      buildWorkDay({ workDate: '2027-01-09', dayType: 'sixthDay' }),
      buildWorkDay({ workDate: '2027-01-10', dayType: 'seventhDay' }),
    ],
  });

  const { pageCount } = createTimeCardDocument(context, {
    projectId: 'project',
    isPayShown: true,
  });

  expect(pageCount).toBe(1);
});
