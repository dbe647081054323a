import { createChangeLog } from './createChangeLog';
import { createClockSource } from './createClockSource';
import { createEnvelopeWriter } from './createEnvelopeWriter';
import { createRecordWriter } from './createRecordWriter';
import { DERIVED_INDEXES } from './derivedIndexes';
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
    updateIndexes: () => {
      const changes = changeLog.takeChanges();
      DERIVED_INDEXES.forEach(index => index.update(transaction, changes));
    },
  };
  return {
    transaction,
    finish: () => {
      transaction.updateIndexes();
      clockSource.save();
    },
  };
}
