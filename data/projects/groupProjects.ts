import { groupBy, sortByName } from '../../utils/collections';
import type { ProjectSummary } from '../../models/projectSummary';
import type { Group } from '../../models/records/group';

export type ProjectSection = {
  key: string;
  title: string;
  items: ProjectSummary[];
};

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Matches each word against the project and client names, ignoring case and accents. */
export function searchProjects(
  projects: ProjectSummary[],
  searchText: string,
): ProjectSummary[] {
  const words = normalizeText(searchText).split(/\s+/);
  return projects.filter(({ name, clientName }) => {
    const text = normalizeText(`${name} ${clientName}`);
    return words.every(word => text.includes(word));
  });
}

export function groupProjectsByClient(
  projects: ProjectSummary[],
): ProjectSection[] {
  const clients = [...groupBy(projects, project => project.clientId)].map(
    ([key, items]) => ({ key, name: items[0]?.clientName ?? '', items }),
  );
  return sortByName(clients).map(({ key, name, items }) => ({
    key,
    title: name || 'No client',
    items,
  }));
}

/** Projects with no group, or with a deleted one, come last. */
export function groupProjectsByGroup(
  projects: ProjectSummary[],
  groups: Group[],
): ProjectSection[] {
  const projectsByGroup = groupBy(projects, project =>
    groups.find(group => group.id === project.groupId),
  );
  return [...groups, undefined]
    .map(group => ({
      key: group?.id ?? 'ungrouped',
      title: group?.name ?? 'No group',
      items: projectsByGroup.get(group) ?? [],
    }))
    .filter(section => section.items.length > 0);
}
