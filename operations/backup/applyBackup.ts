import {
  getEnvelopeKey,
  readBackupSettings,
  restampEnvelope,
} from '../../data/backup/restoredEnvelopes';
import { AppError } from '../../data/errors/AppError';
import { parseClock } from '../../data/merge/clocks';
import { getLatestClock } from '../../data/merge/envelopes';
import {
  hasUserRecords,
  listEnvelopeJson,
} from '../../storage/backup/envelopes';
import { getSettings, updateSettings } from '../../storage/settings';
import { assertSyncedCurrency } from '../sync/assertSyncedCurrency';
import { repairMergedRecords } from '../sync/repairMergedRecords';

import type { Envelope } from '../../models/envelope';
import type { Transaction } from '../../storage/database/types';
import type { Context } from '../context';

const QUEUED = { isQueued: true };

function adoptSettings(transaction: Transaction, envelopes: Envelope[]): void {
  updateSettings(transaction, {
    ...readBackupSettings(envelopes),
    isOnboarded: true,
  });
}

/** Merges `envelopes` by the sync rule, in one transaction. */
export function mergeBackup(context: Context, envelopes: Envelope[]): void {
  context.database.write(transaction => {
    const isInstallEmpty = !hasUserRecords(transaction);
    const { currency } = getSettings(transaction);
    const backupCurrency = readBackupSettings(envelopes).currency;
    if (!isInstallEmpty && backupCurrency !== currency) {
      throw new AppError(
        'backupCurrencyDiffers',
        `backup currency must be ${currency}; received ${backupCurrency}`,
        { currency, backupCurrency },
      );
    }
    assertSyncedCurrency(transaction, backupCurrency);
    envelopes.forEach(envelope => transaction.mergeEnvelope(envelope, QUEUED));
    if (isInstallEmpty) {
      adoptSettings(transaction, envelopes);
    }
    repairMergedRecords(context);
  });
}

/** A built-in mileage rate newer than the backup stays: a tombstone would block it for good. */
export function isRemovedByReplace(
  stored: Envelope,
  backupKeys: Set<string>,
): boolean {
  const isBuiltInRate =
    stored.collection === 'mileageRates' &&
    parseClock(getLatestClock(stored)).timeMs === 0;
  return (
    !backupKeys.has(getEnvelopeKey(stored)) &&
    stored.collection !== 'settings' &&
    !isBuiltInRate
  );
}

/**
 * Makes the records those of `envelopes`, in one transaction. Everything gets
 * new clocks and the rest tombstones, so that the next pull does not undo it.
 */
export function replaceWithBackup(
  { database }: Context,
  envelopes: Envelope[],
): void {
  const backupKeys = new Set(envelopes.map(getEnvelopeKey));
  database.write(transaction => {
    assertSyncedCurrency(transaction, readBackupSettings(envelopes).currency);
    listEnvelopeJson(transaction)
      .map(json => JSON.parse(json) as Envelope)
      .filter(stored => isRemovedByReplace(stored, backupKeys))
      .forEach(({ collection, id }) => transaction.remove(collection, id));
    for (const envelope of envelopes) {
      const restamped = restampEnvelope(envelope, transaction.createClock);
      transaction.mergeEnvelope(restamped, QUEUED);
    }
    adoptSettings(transaction, envelopes);
  });
}
