import { eq } from 'drizzle-orm';
import { groupBy, sortByName } from '../utils/collections';
import { listRecords } from './records';
import { invoices } from './tables/invoiceTables';
import { projects } from './tables/projectTables';
import type { Reader } from './database/types';
import type { Client } from '../models/records/client';
import type { ProjectColor } from '../models/records/project';

export type ClientSummary = Client & {
  projectCount: number;
  /** The color of the client's first project. */
  color: ProjectColor;
};

export function listClients(reader: Reader): ClientSummary[] {
  const projectsByClient = groupBy(
    listRecords(reader, 'projects'),
    project => project.clientId,
  );
  return sortByName(listRecords(reader, 'clients')).map(client => {
    const clientProjects = sortByName(projectsByClient.get(client.id) ?? []);
    return {
      ...client,
      projectCount: clientProjects.length,
      color: clientProjects[0]?.color ?? 'gray',
    };
  });
}

export function hasClientRecords(reader: Reader, clientId: string): boolean {
  const hasRows = (table: typeof projects | typeof invoices) =>
    reader.orm
      .select({ id: table.id })
      .from(table)
      .where(eq(table.clientId, clientId))
      .limit(1)
      .get() !== undefined;
  return (
    hasRows(projects) ||
    hasRows(invoices) ||
    listRecords(reader, 'taxRecords').some(
      record => record.clientId === clientId,
    )
  );
}
