import { formatMiles } from '../mileage/formatMiles';
import { toTitle } from './titles';
import type { Trip } from '../../models/records/trip';
import type { TripView } from '../../models/snapshot';
import type { Formatter } from '../format/createFormatter';

type TripState = { purpose: string; startMs: number; mileage: Trip['mileage'] };

export function describeTrip(
  { purpose, startMs, mileage }: TripState,
  formatter: Formatter,
): TripView {
  return {
    ...toTitle(purpose || 'Recording your trip'),
    startMs,
    distanceText: formatMiles(formatter, mileage.milesTenths),
    amountText: formatter.formatAmount(mileage.amount),
  };
}
