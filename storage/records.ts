import { AppError } from '../data/errors/AppError';
import type { Reader } from './database/types';
import type { Collection, RecordOf } from '../models/collections';
import type { Envelope } from '../models/envelope';
import type { SqlValue } from '../models/services/coreServices';

function selectJson<Value>(
  { executeSql }: Reader,
  source: string,
  parameters: SqlValue[],
): Value[] {
  return executeSql(source, parameters).rows.map(
    ([json]) => JSON.parse(String(json)) as Value,
  );
}

export function findRecord<C extends Collection>(
  reader: Reader,
  collection: C,
  id: string,
): RecordOf<C> | null {
  const source = `select record from "${collection}" where id = ?`;
  return selectJson<RecordOf<C>>(reader, source, [id])[0] ?? null;
}

export function getRecord<C extends Collection>(
  reader: Reader,
  collection: C,
  id: string,
): RecordOf<C> {
  const record = findRecord(reader, collection, id);
  if (!record) {
    throw new AppError('recordNotFound', `${collection} has no record ${id}`);
  }
  return record;
}

/** Loads a whole collection. Screens page through the large ones instead. */
export function listRecords<C extends Collection>(
  reader: Reader,
  collection: C,
): RecordOf<C>[] {
  return selectJson(reader, `select record from "${collection}"`, []);
}

export function findEnvelope(
  reader: Reader,
  collection: string,
  id: string,
): Envelope | null {
  const source =
    'select envelope from "envelopes" where collection = ? and id = ?';
  return selectJson<Envelope>(reader, source, [collection, id])[0] ?? null;
}
