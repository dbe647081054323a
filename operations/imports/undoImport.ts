import { AppError } from '../../data/errors/AppError';
import { isImportedId } from '../../data/imports/importIds';
import { hasClientRecords } from '../../storage/clients';
import {
  findImportInvoiceNumber,
  listImportedEntries,
} from '../../storage/imports/importedEntries';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import { findRecord } from '../../storage/records';
import { forEachInSteps, scaleSteps } from '../../utils/steps';

import type { Transaction } from '../../storage/database/types';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

/** The share of the progress bar that removing entries takes. Indexing takes the rest. */
const REMOVING_SHARE = 0.8;

/** Removes a project that an import created and nothing uses, and likewise its client. */
function removeUnusedProject(transaction: Transaction, id: string): void {
  const project = findRecord(transaction, 'projects', id);
  if (
    !project ||
    !isImportedId(id) ||
    getProjectUsage(transaction, id).hasRecords
  ) {
    return;
  }
  transaction.remove('projects', id);
  const { clientId } = project;
  if (isImportedId(clientId) && !hasClientRecords(transaction, clientId)) {
    transaction.remove('clients', clientId);
  }
}

export function undoImport(
  { database }: Context,
  { importId, onProgress }: { importId: string; onProgress?: OnProgress },
): Promise<void> {
  return database.writeInSteps(function* removeEntries(transaction) {
    const invoiceNumber = findImportInvoiceNumber(transaction, importId);
    if (invoiceNumber !== null) {
      throw new AppError(
        'importBilled',
        `invoice ${invoiceNumber} bills an entry of import ${importId}`,
        { invoiceNumber },
      );
    }
    const entries = listImportedEntries(transaction, importId);
    const removals = forEachInSteps(entries, ({ id }) =>
      transaction.remove('timeEntries', id),
    );
    yield* scaleSteps(removals, 0, REMOVING_SHARE);
    yield* scaleSteps(transaction.updateIndexesInSteps(), REMOVING_SHARE, 1);
    new Set(entries.map(({ projectId }) => projectId)).forEach(projectId =>
      removeUnusedProject(transaction, projectId),
    );
  }, onProgress);
}
