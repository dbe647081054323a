import { act, screen } from '@testing-library/react-native';
import { getRecord } from '../../storage/records';
import { buildClient } from '../../test/factories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
} from '../../test/renderApp';
import type { TestRuntime } from '../../test/renderApp';

const CLIENT = buildClient({ name: 'Harbor Light Films' });

async function openClients(): Promise<TestRuntime> {
  const runtime = await renderApp({ records: { clients: [CLIENT] } });
  await openTab('Settings');
  await pressButton('Clients');
  return runtime;
}

test('refuses a new client with an existing name', async () => {
  await openClients();
  await pressButton('Add client');

  await fillField('Name', 'harbor light films');
  await pressButton('Save client');

  expect(
    await screen.findByText('You already have a client with this name.'),
  ).toBeVisible();
});

test('keeps both an edit made here and one that arrives while the form is open', async () => {
  const { database } = await openClients();
  await pressButton(CLIENT.name);
  await fillField('Payment due in', '14');

  await act(() =>
    database.write(transaction =>
      transaction.update('clients', CLIENT.id, { email: 'new@example.com' }),
    ),
  );
  await screen.findByDisplayValue('new@example.com');
  await pressButton('Save client');
  await screen.findByRole('button', { name: 'Add client' });

  expect(getRecord(database, 'clients', CLIENT.id)).toMatchObject({
    email: 'new@example.com',
    defaultTermsDays: 14,
  });
});
