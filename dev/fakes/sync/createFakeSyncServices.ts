import FakeQrScanner from './FakeQrScanner';
import type { SyncServices } from '../../../models/services/syncServices';

/** The socket never connects. The preview and the sync tests supply their own. */
export function createFakeSyncServices(): SyncServices {
  return {
    openSocket: () => ({ send: () => undefined, close: () => undefined }),
    QrScanner: FakeQrScanner,
  };
}
