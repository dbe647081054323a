import { getTableName } from 'drizzle-orm';
import { RECORD_SCHEMAS } from '../../models/collections';
import { forEachInSteps, scaleSteps } from '../../utils/steps';
import { updateDeviceState } from '../deviceState';
import { DERIVED_INDEXES } from './derivedIndexes';
import type { Transaction } from './types';
import type { Envelope } from '../../models/envelope';
import type { Steps } from '../../utils/steps';

/** Increment after changing a record schema, a pay rule or a derived index. */
export const DERIVED_DATA_VERSION = 1;

/** The collection tables' part of the work, as measured on ten years of records. */
const COLLECTION_SHARE = 0.5;

function fillCollectionTables({
  executeSql,
  indexEnvelope,
}: Transaction): Steps {
  const { rows } = executeSql(
    'select rowid from "envelopes" order by rowid',
    [],
  );
  return forEachInSteps(rows, rowId => {
    const [[json] = []] = executeSql(
      'select envelope from "envelopes" where rowid = ?',
      rowId,
    ).rows;
    indexEnvelope(JSON.parse(String(json)) as Envelope);
  });
}

/** Recomputes the collection tables and derived indexes from the envelopes. */
export function* rebuildDerivedData(transaction: Transaction): Steps {
  const tableNames = [
    ...Object.keys(RECORD_SCHEMAS),
    ...DERIVED_INDEXES.flatMap(index => index.tables).map(getTableName),
  ];
  for (const name of tableNames) {
    transaction.executeSql(`delete from "${name}"`, []);
    yield 0;
  }
  yield* scaleSteps(fillCollectionTables(transaction), 0, COLLECTION_SHARE);
  yield* scaleSteps(transaction.updateIndexesInSteps(), COLLECTION_SHARE, 1);
  updateDeviceState(transaction, { derivedDataVersion: DERIVED_DATA_VERSION });
}
