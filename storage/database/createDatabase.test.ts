import { createTestContext } from '../../test/createTestContext';
import { buildClient } from '../../test/factories';
import { findEnvelope, findRecord, getRecord } from '../records';
import { outbox } from '../tables/coreTables';
import { clients } from '../tables/projectTables';
import type { Envelope } from '../../models/envelope';

const client = buildClient();
const FUTURE_CLOCK = '1900000000000-00000-other';

function buildEnvelope(fields: Partial<Envelope>): Envelope {
  return {
    collection: 'clients',
    id: 'client',
    fields: {},
    updatedAt: FUTURE_CLOCK,
    fieldUpdatedAt: {},
    deletedAt: null,
    ...fields,
  };
}

describe('local writes', () => {
  test('queues a saved record in the outbox', async () => {
    const { database } = await createTestContext({ clients: [client] });

    expect(database.orm.select().from(outbox).all()).toMatchObject([
      { collection: 'clients', id: 'client', baseClocks: null },
    ]);
  });

  test('stamps only the fields that changed', async () => {
    const { database } = await createTestContext({ clients: [client] });

    database.write(({ save }) => save('clients', { ...client, name: 'New' }));

    const envelope = findEnvelope(database, 'clients', 'client');
    expect(Object.keys(envelope?.fieldUpdatedAt ?? {})).toEqual(['name']);
  });

  test('keeps an edit made after the device clock went back', async () => {
    const { database, services } = await createTestContext({
      clients: [client],
    });
    services.clock.advanceMinutes(-600);

    database.write(({ update }) =>
      update('clients', 'client', { name: 'New' }),
    );

    expect(getRecord(database, 'clients', 'client').name).toBe('New');
  });

  test('refuses a record that breaks its schema', async () => {
    const { database } = await createTestContext();

    expect(() =>
      database.write(({ save }) =>
        save('clients', { ...client, defaultTermsDays: -1 }),
      ),
    ).toThrow(/defaultTermsDays/);
  });

  test('hides a removed record', async () => {
    const { database } = await createTestContext({ clients: [client] });

    database.write(({ remove }) => remove('clients', 'client'));

    expect(findRecord(database, 'clients', 'client')).toBeNull();
  });

  test('restores a removed record whole', async () => {
    const { database } = await createTestContext({ clients: [client] });
    database.write(({ remove }) => remove('clients', 'client'));

    database.write(({ restore }) => restore('clients', 'client'));

    expect(findRecord(database, 'clients', 'client')).toEqual(client);
  });

  test('does not seed a record that the user removed', async () => {
    const { database } = await createTestContext();
    database.write(({ seed }) => seed('clients', client));
    database.write(({ remove }) => remove('clients', 'client'));

    database.write(({ seed }) => seed('clients', client));

    expect(findRecord(database, 'clients', 'client')).toBeNull();
  });
});

describe('transactions', () => {
  test('rolls back the record and its outbox row on an error', async () => {
    const { database } = await createTestContext();

    expect(() =>
      database.write(({ save }) => {
        save('clients', client);
        throw new Error('injected failure');
      }),
    ).toThrow('injected failure');

    expect(findEnvelope(database, 'clients', 'client')).toBeNull();
    expect(database.orm.select().from(outbox).all()).toEqual([]);
  });

  test('emits the changed tables once for nested writes', async () => {
    const { database } = await createTestContext();
    const listener = jest.fn();
    database.changes.subscribe(listener);

    database.write(({ save }) => {
      save('clients', client);
      database.write(inner =>
        inner.save('groups', { id: 'group', name: 'On set', sortOrder: 0 }),
      );
    });

    expect(listener.mock.calls).toEqual([
      [['envelopes', 'clients', 'outbox', 'groups']],
    ]);
  });

  test('emits nothing when a save changes nothing', async () => {
    const { database } = await createTestContext({ clients: [client] });
    const listener = jest.fn();
    database.changes.subscribe(listener);

    database.write(({ save }) => save('clients', client));

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the tables that a read touched', async () => {
    const { database } = await createTestContext();

    const { tableNames } = database.trackReads(() =>
      database.orm.select().from(clients).all(),
    );

    expect(tableNames).toEqual(['clients']);
  });
});

describe('merged envelopes', () => {
  test('lets a local edit win over a merged clock from the future', async () => {
    const { database } = await createTestContext({ clients: [client] });
    const incoming = buildEnvelope({ fields: { name: 'Remote' } });
    database.write(({ mergeEnvelope }) =>
      mergeEnvelope(incoming, { isQueued: false }),
    );

    database.write(({ update }) =>
      update('clients', 'client', { name: 'Local' }),
    );

    expect(getRecord(database, 'clients', 'client').name).toBe('Local');
  });

  test('keeps an unknown field through a local edit', async () => {
    const { database } = await createTestContext({ clients: [client] });
    const incoming = buildEnvelope({ fields: { vatNumber: 'DE1' } });
    database.write(({ mergeEnvelope }) =>
      mergeEnvelope(incoming, { isQueued: false }),
    );

    database.write(({ save }) => save('clients', { ...client, name: 'New' }));

    expect(findEnvelope(database, 'clients', 'client')?.fields.vatNumber).toBe(
      'DE1',
    );
  });

  test('reports no change of a collection when only clocks changed', async () => {
    const { database } = await createTestContext({ clients: [client] });
    const incoming = buildEnvelope({ fields: { name: client.name } });
    const listener = jest.fn();
    database.changes.subscribe(listener);

    database.write(({ mergeEnvelope }) =>
      mergeEnvelope(incoming, { isQueued: false }),
    );

    expect(listener.mock.calls).toEqual([[['envelopes']]]);
  });

  test('keeps an unknown collection', async () => {
    const { database } = await createTestContext();
    const incoming = buildEnvelope({
      collection: 'quotes',
      fields: { total: 1 },
    });

    database.write(({ mergeEnvelope }) =>
      mergeEnvelope(incoming, { isQueued: false }),
    );

    expect(findEnvelope(database, 'quotes', 'client')).toEqual(incoming);
  });
});
