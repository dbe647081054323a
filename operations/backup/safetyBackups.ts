import { sortBy } from '../../utils/collections';

import type { Files } from '../../models/services/files';
import type { Context } from '../context';

/** The name under which `database.changes` reports a change of the safety backups. */
export const SAFETY_BACKUPS = 'safetyBackups';

const KEPT_BACKUP_COUNT = 3;
const NAME_PATTERN = /^before-restore-(\d+)\.zip$/;

export type SafetyBackup = {
  uri: string;
  createdAtMs: number;
  sizeBytes: number;
};

/** Newest first. */
export function listSafetyBackups(files: Files): SafetyBackup[] {
  const backups = files.listNames('backups').flatMap(name => {
    const timeText = NAME_PATTERN.exec(name)?.[1];
    const uri = files.getUri('backups', name);
    const sizeBytes = files.getSizeBytes(uri) ?? 0;
    return timeText ? { uri, createdAtMs: Number(timeText), sizeBytes } : [];
  });
  return sortBy(backups, backup => -backup.createdAtMs);
}

/** Returns a URI that sorts as the newest, also after the clock was set back. */
export function createSafetyBackupUri({ services }: Context): string {
  const [newest] = listSafetyBackups(services.files);
  const timeMs = Math.max(
    services.clock.getTimeMs(),
    (newest?.createdAtMs ?? 0) + 1,
  );
  return services.files.getUri('backups', `before-restore-${timeMs}.zip`);
}

export function removeSafetyBackup(
  { database, services }: Context,
  uri: string,
): void {
  services.files.remove(uri);
  database.changes.emit([SAFETY_BACKUPS]);
}

/** Logs a failure instead of throwing it, because the restore has committed by now. */
export function pruneSafetyBackups(context: Context): void {
  try {
    listSafetyBackups(context.services.files)
      .slice(KEPT_BACKUP_COUNT)
      .forEach(({ uri }) => removeSafetyBackup(context, uri));
  } catch (error) {
    context.services.logError(error);
  }
}
