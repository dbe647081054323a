import { listClients } from '../../storage/clients';
import { createTestContext } from '../../test/createTestContext';
import { buildClient, buildProject } from '../../test/factories';
import { buildTaxRecord } from '../../test/taxFactories';
import { deleteClient } from './deleteClient';

test('deletes a client without records', async () => {
  const context = await createTestContext({ clients: [buildClient()] });

  deleteClient(context, 'client');

  expect(listClients(context.database)).toEqual([]);
});

test.each([
  ['a project', { projects: [buildProject()] }],
  [
    'a 1099',
    {
      taxRecords: [
        buildTaxRecord('form1099', 4_000_00, { clientId: 'client' }),
      ],
    },
  ],
])('refuses to delete a client with %s', async (_, records) => {
  const context = await createTestContext({
    clients: [buildClient()],
    ...records,
  });

  expect(() => deleteClient(context, 'client')).toThrow(
    expect.objectContaining({ code: 'clientHasRecords' }),
  );
});
