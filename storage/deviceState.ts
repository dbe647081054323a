import { deviceState } from './tables/coreTables';
import type { Reader, Transaction } from './database/types';

type DeviceState = typeof deviceState.$inferSelect;

export function getDeviceState({ orm }: Reader): DeviceState {
  const state = orm.select().from(deviceState).get();
  if (!state) {
    throw new Error('deviceState has no row; call openDatabase first');
  }
  return state;
}

export function updateDeviceState(
  { orm }: Transaction,
  fields: Partial<DeviceState>,
): void {
  orm.update(deviceState).set(fields).run();
}
