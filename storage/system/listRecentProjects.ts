import { desc, eq, sql } from 'drizzle-orm';
import { sortBy } from '../../utils/collections';
import { projects } from '../tables/projectTables';
import { timeEntries } from '../tables/timeTables';
import { findActiveTimer } from '../timer/activeTimer';
import type { Project } from '../../models/records/project';
import type { Reader } from '../database/types';

/** Open projects: the running one, then the most recently worked, then the rest by name. */
export function listRecentProjects(reader: Reader): Project[] {
  const { orm } = reader;
  const lastStart = orm
    .select({ startMs: timeEntries.startMs })
    .from(timeEntries)
    .where(eq(timeEntries.projectId, projects.id))
    .orderBy(desc(timeEntries.workDate), desc(timeEntries.startMs))
    .limit(1);
  const rows = orm
    .select({ project: projects.record })
    .from(projects)
    .where(eq(projects.isArchived, false))
    .orderBy(sql`${lastStart} desc`, projects.name)
    .all();
  const runningId = findActiveTimer(reader)?.projectId;
  return sortBy(
    rows.map(({ project }) => project),
    ({ id }) => Number(id !== runningId),
  );
}
