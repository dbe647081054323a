import { AppError } from '../../data/errors/AppError';
import { hasClientRecords } from '../../storage/clients';
import type { Context } from '../context';

export function deleteClient({ database }: Context, clientId: string): void {
  database.write(transaction => {
    if (hasClientRecords(transaction, clientId)) {
      throw new AppError(
        'clientHasRecords',
        `client ${clientId} has projects, invoices or tax records`,
      );
    }
    transaction.remove('clients', clientId);
  });
}
