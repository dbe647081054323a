import { entitlement } from '../tables/purchaseTables';

import type { Reader, Transaction } from '../database/types';

export function hasEntitlement({ orm }: Reader): boolean {
  return orm.select().from(entitlement).get()?.isUnlocked ?? false;
}

export function saveEntitlement(
  transaction: Transaction,
  isUnlocked: boolean,
): void {
  if (hasEntitlement(transaction) !== isUnlocked) {
    transaction.orm.delete(entitlement).run();
    transaction.orm.insert(entitlement).values({ isUnlocked }).run();
  }
}
