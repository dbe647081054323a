import { getProfits } from '../../storage/finances/projectProfits';
import { listRecords } from '../../storage/records';
import type { Coordinates } from '../../models/coordinates';
import type { ProjectProfit } from '../../models/finances';
import type { ProjectIcon } from '../../models/records/project';
import type { Context } from '../context';

const ALL_DATES = { from: '0000-01-01', to: '9999-12-31' };

export type ProjectPin = ProjectProfit & {
  icon: ProjectIcon;
  location: Coordinates | null;
};

/** Every project worked, with its all-time figures. */
export function listProjectPins({ database }: Context): ProjectPin[] {
  const projectsById = new Map(
    listRecords(database, 'projects').map(project => [project.id, project]),
  );
  return getProfits(database, ALL_DATES).projects.flatMap(profit => {
    const project = projectsById.get(profit.id);
    return project
      ? { ...profit, icon: project.icon, location: project.location }
      : [];
  });
}
