import { createTestContext, saveRecords } from '../test/createTestContext';
import { buildClient } from '../test/factories';
import { startListeners } from './listeners';

async function startCountingListener(tableNames: string[]) {
  const context = await createTestContext();
  const run = jest.fn();
  const { waitUntilIdle } = startListeners(context, [{ tableNames, run }]);
  await waitUntilIdle();
  run.mockClear();
  return { ...context, run, waitUntilIdle };
}

test('runs once for several commits in a row', async () => {
  const { database, run, waitUntilIdle } = await startCountingListener([
    'clients',
  ]);

  saveRecords(database, { clients: [buildClient({ id: 'first' })] });
  saveRecords(database, { clients: [buildClient({ id: 'second' })] });
  await waitUntilIdle();

  expect(run).toHaveBeenCalledTimes(1);
});

test('ignores a commit to other tables', async () => {
  const { database, run, waitUntilIdle } = await startCountingListener([
    'groups',
  ]);

  saveRecords(database, { clients: [buildClient()] });
  await waitUntilIdle();

  expect(run).not.toHaveBeenCalled();
});

test('runs on a return to the foreground', async () => {
  const { services, run, waitUntilIdle } = await startCountingListener([]);

  services.appState.setForeground(true);
  await waitUntilIdle();

  expect(run).toHaveBeenCalledTimes(1);
});

test('runs the other listeners after one fails', async () => {
  const context = await createTestContext();
  const run = jest.fn();

  await startListeners(context, [
    {
      tableNames: [],
      run: () => Promise.reject(new Error('injected failure')),
    },
    { tableNames: [], run },
  ]).waitUntilIdle();

  expect(run).toHaveBeenCalledTimes(1);
});

describe('with timers stopped', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test('does not run in the frame of the commit', async () => {
    const { database, run } = await startCountingListener(['clients']);
    jest.useFakeTimers();

    saveRecords(database, { clients: [buildClient()] });
    await jest.advanceTimersByTimeAsync(16);

    expect(run).not.toHaveBeenCalled();
  });

  test('runs when the app enters the background right after the commit', async () => {
    const { database, services, run, waitUntilIdle } =
      await startCountingListener(['clients']);
    jest.useFakeTimers();

    saveRecords(database, { clients: [buildClient()] });
    services.appState.setForeground(false);
    await waitUntilIdle();

    expect(run).toHaveBeenCalledTimes(1);
  });
});
