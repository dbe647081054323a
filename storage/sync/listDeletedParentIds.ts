import type { Reader } from '../database/types';

/** For each parent collection, the tables and columns that refer to it. */
const CHILD_REFERENCES = {
  invoices: [['payments', 'invoiceId']],
  projects: [
    ['timeEntries', 'projectId'],
    ['templates', 'projectId'],
    ['flatItems', 'projectId'],
    ['expenses', 'projectId'],
    ['trips', 'projectId'],
    ['recordingTrips', 'projectId'],
    ['activeTimer', "envelope ->> '$.fields.projectId'"],
  ],
  clients: [
    ['projects', 'clientId'],
    ['invoices', 'clientId'],
  ],
};

/** Returns the ids of the deleted records of `collection` that have a live child. */
export function listDeletedParentIds(
  { executeSql }: Reader,
  collection: keyof typeof CHILD_REFERENCES,
): string[] {
  const childConditions = CHILD_REFERENCES[collection].map(
    ([table, column]) =>
      `exists (select 1 from "${table}" where ${column} = parent.id)`,
  );
  const source = `select id from "envelopes" as parent
    where collection = ? and id not in (select id from "${collection}")
    and (${childConditions.join(' or ')})`;
  return executeSql(source, [collection]).rows.map(([id]) => String(id));
}
