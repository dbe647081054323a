import { createFormatter } from '../data/format/createFormatter';
import type { DeviceLocale } from '../models/locale';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: false,
};

export const testFormatter = createFormatter(TEST_LOCALE, 'USD');
