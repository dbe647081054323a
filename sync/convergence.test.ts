import * as fc from 'fast-check';
import { clockIn } from '../operations/timer/clockIn';
import { clockOut } from '../operations/timer/clockOut';
import { listRecords } from '../storage/records';
import { envelopes } from '../storage/tables/coreTables';
import { findActiveTimer } from '../storage/timer/activeTimer';
import { saveRecords } from '../test/createTestContext';
import { buildClient } from '../test/factories';
import { dropRequest, dropResponse } from '../test/fakeBackend';
import {
  createPairedDevices,
  deleteRecord,
  editRecord,
  joinDevice,
  readRecord,
  syncDevices,
} from '../test/syncDevices';
import { getSyncStatus } from './getSyncStatus';
import { runSync } from './runSync';
import type { SyncDevice } from '../test/syncDevices';

const FIELD_NAMES = ['name', 'address'] as const;
const SHARED_IDS = ['a', 'b'];
/** Steps are 2 minutes apart, so no skew makes a timer last under a minute. */
const SKEW_MINUTES = [0, 3, 100_000, -100_000];

const deviceIndex = fc.nat(2);
const recordIndex = fc.nat(3);
const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      recordIndex,
      name: fc.constantFrom(...FIELD_NAMES),
    }),
  },
  fc.record({ type: fc.constant('delete'), recordIndex }),
  fc.record({ type: fc.constant('create') }),
  fc.record({
    type: fc.constant('skew'),
    minutes: fc.constantFrom(...SKEW_MINUTES),
  }),
  fc.record({
    type: fc.constant('clockIn'),
    projectId: fc.constantFrom('project', 'other'),
  }),
  fc.record({ type: fc.constant('clockOut') }),
  { weight: 3, arbitrary: fc.record({ type: fc.constant('sync') }) },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('failingSync'),
      route: fc.constantFrom('GET /sync/pull', 'POST /sync/push', 'PUT /timer'),
      interceptor: fc.constantFrom(dropRequest, dropResponse),
    }),
  },
);
const restoreArbitrary = fc.record({
  type: fc.constantFrom('saveDump', 'restoreDump'),
});

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action =
  ValueOf<typeof actionArbitrary> | ValueOf<typeof restoreArbitrary>;

/** A device is offline between its `sync` steps. Every written value is unique. */
async function runScenario(steps: [number, Action][]) {
  const network = await createPairedDevices({
    clients: ['client', ...SHARED_IDS].map(id => buildClient({ id })),
  });
  const spare = await network.addDevice('spare');
  await joinDevice(spare, network.phone);
  const devices = [network.phone, network.tablet, spare];
  const recordIds = [...SHARED_IDS];
  /** The values that no user has knowingly overwritten or deleted. */
  const expectedValues = new Set<string>();
  const timerIds = new Set<string>();
  const skews = new Map<SyncDevice, number>();
  let restoreDump = network.backend.saveDump();

  async function runAction(device: SyncDevice, action: Action, value: string) {
    const id =
      'recordIndex' in action
        ? recordIds[action.recordIndex % recordIds.length]
        : '';
    const client = readRecord(device, 'clients', id ?? '');
    if (action.type === 'edit' && client) {
      editRecord(device, 'clients', client.id, { [action.name]: value });
      expectedValues.add(value).delete(client[action.name]);
    } else if (action.type === 'delete' && client) {
      deleteRecord(device, 'clients', client.id);
      FIELD_NAMES.forEach(name => expectedValues.delete(client[name]));
    } else if (action.type === 'create') {
      const newId = `client-${recordIds.length}`;
      saveRecords(device.database, {
        clients: [buildClient({ id: newId, name: value })],
      });
      recordIds.push(newId);
      expectedValues.add(value);
    } else if (action.type === 'skew') {
      device.services.clock.advanceMinutes(
        action.minutes - (skews.get(device) ?? 0),
      );
      skews.set(device, action.minutes);
    } else if (action.type === 'clockIn') {
      timerIds.add(clockIn(device, action).timer.id);
    } else if (action.type === 'clockOut') {
      clockOut(device);
    } else if (action.type === 'saveDump') {
      restoreDump = network.backend.saveDump();
    } else if (action.type === 'restoreDump') {
      restoreDump();
    } else if (action.type === 'sync' || action.type === 'failingSync') {
      if (action.type === 'failingSync') {
        device.connection.interceptNext(action.route, action.interceptor);
      }
      await runSync(device, { pageSize: 2 }).catch((error: { code: string }) =>
        expect(['syncTimeout', 'syncUnreachable']).toContain(error.code),
      );
      device.connection.clearInterceptors();
    }
  }

  for (const [stepIndex, [index, action]] of steps.entries()) {
    await runAction(devices[index] ?? spare, action, `value ${stepIndex}.`);
    network.advanceMinutes(2);
  }
  await syncDevices(...devices, ...devices, ...devices);
  return { devices, device: spare, recordIds, expectedValues, timerIds };
}

function readSyncedState(device: SyncDevice) {
  const { database } = device;
  return {
    phase: getSyncStatus(device).phase,
    timer: findActiveTimer(database),
    envelopes: database.orm
      .select()
      .from(envelopes)
      .orderBy(envelopes.collection, envelopes.id)
      .all(),
  };
}

type Outcome = Awaited<ReturnType<typeof runScenario>>;

function expectConvergence({ devices, device, timerIds }: Outcome): void {
  const state = { ...readSyncedState(device), phase: 'synced' };
  expect(devices.map(readSyncedState)).toEqual([state, state, state]);
  const entryIds = listRecords(device.database, 'timeEntries').map(
    ({ id }) => id,
  );
  const runningIds = state.timer ? [state.timer.id] : [];
  expect([...entryIds, ...runningIds].sort()).toEqual([...timerIds].sort());
}

function listSteps(action: fc.Arbitrary<Action>) {
  return fc.array(fc.tuple(deviceIndex, action), {
    maxLength: 50,
    size: 'max',
  });
}

const PARAMETERS = {
  seed: 2027,
  numRuns: Number(process.env.SYNC_PROPERTY_RUNS ?? 25),
};

test('three devices converge, and every edit is current or listed as replaced', async () => {
  await fc.assert(
    fc.asyncProperty(listSteps(actionArbitrary), async steps => {
      const outcome = await runScenario(steps);
      const { database } = outcome.device;
      const visibleText = JSON.stringify([
        listRecords(database, 'clients'),
        listRecords(database, 'replacedEdits'),
      ]);

      expectConvergence(outcome);
      expect(
        [...outcome.expectedValues].filter(
          value => !visibleText.includes(value),
        ),
      ).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('three devices converge through restored dumps, and lose no record or timer', async () => {
  const action = fc.oneof(
    { weight: 6, arbitrary: actionArbitrary },
    restoreArbitrary,
  );
  await fc.assert(
    fc.asyncProperty(listSteps(action), async steps => {
      const outcome = await runScenario(steps);
      const storedIds = readSyncedState(outcome.device).envelopes.map(
        ({ id }) => id,
      );

      expectConvergence(outcome);
      expect(storedIds).toEqual(expect.arrayContaining(outcome.recordIds));
    }),
    PARAMETERS,
  );
});
