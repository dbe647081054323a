import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../../models/locale';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, languageTag, regionCode, currencyCode }] =
    getLocales();
  return {
    // The keypad's decimal separator follows the region, not the language.
    languageTag:
      languageCode && regionCode
        ? `${languageCode}-${regionCode}`
        : languageTag,
    regionCode,
    currencyCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
