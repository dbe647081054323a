import { getToday } from '../../utils/wallClock';
import { saveDeviceSettings } from '../deviceSettings';
import { shareInForeground } from '../transfer/shareInForeground';
import { writeBackup } from './writeBackup';

import type { WrittenBackup } from './writeBackup';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

const FILE_NAME_PREFIX = 'straight-time-backup-';

export type CreatedBackup = WrittenBackup & { uri: string };

export function shareBackup(context: Context, uri: string): Promise<void> {
  return shareInForeground(context, uri, 'application/zip');
}

/** Writes a backup and opens the share sheet for it. */
export async function createBackup(
  context: Context,
  { onProgress }: { onProgress?: OnProgress },
): Promise<CreatedBackup> {
  const { files, clock } = context.services;
  // A shared file stays until now, because the receiving app may read it late.
  files
    .listNames('cache')
    .filter(name => name.startsWith(FILE_NAME_PREFIX))
    .forEach(name => files.remove(files.getUri('cache', name)));

  const lastBackupAtMs = clock.getTimeMs();
  const uri = files.getUri(
    'cache',
    `${FILE_NAME_PREFIX}${getToday(clock)}.zip`,
  );
  const backup = await writeBackup(context, uri, onProgress);
  await shareBackup(context, uri);
  await saveDeviceSettings(context, { lastBackupAtMs });
  return { ...backup, uri };
}
