import { startOrphanedMediaScan } from '../backup/removeOrphanedMedia';
import { refreshEntitlement } from '../purchase/refreshEntitlement';

import type { Listener } from '../listeners';

export const TRANSFER_LISTENERS: Listener[] = [
  { tableNames: ['settings'], run: refreshEntitlement },
  { tableNames: [], run: startOrphanedMediaScan },
];
