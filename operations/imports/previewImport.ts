import { summarizePlan } from '../../data/imports/importPlan';
import { listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { planImport } from './planImport';

import type { ImportRequest } from './planImport';
import type { ImportSummary } from '../../data/imports/importPlan';
import type { ImportQuestion } from '../../data/imports/types';
import type { Context } from '../context';

export async function previewImport(
  context: Context,
  request: ImportRequest,
): Promise<ImportSummary | ImportQuestion> {
  const plan = await planImport(context, request);
  const { database } = context;
  return 'kind' in plan
    ? plan
    : summarizePlan(
        plan,
        listRecords(database, 'projects'),
        getSettings(database).currency,
      );
}
