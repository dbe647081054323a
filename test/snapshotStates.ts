import { loadSnapshot } from '../operations/system/loadSnapshot';
import { startBreak } from '../operations/timer/breaks';
import { clockIn } from '../operations/timer/clockIn';
import { updateDeviceState } from '../storage/deviceState';
import { createTestContext } from './createTestContext';
import { buildProject, buildTimeEntry } from './factories';
import { buildCrewProject, toTestTimeMs } from './systemFactories';
import type { Snapshot } from '../models/snapshot';
import type { Context } from '../operations/context';
import type { TestRecords } from './createTestContext';

/** Monday to Wednesday: 13, 12 and 9 hours. */
const TIME_ENTRIES = [
  buildTimeEntry({ date: '2027-01-11', start: '07:00', end: '20:00' }),
  buildTimeEntry({ date: '2027-01-12', start: '07:00', end: '19:00' }),
  buildTimeEntry({ date: '2027-01-13', start: '07:00', end: '16:00' }),
];
const RECORDS = {
  projects: [buildProject(), buildProject({ id: 'other', name: 'Trade Show' })],
  timeEntries: TIME_ENTRIES,
};

async function loadState(
  nowMs: number,
  records: TestRecords,
  setUp?: (context: Context) => void,
): Promise<Snapshot> {
  const context = await createTestContext(records);
  context.services.clock.setTimeMs(nowMs);
  setUp?.(context);
  return loadSnapshot(context);
}

function clockInAtSix(context: Context): void {
  clockIn(context, { projectId: 'project', timeMs: toTestTimeMs('06:00') });
}

function loadCrewState(time: string, name?: string): Promise<Snapshot> {
  const projects = [buildCrewProject(name ? { name } : {})];
  return loadState(toTestTimeMs(time), { ...RECORDS, projects }, clockInAtSix);
}

/** One snapshot for each state that a layout draws. A shift starts on Thursday at 6:00 AM. */
export const SNAPSHOT_STATES = {
  noProjects: () => loadState(toTestTimeMs('17:42'), {}),
  offTheClock: () =>
    loadState(toTestTimeMs('17:42'), {
      ...RECORDS,
      timeEntries: [
        ...TIME_ENTRIES,
        buildTimeEntry({ date: '2027-01-14', start: '07:00', end: '13:30' }),
      ],
    }),
  regular: () => loadState(toTestTimeMs('09:15'), RECORDS, clockInAtSix),
  overtime: () => loadState(toTestTimeMs('17:12'), RECORDS, clockInAtSix),
  doubleTime: () => loadState(toTestTimeMs('19:00'), RECORDS, clockInAtSix),
  mealDue: () => loadCrewState('11:20'),
  mealLate: () => loadCrewState('12:20'),
  longName: () => loadCrewState('11:20', '🎬'.repeat(200)),
  onBreak: () =>
    loadState(toTestTimeMs('12:20'), RECORDS, context => {
      clockInAtSix(context);
      startBreak(context, { timeMs: toTestTimeMs('12:00') });
    }),
  over24Hours: () =>
    loadState(toTestTimeMs('08:00', 15), RECORDS, clockInAtSix),
  paused: () =>
    loadState(toTestTimeMs('17:42'), RECORDS, context => {
      clockInAtSix(context);
      context.database.write(transaction =>
        updateDeviceState(transaction, { isPaused: true }),
      );
    }),
};

export type StateName = keyof typeof SNAPSHOT_STATES;
export const STATE_NAMES = Object.keys(SNAPSHOT_STATES) as StateName[];
