import { toFailure } from '../../data/errors/AppError';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { listProjectSummaries } from '../../storage/projectSummaries';
import { listRecords } from '../../storage/records';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { failEachStep } from '../../test/faults';
import { createClockContext, setClock } from '../../test/timeContext';
import { clockIn } from './clockIn';
import { clockOut } from './clockOut';
import type { TestContext } from '../../test/createTestContext';

async function createNineHourShift(): Promise<TestContext> {
  const context = await createClockContext('08:00');
  clockIn(context, { projectId: 'project' });
  setClock(context, '17:00');
  return context;
}

function describeWork({ database }: TestContext) {
  return {
    runningProjectId: findActiveTimer(database)?.projectId ?? null,
    entryMinutes: listRecords(database, 'timeEntries').map(getPaidMinutes),
    unbilledAmount: listProjectSummaries(database).find(
      ({ id }) => id === 'project',
    )?.unbilledAmount,
    queuedEntryCount: database.executeSql(
      "select id from outbox where collection = 'timeEntries'",
      [],
    ).rows.length,
  };
}

const STILL_RUNNING = {
  runningProjectId: 'project',
  entryMinutes: [],
  unbilledAmount: 0,
  queuedEntryCount: 0,
};
const SAVED_ONCE = {
  entryMinutes: [540],
  unbilledAmount: 475_00,
  queuedEntryCount: 1,
};

test.each([
  {
    action: 'clock-out',
    run: (context: TestContext) => clockOut(context),
    runningProjectId: null,
  },
  {
    action: 'a switch of project',
    run: (context: TestContext) => clockIn(context, { projectId: 'other' }),
    runningProjectId: 'other',
  },
])(
  'keeps the timer when any one step of $action fails, and a retry saves it once',
  async ({ run, runningProjectId }) => {
    const stepCount = await failEachStep({
      createContext: createNineHourShift,
      run,
      verify: (context, error) => {
        expect(toFailure(error).code).toBe('storageFull');
        expect(describeWork(context)).toEqual(STILL_RUNNING);

        run(context);

        expect(describeWork(context)).toEqual({
          ...SAVED_ONCE,
          runningProjectId,
        });
      },
    });

    expect(stepCount).toBeGreaterThan(20);
  },
);
