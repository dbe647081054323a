import { openSocket } from './openSocket';
import QrScanner from './QrScanner';
import type { SyncServices } from '../../models/services/syncServices';

export function createSyncServices(): SyncServices {
  return { openSocket, QrScanner };
}
