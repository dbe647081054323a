import type { Context } from '../context';

/** Projects keep the id and show as ungrouped, so that undo regroups them. */
export function deleteGroup({ database }: Context, groupId: string): void {
  database.write(transaction => transaction.remove('groups', groupId));
}
