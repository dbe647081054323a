import { isNotNull, sql } from 'drizzle-orm';
import { isKnownCollection } from '../../models/collections';
import { findRecord } from '../records';
import { isOneOf } from '../sqlExpressions';
import { outbox } from '../tables/coreTables';
import { mediaTransfers, unreadableRecords } from '../tables/syncTables';
import { findRecordReference } from './findRecordReference';
import type { RejectionCode, SyncProblem } from '../../models/sync';
import type { Reader } from '../database/types';

type ProblemRow = Omit<SyncProblem, 'record'> & {
  collection: string;
  id: string;
};

function listProblemRows(reader: Reader): ProblemRow[] {
  const { orm } = reader;
  const rejectedRecords = orm
    .select({
      collection: outbox.collection,
      id: outbox.id,
      code: sql<RejectionCode>`${outbox.rejectionCode}`,
    })
    .from(outbox)
    .where(isNotNull(outbox.rejectionCode))
    .all();
  const rejectedFiles = orm
    .select({
      collection: mediaTransfers.collection,
      id: mediaTransfers.recordId,
      code: sql<RejectionCode>`${mediaTransfers.status}`,
    })
    .from(mediaTransfers)
    .where(isOneOf(mediaTransfers.status, ['invalid', 'tooLarge']))
    .all();
  const unreadable = orm
    .select()
    .from(unreadableRecords)
    .all()
    .filter(
      ({ collection, id }) =>
        isKnownCollection(collection) && !findRecord(reader, collection, id),
    )
    .map(row => ({ ...row, code: 'unreadable' as const }));
  return [
    ...[...rejectedRecords, ...unreadable].map(row => ({
      ...row,
      subject: 'record' as const,
    })),
    ...rejectedFiles.map(row => ({ ...row, subject: 'file' as const })),
  ];
}

export function listSyncProblems(reader: Reader): SyncProblem[] {
  return listProblemRows(reader).flatMap(({ collection, id, ...problem }) => {
    const record = findRecordReference(reader, collection, id);
    const isOutdated = problem.code === 'unreadable' && record?.isDeleted;
    return record && !isOutdated ? [{ ...problem, record }] : [];
  });
}
