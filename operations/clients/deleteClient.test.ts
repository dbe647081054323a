import { listClients } from '../../storage/clients';
import { createTestContext } from '../../test/createTestContext';
import { buildClient, buildProject } from '../../test/factories';
import { deleteClient } from './deleteClient';

test('deletes a client without records', async () => {
  const context = await createTestContext({ clients: [buildClient()] });

  deleteClient(context, 'client');

  expect(listClients(context.database)).toEqual([]);
});

test('refuses to delete a client with a project', async () => {
  const context = await createTestContext({
    clients: [buildClient()],
    projects: [buildProject()],
  });

  expect(() => deleteClient(context, 'client')).toThrow(
    expect.objectContaining({ code: 'clientHasRecords' }),
  );
});
