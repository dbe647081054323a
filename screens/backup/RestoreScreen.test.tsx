import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/renderApp';
import {
  createBackupBytes,
  createPopulatedContext,
} from '../../test/transferFactories';

import type { TestRuntime } from '../../test/renderApp';

/** Opens Restore from the Welcome screen, with a backup ready in the picker. */
async function openRestore(): Promise<TestRuntime> {
  const bytes = await createBackupBytes(await createPopulatedContext());
  const runtime = await renderApp({ settings: { isOnboarded: false } });
  runtime.services.filesToPick.push({
    name: 'backup.zip',
    mimeType: 'application/zip',
    bytes,
  });
  await pressButton('I already use Straight Time');
  await pressButton('Restore from a backup');
  return runtime;
}

test('restores from the Welcome screen and ends on the Projects tab', async () => {
  await openRestore();

  await pressButton('Choose backup file');
  await pressButton('Restore backup');
  await pressButton('Go to Projects');

  expect(await screen.findByText('Northlight Pilot')).toBeVisible();
  expect(screen.getByLabelText('Settings tab')).toBeVisible();
});

test('restores on a second try, once there is space', async () => {
  const { services } = await openRestore();
  const { getFreeBytes } = services.files;
  await pressButton('Choose backup file');
  await screen.findByText('Ready to restore');
  services.files.getFreeBytes = () => 0;
  await pressButton('Restore backup');
  await screen.findByText(/out of storage/);
  services.files.getFreeBytes = getFreeBytes;

  await pressButton('Try again');

  expect(await screen.findByText('Backup restored')).toBeVisible();
});
