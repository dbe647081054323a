import { runSteps } from '../../utils/steps';
import { createChangeLog } from './createChangeLog';
import { createClockSource } from './createClockSource';
import { createEnvelopeWriter } from './createEnvelopeWriter';
import { createRecordWriter } from './createRecordWriter';
import { updateDerivedIndexes } from './derivedIndexes';
import type { Transaction } from './types';

type TransactionOptions = Pick<Transaction, 'orm' | 'executeSql'> & {
  deviceId: string;
  getTimeMs: () => number;
};

/** `finish` must run just before the commit. */
export function createTransaction({
  orm,
  executeSql,
  deviceId,
  getTimeMs,
}: TransactionOptions): { transaction: Transaction; finish: () => void } {
  const reader = { orm, executeSql };
  const changeLog = createChangeLog();
  const clockSource = createClockSource(reader, deviceId, getTimeMs);
  const envelopeWriter = createEnvelopeWriter(reader, clockSource, changeLog);
  const transaction: Transaction = {
    ...reader,
    ...envelopeWriter,
    ...createRecordWriter(reader, envelopeWriter, deviceId),
    updateIndexesInSteps: () =>
      updateDerivedIndexes(transaction, changeLog.takeChanges()),
    updateIndexes: () => runSteps(transaction.updateIndexesInSteps()),
  };
  return {
    transaction,
    finish: () => {
      transaction.updateIndexes();
      clockSource.save();
    },
  };
}
