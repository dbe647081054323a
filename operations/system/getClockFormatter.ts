import { createFormatter } from '../../data/format/createFormatter';
import { createClockFormatter } from '../../data/system/createClockFormatter';
import { getSettings } from '../../storage/settings';
import type { ClockFormatter } from '../../data/system/createClockFormatter';
import type { Context } from '../context';

export function getClockFormatter({
  database,
  services: { locale, clock },
}: Context): ClockFormatter {
  const formatter = createFormatter(locale, getSettings(database).currency);
  return createClockFormatter(formatter, clock.getUtcOffset);
}
