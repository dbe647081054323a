import { AppError } from '../data/errors/AppError';
import { toReplacedEdits } from '../data/sync/listReplacedEdits';
import { mergePairedSettings } from '../data/sync/mergePairedSettings';
import { SETTINGS_ID, settingsSchema } from '../models/records/settings';
import { hasStoredAmounts } from '../storage/hasStoredAmounts';
import { findEnvelope } from '../storage/records';
import { getSettings } from '../storage/settings';
import { setBaseClocks } from '../storage/sync/outbox';
import { createServerClient } from './server/createServerClient';
import { hasServerCode } from './server/ServerError';
import { startSync } from './turnOnSync';
import type { Envelope } from '../models/envelope';
import type { SyncCredentials } from '../models/sync';
import type { Context } from '../operations/context';
import type { Reader, Transaction } from '../storage/database/types';

async function fetchSettings(
  { services }: Context,
  credentials: SyncCredentials,
): Promise<Envelope> {
  const server = createServerClient(services.http, credentials);
  try {
    return await server.getRecord('settings', SETTINGS_ID);
  } catch (error) {
    if (hasServerCode(error, 'key_unknown')) {
      throw new AppError('pairingKeyUnknown', 'the key is not registered');
    }
    if (hasServerCode(error, 'not_found')) {
      throw new AppError('pairingNotReady', 'the key has no settings record');
    }
    throw error;
  }
}

function assertSameCurrency(reader: Reader, incoming: Envelope): void {
  const localCurrency = getSettings(reader).currency;
  const incomingCurrency = settingsSchema.shape.currency.parse(
    incoming.fields.currency,
  );
  if (localCurrency !== incomingCurrency && hasStoredAmounts(reader)) {
    throw new AppError(
      'pairingCurrencyDiffers',
      `incoming currency must be ${localCurrency}; received ${incomingCurrency}`,
      { localCurrency, incomingCurrency },
    );
  }
}

function adoptSettings(transaction: Transaction, incoming: Envelope): void {
  const local = findEnvelope(transaction, 'settings', SETTINGS_ID) ?? incoming;
  const { merged, replacedNames } = mergePairedSettings(local, incoming);
  // On a device with no records, the settings are only onboarding answers.
  if (hasStoredAmounts(transaction)) {
    for (const edit of toReplacedEdits(local, replacedNames)) {
      transaction.seed('replacedEdits', edit);
    }
  }
  transaction.putEnvelope(merged, { isQueued: true });
  setBaseClocks(transaction, incoming);
}

/** Joins the devices that share `credentials`. A refusal changes and sends nothing. */
export async function pairDevice(
  context: Context,
  credentials: SyncCredentials,
): Promise<void> {
  const incoming = await fetchSettings(context, credentials);
  assertSameCurrency(context.database, incoming);
  await startSync(context, credentials, transaction =>
    adoptSettings(transaction, incoming),
  );
}
