import type { SyncServices } from '../../models/services/syncServices';

export function createSyncServices(): SyncServices {
  return {};
}
