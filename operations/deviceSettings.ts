import { deviceSettingsSchema } from '../models/deviceSettings';
import type { Context } from './context';
import type { DeviceSettings } from '../models/deviceSettings';

/** The name under which `database.changes` reports a change of device settings. */
export const DEVICE_SETTINGS = 'deviceSettings';

export async function loadDeviceSettings({
  services,
}: Context): Promise<DeviceSettings> {
  const json = await services.deviceStorage.getItem(DEVICE_SETTINGS);
  return deviceSettingsSchema.parse(JSON.parse(json ?? '{}'));
}

export async function saveDeviceSettings(
  context: Context,
  fields: Partial<DeviceSettings>,
): Promise<void> {
  const settings = { ...(await loadDeviceSettings(context)), ...fields };
  await context.services.deviceStorage.setItem(
    DEVICE_SETTINGS,
    JSON.stringify(settings),
  );
  context.database.changes.emit([DEVICE_SETTINGS]);
}
