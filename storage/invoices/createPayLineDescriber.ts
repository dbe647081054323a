import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { LINE_LABELS, describeLine } from '../../data/pay/labels';
import { isOneOf } from '../sqlExpressions';
import { workDays } from '../tables/payTables';
import type { PayLine } from '../../models/payLine';
import type { Project } from '../../models/records/project';
import type { Reader } from '../database/types';

/** Returns a function that names a pay line by the terms and day type of its date. */
export function createPayLineDescriber(
  { orm }: Reader,
  projects: Project[],
): (payLine: PayLine) => string {
  const projectIds = projects.map(project => project.id);
  const dayTypes = new Map(
    orm
      .select({ record: workDays.record })
      .from(workDays)
      .where(isOneOf(workDays.projectId, projectIds))
      .all()
      .map(({ record }) => [
        record.projectId + record.workDate,
        record.dayType,
      ]),
  );
  return ({ kind, projectId, workDate }) => {
    if (kind === 'imported') {
      // Where the hours were logged means nothing to a client.
      return 'Hours worked';
    }
    const project = projects.find(({ id }) => id === projectId);
    const dayType = dayTypes.get(projectId + workDate) ?? null;
    return project
      ? describeLine(kind, getTermsOnDate(project.terms, workDate), dayType)
      : LINE_LABELS[kind];
  };
}
