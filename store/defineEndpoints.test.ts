import { setImmediate } from 'node:timers/promises';
import { getRecord } from '../storage/records';
import { createTestContext, saveRecords } from '../test/createTestContext';
import { buildClient } from '../test/factories';
import { startRuntime } from '../test/renderApp';
import { api } from './api';
import { defineQuery } from './defineEndpoints';

const { getClientName } = api.injectEndpoints({
  endpoints: build => ({
    getClientName: build.query(
      defineQuery(({ database }) => getRecord(database, 'clients', 'a').name),
    ),
  }),
}).endpoints;

test('runs a failed query again when a table that it read changes', async () => {
  const context = await createTestContext({
    clients: [buildClient({ id: 'a', name: 'Old' })],
  });
  const { database, store } = await startRuntime(context);
  await store.dispatch(getClientName.initiate());
  database.write(({ remove }) => remove('clients', 'a'));
  await setImmediate();

  saveRecords(database, {
    clients: [buildClient({ id: 'a', name: 'New' })],
  });
  await setImmediate();

  expect(getClientName.select()(store.getState()).data).toBe('New');
});
