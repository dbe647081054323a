export type TransferRoutes = {
  Backup: undefined;
  /** `safetyBackupName` opens a copy in the backups directory instead of the file picker. */
  Restore: { safetyBackupName?: string } | undefined;
  Export: undefined;
  Import: undefined;
  Unlock: undefined;
};
