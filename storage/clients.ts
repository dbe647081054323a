import { count, eq } from 'drizzle-orm';
import { sortByName } from '../utils/collections';
import { invoices } from './tables/invoiceTables';
import { clients, projects } from './tables/projectTables';
import type { Reader } from './database/types';
import type { Client } from '../models/records/client';

export function listClients({
  orm,
}: Reader): (Client & { projectCount: number })[] {
  const rows = orm
    .select({ client: clients.record, projectCount: count(projects.id) })
    .from(clients)
    .leftJoin(projects, eq(projects.clientId, clients.id))
    .groupBy(clients.id)
    .all();
  return sortByName(
    rows.map(({ client, projectCount }) => ({ ...client, projectCount })),
  );
}

export function hasClientRecords({ orm }: Reader, clientId: string): boolean {
  return [projects, invoices].some(
    table =>
      orm
        .select({ id: table.id })
        .from(table)
        .where(eq(table.clientId, clientId))
        .limit(1)
        .get() !== undefined,
  );
}
