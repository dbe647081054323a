import { createEmitter } from '../../utils/createEmitter';
import { createOrm } from './createOrm';
import { createTableTracker } from './createTableTracker';
import { createTransaction } from './createTransaction';
import type { Database, Transaction } from './types';
import type { CoreServices } from '../../models/services/coreServices';

export function createDatabase(
  services: Pick<CoreServices, 'executeSql' | 'clock'>,
  deviceId: string,
): Database {
  const { executeSql, trackReads, trackWrites } = createTableTracker(
    services.executeSql,
  );
  const orm = createOrm(executeSql);
  const changes = createEmitter<string[]>();
  let openTransaction: Transaction | null = null;

  function rollBack(): void {
    try {
      executeSql('rollback', []);
    } catch {
      // SQLite rolls back by itself on a full disk; the first error is the cause.
    }
  }

  function commit<Result>(callback: (transaction: Transaction) => Result) {
    executeSql('begin immediate', []);
    try {
      const { transaction, finish } = createTransaction({
        orm,
        executeSql,
        deviceId,
        getTimeMs: services.clock.getTimeMs,
      });
      openTransaction = transaction;
      const result = callback(transaction);
      finish();
      executeSql('commit', []);
      return result;
    } catch (error) {
      rollBack();
      throw error;
    } finally {
      openTransaction = null;
    }
  }

  function write<Result>(callback: (transaction: Transaction) => Result) {
    if (openTransaction) {
      return callback(openTransaction);
    }
    const { result, tableNames } = trackWrites(() => commit(callback));
    if (tableNames.length > 0) {
      changes.emit(tableNames);
    }
    return result;
  }

  return { orm, executeSql, deviceId, changes, trackReads, write };
}
