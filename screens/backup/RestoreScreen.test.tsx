import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/renderApp';
import {
  createBackupBytes,
  createPopulatedContext,
} from '../../test/transferFactories';

test('restores from the Welcome screen and ends on the Projects tab', async () => {
  const bytes = await createBackupBytes(await createPopulatedContext());
  const { services } = await renderApp({ settings: { isOnboarded: false } });
  services.filesToPick.push({
    name: 'backup.zip',
    mimeType: 'application/zip',
    bytes,
  });

  await pressButton('I already use Straight Time');
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
  await pressButton('Restore backup');
  await pressButton('Go to Projects');

  expect(await screen.findByText('Northlight Pilot')).toBeVisible();
  expect(screen.getByLabelText('Settings tab')).toBeVisible();
});
