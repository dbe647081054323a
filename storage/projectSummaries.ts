import { eq } from 'drizzle-orm';
import { sumAmounts } from '../data/money/arithmetic';
import { groupBy, sortByName } from '../utils/collections';
import { isNotBilled } from './invoices/billedRecords';
import { sumColumn } from './sqlExpressions';
import { payLines } from './tables/payTables';
import { clients, flatItems, projects } from './tables/projectTables';
import type { Reader } from './database/types';
import type { Amount } from '../models/money';
import type { ProjectSummary } from '../models/projectSummary';

/** The time and flat items that no invoice bills; up to two rows per project. */
export function listUnbilledAmounts(
  reader: Reader,
): { projectId: string; amount: Amount }[] {
  const { orm } = reader;
  const unbilledTime = orm
    .select({
      projectId: payLines.projectId,
      amount: sumColumn(payLines.amount),
    })
    .from(payLines)
    .where(eq(payLines.isUnbilled, true))
    .groupBy(payLines.projectId)
    .all();
  const unbilledItems = orm
    .select({
      projectId: flatItems.projectId,
      amount: sumColumn(flatItems.amount),
    })
    .from(flatItems)
    .where(isNotBilled(reader, flatItems.id))
    .groupBy(flatItems.projectId)
    .all();
  return [...unbilledTime, ...unbilledItems];
}

/** Every project, by name. */
export function listProjectSummaries(reader: Reader): ProjectSummary[] {
  const unbilledByProject = groupBy(
    listUnbilledAmounts(reader),
    row => row.projectId,
  );
  const rows = reader.orm
    .select({ project: projects.record, clientName: clients.name })
    .from(projects)
    .leftJoin(clients, eq(clients.id, projects.clientId))
    .all();
  return sortByName(
    rows.map(({ project, clientName }) => ({
      ...project,
      clientName: clientName ?? '',
      unbilledAmount: sumAmounts(unbilledByProject.get(project.id) ?? []),
    })),
  );
}
