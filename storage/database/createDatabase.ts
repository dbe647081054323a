import { createEmitter } from '../../utils/createEmitter';
import { runSteps } from '../../utils/steps';
import { createOrm } from './createOrm';
import { createStepScheduler } from './createStepScheduler';
import { createTableTracker } from './createTableTracker';
import { createTransaction } from './createTransaction';
import type { Database, Transaction } from './types';
import type {
  CoreServices,
  ExecuteSql,
} from '../../models/services/coreServices';
import type { Steps } from '../../utils/steps';

export function createDatabase(
  services: Pick<CoreServices, 'executeSql' | 'clock' | 'appState'>,
  deviceId: string,
): Database {
  const tracker = createTableTracker(services.executeSql);
  const scheduler = createStepScheduler(services.appState);
  // There is one connection, so a caller would otherwise join a paused transaction.
  const executeSql: ExecuteSql = (source, parameters) => {
    scheduler.finishPausedSteps();
    return tracker.executeSql(source, parameters);
  };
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

  function* commit<Result>(
    createSteps: (transaction: Transaction) => Steps<Result>,
  ): Steps<Result> {
    let result: Result;
    executeSql('begin immediate', []);
    try {
      const { transaction, finish } = createTransaction({
        orm,
        executeSql,
        deviceId,
        getTimeMs: services.clock.getTimeMs,
      });
      openTransaction = transaction;
      result = yield* createSteps(transaction);
      finish();
      executeSql('commit', []);
    } catch (error) {
      rollBack();
      tracker.takeWrittenNames();
      throw error;
    } finally {
      openTransaction = null;
    }
    const tableNames = tracker.takeWrittenNames();
    if (tableNames.length > 0) {
      changes.emit(tableNames);
    }
    return result;
  }

  function write<Result>(callback: (transaction: Transaction) => Result) {
    scheduler.finishPausedSteps();
    if (openTransaction) {
      return callback(openTransaction);
    }
    return runSteps(
      commit(function* runCallback(transaction) {
        yield 0;
        return callback(transaction);
      }),
    );
  }

  return {
    orm,
    executeSql,
    deviceId,
    changes,
    trackReads: tracker.trackReads,
    write,
    writeInSteps: (createSteps, onProgress) =>
      scheduler.run(commit(createSteps), onProgress),
  };
}
