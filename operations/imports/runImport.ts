import { formatImportId } from '../../data/imports/importIds';
import {
  createImportedClient,
  createImportedEntry,
  createImportedProject,
} from '../../data/imports/importedRecords';
import { findRecord, listRecords } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { groupBy } from '../../utils/collections';
import { scaleProgress } from '../../utils/progress';
import { forEachInSteps, scaleSteps } from '../../utils/steps';
import { assertUnlocked } from '../purchase/assertUnlocked';
import { planImport } from './planImport';

import type { ImportRequest } from './planImport';
import type { ImportBilling, PlannedEntry } from '../../data/imports/types';
import type { Transaction } from '../../storage/database/types';
import type { Steps } from '../../utils/steps';
import type { Context } from '../context';

/** The share of the progress bar that reading the file takes. */
const PLANNING_SHARE = 0.4;
/** The share of the transaction that writing entries takes. Indexing takes the rest. */
const WRITING_SHARE = 0.7;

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
  const groups = groupBy(entries, ({ project }) => project.id).values();
  let colorIndex = listRecords(transaction, 'projects').length;
  let unratedProjectCount = 0;
  for (const group of groups) {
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
      colorIndex += 1;
      unratedProjectCount += hourlyRate === null ? 1 : 0;
    }
  }
  return unratedProjectCount;
}

/** Adds the file's new entries in one transaction. */
export async function runImport(
  context: Context,
  {
    billing,
    onProgress,
    ...request
  }: ImportRequest & { billing: ImportBilling },
): Promise<ImportResult> {
  assertUnlocked(context);
  const plan = await planImport(context, {
    ...request,
    onProgress: scaleProgress(onProgress, 0, PLANNING_SHARE),
  });
  if ('kind' in plan) {
    throw new Error(`answers must include ${plan.kind}`);
  }
  const { database, services } = context;
  const importId = formatImportId(plan.source, services.clock.getTimeMs());

  const { entries } = plan;
  function* addEntries(transaction: Transaction): Steps<ImportResult> {
    const unratedProjectCount = addMissingProjects(transaction, entries);
    const writes = forEachInSteps(entries, entry =>
      transaction.save(
        'timeEntries',
        createImportedEntry(entry, importId, billing),
      ),
    );
    yield* scaleSteps(writes, 0, WRITING_SHARE);
    yield* scaleSteps(transaction.updateIndexesInSteps(), WRITING_SHARE, 1);
    return { importId, entryCount: entries.length, unratedProjectCount };
  }
  return database.writeInSteps(
    addEntries,
    scaleProgress(onProgress, PLANNING_SHARE, 1),
  );
}
