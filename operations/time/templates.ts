import { AppError } from '../../data/errors/AppError';
import { findShiftProblem } from '../../data/time/findShiftProblem';
import { toTemplateTimes, toUtcShift } from '../../data/time/templates';
import { isTemplateInUse } from '../../storage/time/templates';
import { generateRecurringEntries } from './generateRecurringEntries';
import type { TemplateValues } from '../../data/time/templates';
import type { Context } from '../context';

export type TemplateRequest = TemplateValues & {
  id?: string;
  projectId: string;
};

/** Returns the template's id. Entries made from it keep their times. */
export function saveTemplate(
  context: Context,
  {
    id = context.services.createId(),
    projectId,
    name,
    ...times
  }: TemplateRequest,
): string {
  const problem = findShiftProblem(toUtcShift(times));
  if (problem) {
    throw new AppError(
      problem.code,
      `template times fail ${problem.code}; received ${JSON.stringify(times)}`,
    );
  }
  context.database.write(transaction => {
    // Occurrences that are already due take the previous times.
    generateRecurringEntries(context);
    transaction.save('templates', {
      id,
      projectId,
      name,
      ...toTemplateTimes(times),
    });
  });
  return id;
}

export function deleteTemplate(
  { database }: Context,
  templateId: string,
): void {
  database.write(transaction => {
    if (isTemplateInUse(transaction, templateId)) {
      throw new AppError(
        'templateInUse',
        `template ${templateId} is used by a recurrence`,
      );
    }
    transaction.remove('templates', templateId);
  });
}
