import { FLAT_TERMS } from '../../data/pay/flatTerms';
import { getDayRules } from '../../data/pay/getDayRules';
import { isOneOf } from '../sqlExpressions';
import { workDays } from '../tables/payTables';
import type { PayLineRules } from '../../data/invoices/describePayLine';
import type { PayLine } from '../../models/payLine';
import type { Project } from '../../models/records/project';
import type { Reader } from '../database/types';

/** Returns a lookup of the current rules for the pay lines of `projects`. */
export function loadPayLineRules(
  { orm }: Reader,
  projects: Project[],
): (payLine: PayLine) => PayLineRules {
  const projectsById = new Map(projects.map(project => [project.id, project]));
  const workDaysByKey = new Map(
    orm
      .select({ record: workDays.record })
      .from(workDays)
      .where(isOneOf(workDays.projectId, [...projectsById.keys()]))
      .all()
      .map(({ record }) => [record.projectId + record.workDate, record]),
  );
  return ({ projectId, workDate }) => {
    const project = projectsById.get(projectId);
    const workDay = workDaysByKey.get(projectId + workDate);
    return {
      rules: getDayRules(project?.terms ?? [FLAT_TERMS], workDate, workDay),
      dayType: workDay?.dayType ?? null,
      projectName: project?.name ?? '',
    };
  };
}
