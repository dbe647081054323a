import { createMediaScanListener } from '../backup/removeOrphanedMedia';
import { refreshEntitlement } from '../purchase/refreshEntitlement';

import type { Listener } from '../listeners';

export function createTransferListeners(): Listener[] {
  return [
    { tableNames: ['settings'], run: refreshEntitlement },
    createMediaScanListener(),
  ];
}
