import { countRemainingFreeDays } from '../../data/purchase/freePeriod';
import { hasEntitlement } from '../../storage/purchase/entitlement';
import { getSettings } from '../../storage/settings';

import type { PurchaseStatus } from '../../data/purchase/freePeriod';
import type { Context } from '../context';

export function getPurchaseStatus({
  database,
  services,
}: Context): PurchaseStatus {
  if (!services.purchases) {
    return { state: 'notForSale' };
  }
  if (hasEntitlement(database)) {
    return { state: 'unlocked' };
  }
  const remainingDays = countRemainingFreeDays(
    getSettings(database).freePeriodStartMs,
    services.clock.getTimeMs(),
  );
  return remainingDays > 0
    ? { state: 'free', remainingDays }
    : { state: 'locked' };
}
