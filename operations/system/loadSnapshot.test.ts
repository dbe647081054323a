import * as fc from 'fast-check';
import { createTestContext } from '../../test/createTestContext';
import { buildProject, buildTerms, buildTimeEntry } from '../../test/factories';
import { buildCrewProject, toTestTimeMs } from '../../test/systemFactories';
import { MS_PER_MINUTE } from '../../utils/duration';
import { endBreak, startBreak } from '../timer/breaks';
import { clockIn } from '../timer/clockIn';
import { loadSnapshot } from './loadSnapshot';
import type { Frame } from '../../models/snapshot';
import type { TestRecords } from '../../test/createTestContext';

async function startShift(startMs: number, records: TestRecords = {}) {
  const context = await createTestContext({
    projects: [buildProject()],
    ...records,
  });
  context.services.clock.setTimeMs(startMs);
  clockIn(context, { projectId: 'project' });
  return context;
}

function listStateChanges(frames: Frame[]): string[] {
  return frames
    .filter((it, index) => it.shift?.state !== frames[index - 1]?.shift?.state)
    .map(({ timeText, shift }) => `${timeText} ${shift?.label}`);
}

function findFrame(frames: Frame[], timeMs: number): Frame | undefined {
  return frames.findLast(frame => frame.timeMs <= timeMs);
}

test('has a frame for each future tier', async () => {
  const { frames } = loadSnapshot(await startShift(toTestTimeMs('07:10')));

  expect(listStateChanges(frames)).toEqual([
    '7:10 AM Regular',
    '3:10 PM Overtime 1.5×',
    '7:10 PM Double time 2×',
    '7:10 AM Over 24 hours',
  ]);
});

test('counts earlier work of the date toward the tiers and the day', async () => {
  const context = await startShift(toTestTimeMs('15:00'), {
    timeEntries: [
      buildTimeEntry({ date: '2027-01-14', start: '07:00', end: '12:30' }),
    ],
  });

  expect(
    findFrame(loadSnapshot(context).frames, toTestTimeMs('17:30')),
  ).toMatchObject({
    shift: { state: 'overtime', workedText: '2h 30m' },
    hours: { dayText: '8h' },
  });
});

test('totals the week by tier, with the running timer', async () => {
  const context = await startShift(toTestTimeMs('07:00'), {
    timeEntries: [buildTimeEntry({ date: '2027-01-12', end: '18:30' })],
  });
  context.services.clock.advanceMinutes(120);

  expect(loadSnapshot(context).frames[0].hours.tierTotals).toEqual([
    { tier: 'regular', text: '10h' },
    { tier: 'overtime', text: '1h 30m' },
  ]);
});

test('has no tier change and no bar without overtime', async () => {
  const terms = [
    buildTerms({ overtimeAfterMinutes: null, doubleTimeAfterMinutes: null }),
  ];
  const context = await startShift(toTestTimeMs('07:00'), {
    projects: [buildProject({ terms })],
  });

  expect(loadSnapshot(context).frames[0].shift).toMatchObject({
    tierChangeTexts: [],
    segments: [],
  });
});

test('does not count time during a break', async () => {
  const context = await startShift(toTestTimeMs('07:00'));
  context.services.clock.setTimeMs(toTestTimeMs('14:00'));
  startBreak(context);

  expect(
    findFrame(loadSnapshot(context).frames, toTestTimeMs('20:00')),
  ).toMatchObject({
    shift: { state: 'break', workedText: '7h', ticking: null },
    hours: { dayText: '7h' },
  });
});

test('names the work date of an overnight shift after midnight', async () => {
  const { frames } = loadSnapshot(await startShift(toTestTimeMs('22:00')));

  expect(findFrame(frames, toTestTimeMs('02:00', 15))?.hours).toMatchObject({
    dayLabel: 'Thursday',
    dayText: '4h',
  });
});

test('follows elapsed time when clocks go forward', async () => {
  const { frames } = loadSnapshot(
    await startShift(Date.parse('2027-03-13T22:00:00-08:00')),
  );

  expect(frames[0].shift?.tierChangeTexts[0]).toBe('Overtime at 7:00 AM');
});

test('starts the day again at midnight and the week on Monday', async () => {
  const context = await createTestContext({
    projects: [buildProject()],
    timeEntries: [buildTimeEntry({ date: '2027-01-14' })],
  });

  const totals = loadSnapshot(context).frames.map(
    ({ hours }) => `${hours.dateText}: ${hours.dayText} of ${hours.weekText}`,
  );

  expect(totals.slice(0, 5)).toEqual([
    'Thu, Jan 14: 8h of 8h',
    'Fri, Jan 15: 0h of 8h',
    'Sat, Jan 16: 0h of 8h',
    'Sun, Jan 17: 0h of 8h',
    'Mon, Jan 18: 0h of 0h',
  ]);
});

test('shows a timer whose project has not arrived', async () => {
  const context = await startShift(toTestTimeMs('07:00'));
  context.services.executeSql('delete from "projects"', []);

  expect(loadSnapshot(context).frames[0]).toMatchObject({
    title: 'On the clock',
    shift: { state: 'regular' },
  });
});

test('a forecast frame equals the snapshot that is taken at its time', async () => {
  const createMinutesArbitrary = (max: number) => fc.integer({ min: 0, max });
  await fc.assert(
    fc.asyncProperty(
      createMinutesArbitrary(1439),
      createMinutesArbitrary(600),
      createMinutesArbitrary(90),
      fc.nat(),
      async (startMinute, workMinutes, breakMinutes, frameIndex) => {
        const context = await startShift(
          toTestTimeMs('00:00') + startMinute * MS_PER_MINUTE,
          {
            projects: [buildCrewProject()],
            timeEntries: [buildTimeEntry({ date: '2027-01-12' })],
          },
        );
        const { clock } = context.services;
        clock.advanceMinutes(workMinutes);
        startBreak(context);
        clock.advanceMinutes(breakMinutes);
        endBreak(context);
        const frames = loadSnapshot(context).frames.filter(
          it => it.shift?.ticking,
        );
        const forecast = frames[frameIndex % frames.length];

        clock.setTimeMs(forecast?.timeMs ?? 0);

        expect(loadSnapshot(context).frames[0]).toEqual(forecast);
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});
