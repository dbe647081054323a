import { getForecast } from '../../data/pay/getForecast';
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
  return {
    ...getForecast(day, entry),
    lines: day.lines.filter(line => line.entryId === entry.id),
  };
}
