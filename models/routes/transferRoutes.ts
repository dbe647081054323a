export type TransferRoutes = {
  Restore: undefined;
  Import: undefined;
  Unlock: undefined;
};
