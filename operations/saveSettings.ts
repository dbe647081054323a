import { AppError } from '../data/errors/AppError';
import { hasStoredAmounts } from '../storage/hasStoredAmounts';
import { getSettings, updateSettings } from '../storage/settings';
import { assertSyncedCurrency } from './sync/assertSyncedCurrency';
import type { Context } from './context';
import type { Settings } from '../models/records/settings';

export function saveSettings(
  { database }: Context,
  fields: Partial<Settings>,
): void {
  database.write(transaction => {
    const { currency } = getSettings(transaction);
    const isCurrencyChanged = (fields.currency ?? currency) !== currency;
    if (isCurrencyChanged && hasStoredAmounts(transaction)) {
      throw new AppError(
        'currencyFixed',
        `currency must stay ${currency} once amounts are stored; received ${fields.currency}`,
        { currency },
      );
    }
    assertSyncedCurrency(transaction, fields.currency ?? currency);
    updateSettings(transaction, fields);
  });
}
