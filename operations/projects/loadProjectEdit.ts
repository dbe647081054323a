import { PROJECT_COLORS } from '../../models/records/project';
import { listClients } from '../../storage/clients';
import { listGroups } from '../../storage/groups';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import { findRecord, listRecords } from '../../storage/records';
import { sortBy } from '../../utils/collections';
import type { Client } from '../../models/records/client';
import type { Group } from '../../models/records/group';
import type { Project } from '../../models/records/project';
import type { ProjectUsage } from '../../storage/pay/getProjectUsage';
import type { Context } from '../context';

export type ProjectEditData = {
  /** `null` for a new project. */
  project: (Project & ProjectUsage) | null;
  /** Those that are not archived, and the project's own. */
  clients: Client[];
  groups: Group[];
  /** The color of a new project. */
  leastUsedColor: Project['color'];
};

function getLeastUsedColor(projects: Project[]): Project['color'] {
  const countProjects = (color: Project['color']) =>
    projects.filter(it => it.color === color && !it.isArchived).length;
  return sortBy(PROJECT_COLORS, countProjects)[0] ?? 'blue';
}

/** Returns `null` when `projectId` names no project. */
export function loadProjectEdit(
  { database }: Context,
  { projectId }: { projectId?: string },
): ProjectEditData | null {
  const project = projectId
    ? findRecord(database, 'projects', projectId)
    : null;
  if (projectId && !project) {
    return null;
  }
  return {
    project: project && {
      ...project,
      ...getProjectUsage(database, project.id),
    },
    clients: listClients(database).filter(
      client => !client.isArchived || client.id === project?.clientId,
    ),
    groups: listGroups(database),
    leastUsedColor: getLeastUsedColor(listRecords(database, 'projects')),
  };
}
