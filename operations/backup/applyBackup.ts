import {
  getEnvelopeKey,
  restampEnvelope,
} from '../../data/backup/restoredEnvelopes';
import { AppError } from '../../data/errors/AppError';
import { parseClock } from '../../data/merge/clocks';
import { getLatestClock } from '../../data/merge/envelopes';
import {
  hasUserRecords,
  listEnvelopeIds,
  listEnvelopePages,
} from '../../storage/backup/envelopes';
import { findEnvelope } from '../../storage/records';
import { getSettings, updateSettings } from '../../storage/settings';
import { forEachInSteps, scaleSteps } from '../../utils/steps';
import { assertSyncedCurrency } from '../sync/assertSyncedCurrency';
import { repairMergedRecords } from '../sync/repairMergedRecords';

import type { Backup } from './readBackup';
import type { Envelope } from '../../models/envelope';
import type { EnvelopePage } from '../../storage/backup/envelopes';
import type { Reader, Transaction } from '../../storage/database/types';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

const QUEUED = { isQueued: true };

// The fractions of a transaction's progress at which its stages end. Indexing takes the rest.
const REMOVING_END = 0.1;
const WRITING_END = 0.7;

/** The verified records stay as JSON until they are written, which takes half the memory. */
export type LoadedBackup = Backup & { envelopeJson: string[] };

function applySettings(transaction: Transaction, { settings }: Backup): void {
  updateSettings(transaction, { ...settings, isOnboarded: true });
}

function assertSameCurrency(reader: Reader, backupCurrency: string): void {
  const { currency } = getSettings(reader);
  if (backupCurrency !== currency) {
    throw new AppError(
      'backupCurrencyDiffers',
      `backup currency must be ${currency}; received ${backupCurrency}`,
      { currency, backupCurrency },
    );
  }
}

/** Merges `backup` by the sync rule, in one transaction. */
export function mergeBackup(
  context: Context,
  backup: LoadedBackup,
  onProgress: OnProgress,
): Promise<void> {
  return context.database.writeInSteps(function* mergeRecords(transaction) {
    const isInstallEmpty = !hasUserRecords(transaction);
    if (!isInstallEmpty) {
      assertSameCurrency(transaction, backup.settings.currency);
    }
    assertSyncedCurrency(transaction, backup.settings.currency);
    const writes = forEachInSteps(backup.envelopeJson, json =>
      transaction.mergeEnvelope(JSON.parse(json) as Envelope, QUEUED),
    );
    yield* scaleSteps(writes, 0, WRITING_END);
    if (isInstallEmpty) {
      applySettings(transaction, backup);
    }
    yield* scaleSteps(transaction.updateIndexesInSteps(), WRITING_END, 1);
    repairMergedRecords(context);
  }, onProgress);
}

/** A built-in mileage rate newer than the backup stays: a tombstone would block it for good. */
function isBuiltInRate(envelope: Envelope): boolean {
  return (
    envelope.collection === 'mileageRates' &&
    parseClock(getLatestClock(envelope)).timeMs === 0
  );
}

export function listRemovedByReplace(
  reader: Reader,
  page: EnvelopePage,
  backup: Backup,
): Envelope[] {
  return listEnvelopeIds(reader, page)
    .filter(ids => !backup.keys.has(getEnvelopeKey(ids)))
    .flatMap(({ collection, id }) => findEnvelope(reader, collection, id) ?? [])
    .filter(
      stored => stored.collection !== 'settings' && !isBuiltInRate(stored),
    );
}

/**
 * Makes the records those of `backup`, in one transaction. Everything gets new
 * clocks and the rest tombstones, so that the next pull does not undo it.
 */
export function replaceWithBackup(
  { database }: Context,
  backup: LoadedBackup,
  onProgress: OnProgress,
): Promise<void> {
  return database.writeInSteps(function* replaceRecords(transaction) {
    assertSyncedCurrency(transaction, backup.settings.currency);
    const removals = forEachInSteps(listEnvelopePages(transaction), page =>
      listRemovedByReplace(transaction, page, backup).forEach(
        ({ collection, id }) => transaction.remove(collection, id),
      ),
    );
    yield* scaleSteps(removals, 0, REMOVING_END);
    const writes = forEachInSteps(backup.envelopeJson, json => {
      const envelope = JSON.parse(json) as Envelope;
      const restamped = restampEnvelope(envelope, transaction.createClock);
      transaction.mergeEnvelope(restamped, QUEUED);
    });
    yield* scaleSteps(writes, REMOVING_END, WRITING_END);
    applySettings(transaction, backup);
    yield* scaleSteps(transaction.updateIndexesInSteps(), WRITING_END, 1);
  }, onProgress);
}
