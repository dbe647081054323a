import { createDateFormatter } from './createDateFormatter';
import { createNumberFormatter } from './createNumberFormatter';
import type { DateFormatter } from './createDateFormatter';
import type { NumberFormatter } from './createNumberFormatter';
import type { DeviceLocale } from '../../models/locale';

export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(
  locale: DeviceLocale,
  currency: string,
): Formatter {
  return {
    ...createNumberFormatter(locale.languageTag, currency),
    ...createDateFormatter(locale),
  };
}
