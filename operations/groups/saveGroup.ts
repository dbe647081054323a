import { listGroups } from '../../storage/groups';
import { getRecord } from '../../storage/records';
import type { Context } from '../context';

/** Creates a group at the end of the list when `id` is absent. Returns the id. */
export function saveGroup(
  { database, services }: Context,
  { id, name }: { id?: string; name: string },
): string {
  return database.write(transaction => {
    const group = id
      ? getRecord(transaction, 'groups', id)
      : {
          id: services.createId(),
          sortOrder: (listGroups(transaction).at(-1)?.sortOrder ?? -1) + 1,
        };
    transaction.save('groups', { ...group, name });
    return group.id;
  });
}
