import { and, between, eq } from 'drizzle-orm';
import { summarizeProfit } from '../../data/finances/profit';
import { toAmount } from '../../data/money/arithmetic';
import { sumBy } from '../../utils/arithmetic';
import { groupBy, sortBy } from '../../utils/collections';
import { listClients } from '../clients';
import { listRecords } from '../records';
import { sumColumn } from '../sqlExpressions';
import { expenses, trips } from '../tables/expenseTables';
import { payLines } from '../tables/payTables';
import { flatItems } from '../tables/projectTables';
import type {
  ProfitFigures,
  ProfitSummary,
  ProjectProfit,
} from '../../models/finances';
import type { Amount } from '../../models/money';
import type { DateRange } from '../../models/time';
import type { Reader } from '../database/types';

type ProjectFigures = Partial<ProfitFigures> & { projectId: string | null };

function listFigures(
  { orm }: Reader,
  { from, to }: DateRange,
): ProjectFigures[] {
  const sumOwnCosts = (table: typeof expenses | typeof trips) =>
    orm
      .select({ projectId: table.projectId, amount: sumColumn(table.amount) })
      .from(table)
      .where(
        and(between(table.date, from, to), eq(table.isReimbursable, false)),
      )
      .groupBy(table.projectId)
      .all();
  return [
    ...orm
      .select({
        projectId: payLines.projectId,
        minutes: sumColumn(payLines.workedMinutes),
        earnings: sumColumn(payLines.amount),
      })
      .from(payLines)
      .where(between(payLines.workDate, from, to))
      .groupBy(payLines.projectId)
      .all(),
    ...orm
      .select({
        projectId: flatItems.projectId,
        earnings: sumColumn(flatItems.amount),
      })
      .from(flatItems)
      .where(between(flatItems.date, from, to))
      .groupBy(flatItems.projectId)
      .all(),
    ...sumOwnCosts(expenses).map(({ projectId, amount }) => ({
      projectId,
      expenses: amount,
    })),
    ...sumOwnCosts(trips).map(({ projectId, amount }) => ({
      projectId,
      mileage: amount,
    })),
  ];
}

export type Profits = {
  /** Includes `unassignedCosts`. */
  total: ProfitSummary;
  /** The unreimbursed costs that belong to no project. */
  unassignedCosts: Amount;
  clients: ProfitSummary[];
  projects: ProjectProfit[];
};

/** The clients and projects with work or costs in `range`, highest earnings first. */
export function getProfits(reader: Reader, range: DateRange): Profits {
  const figures = listFigures(reader, range);
  const figuresByProject = groupBy(figures, part => part.projectId);
  const projects = listRecords(reader, 'projects').flatMap(project => {
    const parts = figuresByProject.get(project.id);
    const { clientId, icon, location } = project;
    return parts
      ? { ...summarizeProfit(project, parts), clientId, icon, location }
      : [];
  });
  const projectsByClient = groupBy(projects, project => project.clientId);
  const clients = listClients(reader).flatMap(client => {
    const parts = projectsByClient.get(client.id);
    return parts ? summarizeProfit(client, parts) : [];
  });
  return {
    total: summarizeProfit({ id: 'total', name: '', color: 'blue' }, figures),
    unassignedCosts: toAmount(
      sumBy(
        figuresByProject.get(null) ?? [],
        part => (part.expenses ?? 0) + (part.mileage ?? 0),
      ),
    ),
    clients: sortBy(clients, client => -client.earnings),
    projects: sortBy(projects, project => -project.earnings),
  };
}
