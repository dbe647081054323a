import { createTestContext, saveRecords } from '../../test/createTestContext';
import { buildClient } from '../../test/factories';
import { listRecords } from '../records';
import type { Database, Transaction } from './types';
import type { Steps } from '../../utils/steps';

beforeEach(() => {
  // Each step then takes longer than a time slice.
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => {
    timeMs += 1000;
    return timeMs;
  });
});

afterEach(() => {
  jest.restoreAllMocks();
});

function* saveTwoClients({ save }: Transaction): Steps<string> {
  save('clients', buildClient({ id: 'first' }));
  yield 0.5;
  save('clients', buildClient({ id: 'second' }));
  yield 1;
  return 'saved';
}

function* failAfterTwoClients(transaction: Transaction): Steps {
  yield* saveTwoClients(transaction);
  throw new Error('injected failure');
}

function listClientIds(database: Database): string[] {
  return listRecords(database, 'clients').map(client => client.id);
}

test('resolves with the result of the steps', async () => {
  const { database } = await createTestContext();

  expect(await database.writeInSteps(saveTwoClients)).toBe('saved');
});

test('reports progress at each pause', async () => {
  const { database } = await createTestContext();
  const onProgress = jest.fn();

  await database.writeInSteps(saveTwoClients, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('reports the changed tables once', async () => {
  const { database } = await createTestContext();
  const onChange = jest.fn();
  database.changes.subscribe(onChange);

  await database.writeInSteps(saveTwoClients);

  expect(onChange.mock.calls).toEqual([[expect.arrayContaining(['clients'])]]);
});

test('rolls back the earlier steps when one fails', async () => {
  const { database } = await createTestContext();

  await expect(database.writeInSteps(failAfterTwoClients)).rejects.toThrow(
    'injected failure',
  );

  expect(listClientIds(database)).toEqual([]);
});

test('shows a read during a pause the whole transaction', async () => {
  const { database } = await createTestContext();
  const pausedWrite = database.writeInSteps(saveTwoClients);

  const clientIds = listClientIds(database);
  await pausedWrite;

  expect(clientIds).toEqual(['first', 'second']);
});

test('keeps a write made during a pause when the steps fail', async () => {
  const { database } = await createTestContext();
  const pausedWrite = database.writeInSteps(failAfterTwoClients);

  saveRecords(database, { clients: [buildClient({ id: 'other' })] });
  await expect(pausedWrite).rejects.toThrow('injected failure');

  expect(listClientIds(database)).toEqual(['other']);
});

test('finishes paused steps before it starts others', async () => {
  const { database } = await createTestContext();

  const outcomes = await Promise.allSettled([
    database.writeInSteps(failAfterTwoClients),
    database.writeInSteps(saveTwoClients),
  ]);

  expect(outcomes.map(it => it.status)).toEqual(['rejected', 'fulfilled']);
});
