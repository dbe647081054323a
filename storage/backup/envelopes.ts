import { isDeleted } from '../../data/merge/envelopes';
import { listMediaIds } from '../../data/merge/listMediaIds';
import { hasStoredAmounts } from '../hasStoredAmounts';
import { listRecords } from '../records';

import type { Envelope } from '../../models/envelope';
import type { Reader } from '../database/types';

/** Returns every envelope as stored, without parsing it. */
export function listEnvelopeJson({ executeSql }: Reader): string[] {
  return executeSql(
    'select envelope from "envelopes" order by collection, id',
    [],
  ).rows.map(([json]) => String(json));
}

/** `all` also has the media ids that only tombstones name. */
export function listReferencedMediaIds({ executeSql }: Reader): {
  all: Set<string>;
  live: Set<string>;
} {
  // `like` ignores case. It only narrows the rows that are parsed.
  const envelopes = executeSql(
    `select envelope from "envelopes" where envelope like '%mediaId":"%'`,
    [],
  ).rows.map(([json]) => JSON.parse(String(json)) as Envelope);
  const collectIds = (items: Envelope[]) =>
    new Set(items.flatMap(({ fields }) => listMediaIds(fields)));
  return {
    all: collectIds(envelopes),
    live: collectIds(envelopes.filter(envelope => !isDeleted(envelope))),
  };
}

/** False on an install that holds only settings and generated records. */
export function hasUserRecords(reader: Reader): boolean {
  return hasStoredAmounts(reader) || listRecords(reader, 'clients').length > 0;
}
