import { isDeleted } from '../../data/merge/envelopes';
import { hasStoredAmounts } from '../hasStoredAmounts';
import { listRecords } from '../records';

import type { EnvelopeClocks } from '../../models/envelope';
import type { Reader } from '../database/types';

/** A page of invoices, the largest records, then holds about 1 MB. */
const ROWIDS_PER_PAGE = 50;

// A property named `…MediaId` at any depth. `like` ignores case, and its first
// use only narrows the envelopes that SQLite parses.
const SELECT_MEDIA_REFERENCES = `select node.value, json_remove(envelope, '$.fields')
  from "envelopes", json_tree(envelope, '$.fields') as node
  where envelopes.rowid between ? and ? and envelope like '%mediaId":"%'
    and node.key like '%mediaId' and node.type = 'text'`;

/** The first and last rowid. Rowids can have gaps, so a page can be empty. */
export type EnvelopePage = [number, number];

/** `isLive` is false when the record is deleted. */
export type MediaReference = { mediaId: string; isLive: boolean };

/** Every write gives its envelope a rowid above all others, through `insert or replace`. */
export function getLastRowid({ executeSql }: Reader): number {
  const { rows } = executeSql('select max(rowid) from "envelopes"', []);
  return Number(rows[0]?.[0]);
}

export function getPageAfter(rowid: number): EnvelopePage {
  return [rowid + 1, rowid + ROWIDS_PER_PAGE];
}

export function listEnvelopePages(reader: Reader): EnvelopePage[] {
  const pageCount = Math.ceil(getLastRowid(reader) / ROWIDS_PER_PAGE);
  return Array.from({ length: pageCount }, (_, index) =>
    getPageAfter(index * ROWIDS_PER_PAGE),
  );
}

/** Returns the envelopes as stored, without parsing them. */
export function listEnvelopeJson(
  { executeSql }: Reader,
  page: EnvelopePage,
): string[] {
  return executeSql(
    'select envelope from "envelopes" where rowid between ? and ?',
    page,
  ).rows.map(([json]) => String(json));
}

export function listEnvelopeIds(
  { executeSql }: Reader,
  page: EnvelopePage,
): { collection: string; id: string }[] {
  return executeSql(
    'select collection, id from "envelopes" where rowid between ? and ?',
    page,
  ).rows.map(([collection, id]) => ({
    collection: String(collection),
    id: String(id),
  }));
}

export function listMediaReferences(
  { executeSql }: Reader,
  page: EnvelopePage,
): MediaReference[] {
  return executeSql(SELECT_MEDIA_REFERENCES, page).rows.map(
    ([mediaId, clocksJson]) => ({
      mediaId: String(mediaId),
      isLive: !isDeleted(JSON.parse(String(clocksJson)) as EnvelopeClocks),
    }),
  );
}

/** False on an install that holds only settings and generated records. */
export function hasUserRecords(reader: Reader): boolean {
  return hasStoredAmounts(reader) || listRecords(reader, 'clients').length > 0;
}
