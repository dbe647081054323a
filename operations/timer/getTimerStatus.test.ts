import { toAmount, toRate } from '../../data/money/arithmetic';
import {
  formatElapsed,
  formatFirstTier,
  formatPaySoFar,
  formatTierCountdown,
  getMinutesToMeal,
} from '../../data/timer/timerStatus';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import { testFormatter } from '../../test/testFormatter';
import { createClockContext } from '../../test/timeContext';
import { parseTestTime } from '../../test/timeFactories';
import { endBreak, startBreak } from './breaks';
import { clockIn } from './clockIn';
import { getTimerStatus } from './getTimerStatus';
import type { TimerStatus } from '../../data/timer/timerStatus';
import type { PayTerms } from '../../models/records/payTerms';
import type { TimeEntry } from '../../models/records/timeEntry';

const DAY_RATE: Partial<PayTerms> = {
  pricing: 'dayRate',
  dayRate: toRate(650_0000),
};

/** The status at `time` of a timer that started at 06:00 and had a break from 12:00 to 12:30. */
async function getStatusAt(
  time: string,
  terms: Partial<PayTerms>,
  timeEntries: TimeEntry[] = [],
): Promise<TimerStatus> {
  const projects = [buildProject({ terms: [buildTerms(terms)] })];
  const context = await createClockContext('06:00', { projects, timeEntries });
  clockIn(context, { projectId: 'project' });
  startBreak(context, { timeMs: parseTestTime('12:00') });
  endBreak(context, { timeMs: parseTestTime('12:30') });
  const status = getTimerStatus(context, parseTestTime(time));
  if (!status) {
    throw new Error('getTimerStatus returned null for a running timer');
  }
  return status;
}

test('prices the unrounded time so far', async () => {
  const status = await getStatusAt('17:42', DAY_RATE);

  expect(formatPaySoFar(status, testFormatter)).toBe('$767.00 so far');
});

test('counts down to the next tier, later by the length of the breaks', async () => {
  expect(formatTierCountdown(await getStatusAt('17:42', DAY_RATE))).toBe(
    'double time in 48 min',
  );
});

test('names the length of the first tier', async () => {
  expect(
    formatFirstTier(await getStatusAt('13:00', DAY_RATE), testFormatter),
  ).toBe('Day rate to 10 h');
});

test('says when an earlier entry of the date has earned the day rate', async () => {
  const earlier = buildTimeEntry({
    date: '2027-01-14',
    start: '04:00',
    end: '05:00',
  });

  const status = await getStatusAt('13:00', DAY_RATE, [earlier]);

  expect(formatPaySoFar(status, testFormatter)).toBe('Covered by the day rate');
});

test('shows no pay on a flat-rate project', async () => {
  expect(
    formatPaySoFar(
      await getStatusAt('13:00', { pricing: 'flat' }),
      testFormatter,
    ),
  ).toBeNull();
});

test.each([
  ['17:42', 48],
  ['18:40', -10],
])('at %s the next meal is due in %i minutes', async (time, minutes) => {
  const mealPenalty = { afterMinutes: 360, amounts: [toAmount(8_50)] };

  expect(getMinutesToMeal(await getStatusAt(time, { mealPenalty }))).toBe(
    minutes,
  );
});

test.each([
  [999, '0:00:00'],
  [40_328_000, '11:12:08'],
  [93_600_000, '26:00:00'],
])('formats %i ms as %s', (elapsedMs, text) => {
  expect(formatElapsed(elapsedMs)).toBe(text);
});
