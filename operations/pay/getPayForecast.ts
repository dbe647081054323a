import { getForecast } from '../../data/pay/getForecast';
import { getTermsOnDate } from '../../data/pay/getTermsOnDate';
import { loadPayScope } from '../../storage/pay/loadProjectWork';
import { addDays } from '../../utils/calendarDate';
import { previewWorkDate } from './previewWorkDate';
import type { PayForecast } from '../../data/pay/getForecast';
import type { PricedLine } from '../../data/pay/types';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Context } from '../context';

/** `entry` is the running timer as an entry that ends now. `lines` are its pay so far. */
export function getPayForecast(
  context: Context,
  entry: TimeEntry,
): PayForecast & { lines: PricedLine[] } {
  const day = previewWorkDate(context, entry);
  const { history } = loadPayScope(context.database, entry.projectId);
  const nextTerms = getTermsOnDate(history, addDays(day.date, 1));
  return {
    ...getForecast(day, entry, nextTerms),
    lines: day.lines.filter(line => line.entryId === entry.id),
  };
}
