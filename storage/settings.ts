import { SETTINGS_ID, settingsSchema } from '../models/records/settings';
import { findRecord } from './records';
import type { Reader, Transaction } from './database/types';
import type { Settings } from '../models/records/settings';

export function getSettings(reader: Reader): Settings {
  return (
    findRecord(reader, 'settings', SETTINGS_ID) ??
    settingsSchema.parse({ id: SETTINGS_ID })
  );
}

export function updateSettings(
  transaction: Transaction,
  fields: Partial<Settings>,
): void {
  transaction.update('settings', SETTINGS_ID, fields);
}
