import { listGroups } from '../../storage/groups';
import type { Context } from '../context';

export function moveGroup(
  { database }: Context,
  { groupId, toIndex }: { groupId: string; toIndex: number },
): void {
  database.write(transaction => {
    const groups = listGroups(transaction);
    const reordered = groups.filter(({ id }) => id !== groupId);
    reordered.splice(toIndex, 0, ...groups.filter(({ id }) => id === groupId));
    reordered.forEach((group, sortOrder) =>
      transaction.save('groups', { ...group, sortOrder }),
    );
  });
}
