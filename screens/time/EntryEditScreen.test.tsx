import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getRecord, listRecords } from '../../storage/records';
import {
  buildClient,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import { fillNewEntry, openProject, saveEntry } from '../../test/timeActions';
import type { TestRecords } from '../../test/createTestContext';
import type { TestRuntime } from '../../test/renderApp';

const ENTRY = buildTimeEntry({
  date: '2027-01-12',
  start: '14:00',
  end: '22:30',
  breaks: [{ start: '18:00', end: '18:30' }],
});
const ROW_NAME = 'Tue, Jan 12, 2:00 PM – 10:30 PM';

async function openProjectWithEntry(
  records: TestRecords = {},
): Promise<TestRuntime> {
  const runtime = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject()],
      timeEntries: [ENTRY],
      ...records,
    },
  });
  await openProject();
  return runtime;
}

test('shows the problem at the end field when the times are equal', async () => {
  await openProjectWithEntry();

  await fillNewEntry({ date: '2027-01-11', start: '09:00', end: '09:00' });

  expect(
    await screen.findByText('The end must be a different time from the start.'),
  ).toBeVisible();
});

test('asks before discarding a removed break', async () => {
  await openProjectWithEntry();
  await pressButton(ROW_NAME);
  await pressButton('Remove break');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('keeps both an edit made here and one that arrives while the form is open', async () => {
  const { database } = await openProjectWithEntry();
  await pressButton(ROW_NAME);
  await pressButton('Remove break');
  await fillField('End', '23:00');

  await act(() =>
    database.write(transaction =>
      transaction.update('timeEntries', ENTRY.id, { notes: 'From the tablet' }),
    ),
  );
  await screen.findByDisplayValue('From the tablet');
  await saveEntry();

  expect(getRecord(database, 'timeEntries', ENTRY.id)).toEqual(
    buildTimeEntry({
      date: '2027-01-12',
      start: '14:00',
      end: '23:00',
      notes: 'From the tablet',
    }),
  );
});

test('pays a continuation at the overtime of the previous date', async () => {
  await openProjectWithEntry();
  await fillNewEntry({ date: '2027-01-13', start: '00:30', end: '02:30' });

  await fireEvent.press(
    await screen.findByRole('switch', { name: 'Continues yesterday’s shift' }),
  );

  expect(await screen.findByText('2 h × $75')).toBeVisible();
});

test('restores a deleted entry with Undo', async () => {
  await openProjectWithEntry();
  await pressButton(ROW_NAME);
  await pressButton('Delete entry');
  await screen.findByText('No hours yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: ROW_NAME })).toBeVisible();
});

test('deletes a recovered timer with the button beside Confirm', async () => {
  await openProjectWithEntry({
    timeEntries: [{ ...ENTRY, source: 'recoveredTimer', needsReview: true }],
  });
  await pressButton('Review');
  await screen.findByText('Two devices were clocked in');

  await pressButton('Delete');

  expect(await screen.findByText('No hours yet')).toBeVisible();
});

test('shows a billed entry read-only, with its invoice', async () => {
  const invoice = buildDraftInvoice({
    number: 1042,
    content: { recordIds: [ENTRY.id] },
  });
  await openProjectWithEntry({ invoices: [invoice] });

  await pressButton(ROW_NAME);

  expect(await screen.findByText('Billed on invoice 1042')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /^(Save|Delete) entry$/ }),
  ).toBeNull();
});

test('duplicates an entry to today and leaves the original', async () => {
  await openProjectWithEntry();
  await pressButton(ROW_NAME);

  await pressButton('Duplicate');
  await screen.findByText('New entry');
  await saveEntry();

  expect(
    await screen.findByRole('button', {
      name: 'Thu, Jan 14, 2:00 PM – 10:30 PM',
    }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: ROW_NAME })).toBeVisible();
});

test('adds an entry from a template that was saved from another', async () => {
  const { database } = await openProjectWithEntry();
  await pressButton(ROW_NAME);
  await pressButton('Save as template');
  await fillField('Name', 'Late call');
  await pressButton('Save template');
  await screen.findByText('Edit entry');
  await pressButton('Cancel');

  await pressButton('Templates');
  await pressButton('Late call');
  await saveEntry();

  const row = await screen.findByRole('button', {
    name: 'Thu, Jan 14, 2:00 PM – 10:30 PM',
  });
  expect(within(row).getByText('8h')).toBeVisible();
  expect(
    listRecords(database, 'timeEntries').map(entry => entry.source),
  ).toContain('template');
});
