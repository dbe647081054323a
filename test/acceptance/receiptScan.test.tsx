import { fireEvent, screen } from '@testing-library/react-native';
import { listRecords } from '../../storage/records';
import { buildClient, buildProject, buildTimeEntry } from '../factories';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';
import { openProject } from '../timeActions';

test('reviews a scanned receipt, saves the edits and puts it on the project’s next invoice', async () => {
  const { database } = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      timeEntries: [buildTimeEntry({ date: '2027-01-14' })],
    },
    setUp: ({ services }) =>
      services.permissions.setStatus('camera', 'granted'),
  });
  await openTab('Receipts');
  await pressButton('Scan receipt');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('53.47');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Sunset Grill');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-14');
  expect(screen.getByRole('radio', { name: 'Meals' })).toBeChecked();

  await fillField('Amount', '55.47');
  await fillField('Merchant', 'Sunset Grill Burbank');
  await fillField('Date', '2027-01-13');
  await fireEvent.press(screen.getByRole('radio', { name: 'Travel' }));
  await pressButton('Save expense');

  await screen.findByRole('button', { name: 'Sunset Grill Burbank' });
  expect(listRecords(database, 'expenses')).toMatchObject([
    {
      amount: 55_47,
      date: '2027-01-13',
      category: 'travel',
      projectId: 'project',
      imageMediaId: expect.stringMatching(/\.jpg$/),
    },
  ]);

  await openTab('Projects');
  await openProject();
  await pressButton('New invoice');

  // The 8-hour entry is $400.00.
  expect(await screen.findAllByText(/\$455\.47/)).not.toHaveLength(0);
  await pressButton('Preview');
  await screen.findByRole('button', { name: 'Send' });
  expect(
    listRecords(database, 'invoices')[0]?.draftContent.lines,
  ).toContainEqual(
    expect.objectContaining({
      description: 'Sunset Grill Burbank',
      amount: 55_47,
      receiptMediaId: expect.stringMatching(/\.jpg$/),
    }),
  );
});
