import { EXPENSE_LISTENERS } from './operations/expenses/expenseListeners';
import { INVOICE_LISTENERS } from './operations/invoices/invoiceListeners';
import { startListeners } from './operations/listeners';
import { PERMISSIONS } from './operations/permissions';
import { SYSTEM_LISTENERS } from './operations/system/systemListeners';
import { TIME_LISTENERS } from './operations/time/timeListeners';
import { createTransferListeners } from './operations/transfer/transferListeners';
import { watchToday } from './operations/watchToday';
import { openDatabase } from './storage/database/openDatabase';
import { createStore } from './store/createStore';
import { startSyncEngine } from './sync/startSyncEngine';
import { SYNC_LISTENERS } from './sync/syncListeners';
import type { Services } from './models/services/services';
import type { Context } from './operations/context';
import type { RunningListeners } from './operations/listeners';
import type { AppStore } from './store/createStore';
import type { OnProgress } from './utils/progress';

export type Runtime = Context & RunningListeners & { store: AppStore };

export async function createRuntime(
  services: Services,
  onRebuildProgress?: OnProgress,
): Promise<Runtime> {
  const database = await openDatabase(services, onRebuildProgress);
  const context = { database, services };
  const store = createStore(context);
  const syncEngine = startSyncEngine(context);
  const listeners = startListeners(context, [
    // The user may have been in the system settings.
    { tableNames: [], run: () => database.changes.emit([PERMISSIONS]) },
    ...TIME_LISTENERS,
    ...SYSTEM_LISTENERS,
    ...INVOICE_LISTENERS,
    ...EXPENSE_LISTENERS,
    ...SYNC_LISTENERS,
  ]);
  // A separate loop, so that a slow answer from the app store delays no live status.
  const transferListeners = startListeners(context, createTransferListeners());
  const stopWatchingToday = watchToday(context);
  return {
    ...context,
    store,
    waitUntilIdle: async () => {
      // A listener may write something to sync, and a pull may start listeners.
      await transferListeners.waitUntilIdle();
      await listeners.waitUntilIdle();
      await syncEngine.waitUntilIdle();
      await transferListeners.waitUntilIdle();
      await listeners.waitUntilIdle();
    },
    stop: () => {
      stopWatchingToday();
      listeners.stop();
      transferListeners.stop();
      syncEngine.stop();
    },
  };
}
