import { screen } from '@testing-library/react-native';

import { buildClient, buildProject, buildTimeEntry } from '../factories';
import { openTab, pressButton, renderApp } from '../renderApp';
import {
  captureDeviceState,
  createBackupBytes,
  createPopulatedContext,
} from '../transferFactories';

import type { TestRuntime } from '../renderApp';

const RECORDS = {
  clients: [buildClient({ name: 'Summit Events' })],
  projects: [buildProject({ name: 'Spring Gala' })],
  timeEntries: [buildTimeEntry({ date: '2027-01-12' })],
};

function corruptReceipt(bytes: Uint8Array): Uint8Array {
  const copy = Buffer.from(bytes);
  copy.write('X', copy.indexOf('receipt pixels'));
  return copy;
}

async function chooseBackup(
  { services }: TestRuntime,
  bytes: Uint8Array,
): Promise<void> {
  services.filesToPick.push({
    name: 'backup.zip',
    mimeType: 'application/zip',
    bytes,
  });
  await openTab('Settings');
  await pressButton('Backup and restore');
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
}

/** Leaves out the picker's copy of the file, which lasts as long as the screen. */
async function captureState(runtime: TestRuntime) {
  const state = await captureDeviceState(runtime);
  return Object.entries(state).filter(([name]) => !name.includes('/picked-'));
}

test('shows an error for a corrupted backup and changes no record', async () => {
  const bytes = await createBackupBytes(await createPopulatedContext());
  const runtime = await renderApp({ records: RECORDS });
  const before = await captureState(runtime);

  await chooseBackup(runtime, corruptReceipt(bytes));

  expect(await screen.findByText(/This backup is damaged/)).toBeVisible();
  expect(await captureState(runtime)).toEqual(before);
});

test('shows an error and changes no record when the merge itself fails', async () => {
  const bytes = await createBackupBytes(await createPopulatedContext());
  const runtime = await renderApp({ records: RECORDS });
  const { files } = runtime.services;
  const before = await captureState(runtime);
  await chooseBackup(runtime, bytes);
  await pressButton('Continue');
  const [copyName = ''] = files.listNames('cache');
  await files.write(files.getUri('cache', copyName), corruptReceipt(bytes));

  await pressButton('Merge backup');

  expect(await screen.findByText('Couldn’t restore')).toBeVisible();
  expect(screen.getByText(/Nothing was changed/)).toBeVisible();
  expect(await captureState(runtime)).toEqual(before);
});
