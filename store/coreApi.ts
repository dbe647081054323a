import {
  DEVICE_SETTINGS,
  loadDeviceSettings,
  saveDeviceSettings,
} from '../operations/deviceSettings';
import { MEDIA, readMediaDataUri } from '../operations/media';
import {
  PERMISSIONS,
  requestPermission,
  requestUndeterminedPermission,
} from '../operations/permissions';
import { restoreRecord } from '../operations/restoreRecord';
import { saveSettings } from '../operations/saveSettings';
import { getSettings } from '../storage/settings';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  defineQuery,
  defineRepricingMutation,
} from './defineEndpoints';
import type { Permission } from '../models/services/coreServices';

export const {
  useGetSettingsQuery,
  useSaveSettingsMutation,
  useGetDeviceSettingsQuery,
  useSaveDeviceSettingsMutation,
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
  useRequestUndeterminedPermissionMutation,
  useGetMediaDataUriQuery,
  useRestoreRecordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query(
      defineQuery(({ database }) => getSettings(database)),
    ),
    saveSettings: build.mutation(defineRepricingMutation(saveSettings)),
    getDeviceSettings: build.query(
      defineAsyncQuery([DEVICE_SETTINGS], loadDeviceSettings),
    ),
    saveDeviceSettings: build.mutation(defineMutation(saveDeviceSettings)),
    getPermissionStatus: build.query(
      defineAsyncQuery([PERMISSIONS], ({ services }, permission: Permission) =>
        services.permissions.getStatus(permission),
      ),
    ),
    requestPermission: build.mutation(defineMutation(requestPermission)),
    requestUndeterminedPermission: build.mutation(
      defineMutation(requestUndeterminedPermission),
    ),
    getMediaDataUri: build.query(defineAsyncQuery([MEDIA], readMediaDataUri)),
    restoreRecord: build.mutation(defineMutation(restoreRecord)),
  }),
});
