import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toRate } from '../../data/money/arithmetic';
import { getRecord, listRecords } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import {
  buildClient,
  buildProject,
  buildTerms,
  buildTimeEntry,
} from '../../test/factories';
import { fillField, pressButton, renderApp } from '../../test/renderApp';
import type { PayTerms } from '../../models/records/payTerms';
import type { Project } from '../../models/records/project';
import type { TestRuntime } from '../../test/renderApp';

const raise = buildTerms({
  hourlyRate: toRate(60_0000),
  effectiveFrom: '2027-01-14',
});

async function chooseOption(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

async function openProjectEdit(
  terms: PayTerms[] = [buildTerms()],
  timeEntries = [buildTimeEntry()],
): Promise<TestRuntime> {
  const runtime = await renderApp({
    records: {
      clients: [buildClient()],
      projects: [buildProject({ terms })],
      timeEntries,
    },
  });
  await pressButton('Northlight Pilot');
  await pressButton('Edit');
  await screen.findByLabelText('Project name');
  return runtime;
}

async function waitUntilSaved({ database }: TestRuntime): Promise<Project> {
  await waitFor(() => expect(screen.queryByText('Edit project')).toBeNull());
  return getRecord(database, 'projects', 'project');
}

test('creates a project with its client and opens it', async () => {
  const { database } = await renderApp();
  await pressButton('Create project');
  await fillField('Project name', 'Coffee Spot');
  await fillField('Client name', 'Alder & Finch');
  await chooseOption('Day rate');
  await fillField('Rate per day', '650');

  await pressButton('Create project');

  expect(
    await screen.findByRole('button', { name: 'New invoice' }),
  ).toBeOnTheScreen();
  expect(listRecords(database, 'projects')).toMatchObject([
    {
      name: 'Coffee Spot',
      clientId: listRecords(database, 'clients')[0]?.id,
      terms: [{ pricing: 'dayRate', dayRate: 650_0000 }],
    },
  ]);
});

test('shows an hourly worker a sample day and no crew option', async () => {
  await renderApp();
  await pressButton('Create project');

  await fillField('Rate per hour', '50');

  expect(await screen.findByText('$900.00')).toBeOnTheScreen();
  expect(screen.queryByText(/meal|kit fee|day type/i)).toBeNull();
});

test('expands the crew terms when one cannot be parsed', async () => {
  await openProjectEdit();
  await pressButton('More pay terms');
  await fireEvent.press(screen.getByRole('switch', { name: 'Kit fee' }));
  await pressButton('More pay terms');

  await pressButton('Save project');

  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
});

test('asks from when a new rate applies', async () => {
  const runtime = await openProjectEdit();
  await fillField('Rate per hour', '60');

  await pressButton('Save project');
  await pressButton('Apply terms');

  expect((await waitUntilSaved(runtime)).terms).toEqual([buildTerms(), raise]);
});

test('removes a mistaken change of terms', async () => {
  const runtime = await openProjectEdit([buildTerms(), raise]);

  await pressButton('Remove terms: From Jan 14, 2027');
  await pressButton('Save project');

  expect((await waitUntilSaved(runtime)).terms).toEqual([buildTerms()]);
});

test('keeps a change of terms that arrives while the rate is edited', async () => {
  const runtime = await openProjectEdit();
  const syncedRaise = buildTerms({
    hourlyRate: toRate(55_0000),
    effectiveFrom: '2027-01-11',
  });
  await fillField('Rate per hour', '60');
  await act(() =>
    saveRecords(runtime.database, {
      projects: [buildProject({ terms: [buildTerms(), syncedRaise] })],
    }),
  );
  await screen.findByText('Pay history');

  await pressButton('Save project');
  await pressButton('Apply terms');

  expect((await waitUntilSaved(runtime)).terms).toEqual([
    buildTerms(),
    syncedRaise,
    raise,
  ]);
});

test('deletes a project without records and returns to the list', async () => {
  await openProjectEdit([buildTerms()], []);

  await pressButton('Delete project');

  expect(await screen.findByText('Add your first project')).toBeOnTheScreen();
  expect(screen.queryByText('This project is no longer here')).toBeNull();
});
