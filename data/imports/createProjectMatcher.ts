import { deriveImportedId } from './importIds';

import type { ImportSource, ImportedRow, ProjectMatch } from './types';
import type { Client } from '../../models/records/client';
import type { Project } from '../../models/records/project';

const UNNAMED_CLIENT = 'No client';
const UNNAMED_PROJECT = 'No project';

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/**
 * Matches names without regard to case. A project that an earlier import
 * created is found by its id, so it still matches after a rename.
 */
export function createProjectMatcher(
  source: ImportSource,
  clients: Client[],
  projects: Project[],
): (row: ImportedRow) => ProjectMatch {
  const matches = new Map<string, ProjectMatch>();

  function createMatch(row: ImportedRow, key: string): ProjectMatch {
    const name = row.projectName || UNNAMED_PROJECT;
    // HoursTracker has jobs and no clients.
    const clientName =
      row.clientName || (source === 'hoursTracker' ? name : UNNAMED_CLIENT);
    const clientId =
      clients.find(
        client => normalizeName(client.name) === normalizeName(clientName),
      )?.id ?? deriveImportedId(`client ${normalizeName(clientName)}`);
    const derivedId = deriveImportedId(`project ${key}`);
    const sameNameProjects = projects.filter(
      project => normalizeName(project.name) === normalizeName(name),
    );
    const existing =
      projects.find(project => project.id === derivedId) ??
      sameNameProjects.find(project => project.clientId === clientId) ??
      (!row.clientName && sameNameProjects.length === 1
        ? sameNameProjects[0]
        : undefined);
    return { key, id: existing?.id ?? derivedId, name, clientId, clientName };
  }

  return row => {
    const key = JSON.stringify(
      [row.clientName, row.projectName].map(normalizeName),
    );
    const match = matches.get(key) ?? createMatch(row, key);
    matches.set(key, match);
    return match;
  };
}
