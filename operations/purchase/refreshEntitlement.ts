import { saveEntitlement } from '../../storage/purchase/entitlement';
import { getSettings, updateSettings } from '../../storage/settings';

import type { Context } from '../context';

/** The name under which `database.changes` reports that time may have changed the purchase status. */
export const PURCHASE_STATUS = 'purchaseStatus';

/** Stores the store's answer, and starts the free period once onboarding is done. */
export async function refreshEntitlement({
  database,
  services,
}: Context): Promise<void> {
  if (!services.purchases) {
    return;
  }
  // The stored answer stays in force while the store is unreachable.
  const isUnlocked = await services.purchases.isUnlocked().catch(() => null);
  database.write(transaction => {
    if (isUnlocked !== null) {
      saveEntitlement(transaction, isUnlocked);
    }
    const { isOnboarded, freePeriodStartMs } = getSettings(transaction);
    if (!isUnlocked && isOnboarded && freePeriodStartMs === null) {
      updateSettings(transaction, {
        freePeriodStartMs: services.clock.getTimeMs(),
      });
    }
  });
  database.changes.emit([PURCHASE_STATUS]);
}
