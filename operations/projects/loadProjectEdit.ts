import { listClients } from '../../storage/clients';
import { listGroups } from '../../storage/groups';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import { findRecord } from '../../storage/records';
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
};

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
  };
}
