import { estimateTax } from '../../data/tax/estimateTax';
import { sumUnpaidWork } from '../../storage/finances/sumUnpaidWork';
import { loadTaxYearRecords } from '../../storage/finances/taxYearRecords';
import { getSettings } from '../../storage/settings';
import type { TaxEstimate } from '../../data/tax/estimateTax';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

export function getTaxEstimate(
  { database }: Context,
  { taxYear, today }: { taxYear: number; today: CalendarDate },
): TaxEstimate {
  return estimateTax({
    taxYear,
    today,
    settings: getSettings(database),
    records: loadTaxYearRecords(database, taxYear),
    unpaidWork: sumUnpaidWork(database),
  });
}
