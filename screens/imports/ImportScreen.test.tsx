import { fireEvent, screen, within } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { listRecords } from '../../storage/records';
import { fillField, pressButton, renderApp } from '../../test/renderApp';

import type { TestRuntime } from '../../test/renderApp';

const CSV = `Date,Client,Project,Hours,Billable Amount
03/04/2024,Acme,Site,2,100.00
05/04/2024,Acme,Site,3,150.00
06/04/2024,Acme,Site,lots,150.00
`;

async function chooseOption(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function openPreview(): Promise<TestRuntime> {
  const runtime = await renderApp();
  runtime.services.filesToPick.push({
    name: 'hours.csv',
    mimeType: 'text/csv',
    bytes: strToU8(CSV),
  });
  await pressButton('Import from another app');
  await pressButton('Choose CSV file');
  await chooseOption('Apr 3, 2024');
  await pressButton('Continue');
  await fillField('Site', '55');
  await pressButton('Continue');
  await chooseOption('Up to a date');
  await fillField('Last date billed', '2024-04-03');
  await pressButton('Continue');
  await chooseOption('Yes, it was paid');
  await pressButton('Continue');
  return runtime;
}

test('previews a refused row with its cause before adding anything', async () => {
  const { database } = await openPreview();

  expect(await screen.findByText('Row 4')).toBeVisible();
  expect(screen.getByText(/“lots” can’t be read as hours/)).toBeVisible();
  expect(listRecords(database, 'timeEntries')).toEqual([]);
});

test('imports by the answers given, from the empty Projects tab', async () => {
  const { database } = await openPreview();

  await pressButton('Import 2 entries');
  await pressButton('Go to Projects');

  expect(await screen.findByText('Site')).toBeVisible();
  expect(listRecords(database, 'timeEntries')).toMatchObject([
    { shift: { workDate: '2024-04-03' }, imported: { status: 'paid' } },
    { shift: { workDate: '2024-04-05' }, imported: { status: 'unbilled' } },
  ]);
});

test('keeps a typed rate when the user comes back to it', async () => {
  await openPreview();

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByLabelText('Site')).toHaveDisplayValue('55');
});

test('undoes the import from its completion screen', async () => {
  const { database } = await openPreview();
  await pressButton('Import 2 entries');

  await pressButton('Undo this import');
  await fireEvent.press(
    within(await screen.findByTestId('dialog')).getByRole('button', {
      name: 'Undo import',
    }),
  );

  expect(await screen.findByText('Bring your hours along')).toBeVisible();
  expect(listRecords(database, 'timeEntries')).toEqual([]);
});
