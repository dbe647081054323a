import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import { getRecord } from '../../storage/records';
import type { Client } from '../../models/records/client';
import type { Context } from '../context';

const NEW_CLIENT: Omit<Client, 'id'> = {
  name: '',
  email: '',
  address: '',
  defaultTermsDays: DEFAULT_TERMS_DAYS,
  isArchived: false,
};

/** Creates a client when `id` is absent. Returns the id. */
export function saveClient(
  { database, services }: Context,
  { id, ...fields }: Partial<Client>,
): string {
  return database.write(transaction => {
    const client = id
      ? getRecord(transaction, 'clients', id)
      : { ...NEW_CLIENT, id: services.createId() };
    transaction.save('clients', { ...client, ...fields });
    return client.id;
  });
}
