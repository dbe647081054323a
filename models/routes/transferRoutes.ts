import type { DateRange } from '../time';

export type TransferRoutes = {
  Backup: undefined;
  Restore: undefined;
  Export: undefined;
  XeroExport: {
    range: DateRange;
    clientId: string | null;
    projectId: string | null;
  };
  Import: undefined;
  Unlock: undefined;
};
