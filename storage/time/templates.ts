import { eq } from 'drizzle-orm';
import { sortByName } from '../../utils/collections';
import { recurrences, templates } from '../tables/timeTables';
import type { Template } from '../../models/records/template';
import type { Reader } from '../database/types';

export function listTemplates({ orm }: Reader, projectId: string): Template[] {
  const rows = orm
    .select({ template: templates.record })
    .from(templates)
    .where(eq(templates.projectId, projectId))
    .all();
  return sortByName(rows.map(({ template }) => template));
}

export function isTemplateInUse({ orm }: Reader, templateId: string): boolean {
  const row = orm
    .select({ id: recurrences.id })
    .from(recurrences)
    .where(eq(recurrences.templateId, templateId))
    .get();
  return row !== undefined;
}
