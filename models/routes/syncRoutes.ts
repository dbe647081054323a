export type SyncRoutes = {
  Sync: undefined;
  /** Turns sync on, as the first device. */
  SyncSetup: undefined;
  /** Joins another device by its code. */
  SyncPairing: undefined;
  /** Shows this device's code. */
  SyncCode: undefined;
  SyncConflicts: undefined;
  ReplacedEdits: undefined;
  ServerAddress: undefined;
};
