import { AppError } from '../../data/errors/AppError';
import { getSettings } from '../../storage/settings';
import { findSyncState } from '../../storage/sync/syncState';
import type { Reader } from '../../storage/database/types';

/** While sync is on, an offline device may hold amounts that this one has not seen. */
export function assertSyncedCurrency(
  reader: Reader,
  newCurrency: string,
): void {
  const { currency } = getSettings(reader);
  if (newCurrency !== currency && findSyncState(reader)) {
    throw new AppError(
      'currencySynced',
      `currency must stay ${currency} while sync is on; received ${newCurrency}`,
      { currency, newCurrency },
    );
  }
}
