import { formatImportId } from '../../data/imports/importIds';
import {
  createImportedClient,
  createImportedEntry,
  createImportedProject,
} from '../../data/imports/importedRecords';
import { findRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { groupBy } from '../../utils/collections';
import { yieldToEventLoop } from '../../utils/progress';
import { assertUnlocked } from '../purchase/assertUnlocked';
import { planImport } from './planImport';

import type { ImportRequest } from './planImport';
import type { ImportBilling, PlannedEntry } from '../../data/imports/types';
import type { Transaction } from '../../storage/database/types';
import type { Context } from '../context';

export type ImportResult = {
  importId: string;
  entryCount: number;
  /** New projects that have no hourly rate. */
  unratedProjectCount: number;
};

/** A new project takes the rate of its latest row. Returns how many have none. */
function addMissingProjects(
  transaction: Transaction,
  entries: PlannedEntry[],
): number {
  const payRules = getSettings(transaction).defaultPayRules;
  const groups = [...groupBy(entries, ({ project }) => project.id).values()];
  let unratedProjectCount = 0;
  for (const [colorIndex, group] of groups.entries()) {
    const match = group[0]?.project;
    if (match && !findRecord(transaction, 'projects', match.id)) {
      if (!findRecord(transaction, 'clients', match.clientId)) {
        transaction.save('clients', createImportedClient(match));
      }
      const hourlyRate =
        group.filter(({ row }) => row.rate).at(-1)?.row.rate ?? null;
      transaction.save(
        'projects',
        createImportedProject(match, { hourlyRate, payRules, colorIndex }),
      );
      unratedProjectCount += hourlyRate === null ? 1 : 0;
    }
  }
  return unratedProjectCount;
}

/** Adds the file's new entries in one transaction, which starts when progress reaches 1. */
export async function runImport(
  context: Context,
  { billing, ...request }: ImportRequest & { billing: ImportBilling },
): Promise<ImportResult> {
  assertUnlocked(context);
  const plan = await planImport(context, request);
  if ('kind' in plan) {
    throw new Error(`answers must include ${plan.kind}`);
  }
  await yieldToEventLoop();
  const { database, services } = context;
  const importId = formatImportId(plan.source, services.clock.getTimeMs());
  return database.write(transaction => {
    const unratedProjectCount = addMissingProjects(transaction, plan.entries);
    for (const entry of plan.entries) {
      transaction.save(
        'timeEntries',
        createImportedEntry(entry, importId, billing),
      );
    }
    return { importId, entryCount: plan.entries.length, unratedProjectCount };
  });
}
