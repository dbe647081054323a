export type SyncRoutes = {
  Sync: undefined;
  SyncPairing: undefined;
  ServerAddress: undefined;
};
