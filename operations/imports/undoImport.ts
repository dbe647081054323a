import { AppError } from '../../data/errors/AppError';
import { isImportedId } from '../../data/imports/importIds';
import { hasClientRecords } from '../../storage/clients';
import {
  findImportInvoiceNumber,
  listImportedEntries,
} from '../../storage/imports/importedEntries';
import { getProjectUsage } from '../../storage/pay/getProjectUsage';
import { findRecord } from '../../storage/records';
import { yieldToEventLoop } from '../../utils/progress';

import type { Transaction } from '../../storage/database/types';
import type { Context } from '../context';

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

export async function undoImport(
  { database }: Context,
  importId: string,
): Promise<void> {
  await yieldToEventLoop();
  database.write(transaction => {
    const invoiceNumber = findImportInvoiceNumber(transaction, importId);
    if (invoiceNumber !== null) {
      throw new AppError(
        'importBilled',
        `invoice ${invoiceNumber} bills an entry of import ${importId}`,
        { invoiceNumber },
      );
    }
    const entries = listImportedEntries(transaction, importId);
    entries.forEach(({ id }) => transaction.remove('timeEntries', id));
    new Set(entries.map(({ projectId }) => projectId)).forEach(projectId =>
      removeUnusedProject(transaction, projectId),
    );
  });
}
