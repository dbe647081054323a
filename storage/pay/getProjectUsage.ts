import { eq } from 'drizzle-orm';
import { expenses, recordingTrips, trips } from '../tables/expenseTables';
import { flatItems } from '../tables/projectTables';
import { templates, timeEntries } from '../tables/timeTables';
import { findActiveTimer } from '../timer/activeTimer';
import type { Reader } from '../database/types';

const OTHER_CHILD_TABLES = [
  flatItems,
  expenses,
  trips,
  recordingTrips,
  templates,
];

export type ProjectUsage = {
  isTimerRunning: boolean;
  hasEntries: boolean;
  /** Anything that deleting the project would orphan. */
  hasRecords: boolean;
};

export function getProjectUsage(
  reader: Reader,
  projectId: string,
): ProjectUsage {
  const hasRows = (
    table: typeof timeEntries | (typeof OTHER_CHILD_TABLES)[number],
  ): boolean =>
    reader.orm
      .select({ projectId: table.projectId })
      .from(table)
      .where(eq(table.projectId, projectId))
      .limit(1)
      .get() !== undefined;
  const isTimerRunning = findActiveTimer(reader)?.projectId === projectId;
  const hasEntries = hasRows(timeEntries);
  return {
    isTimerRunning,
    hasEntries,
    hasRecords:
      isTimerRunning || hasEntries || OTHER_CHILD_TABLES.some(hasRows),
  };
}
