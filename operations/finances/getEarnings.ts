import {
  DATE_PREFIX_LENGTHS,
  chooseBucketUnit,
  fillBuckets,
} from '../../data/finances/buckets';
import { getComparisonRange } from '../../data/finances/periods';
import { listWorkTotals } from '../../storage/finances/workTotals';
import { getSettings } from '../../storage/settings';
import { sumBy } from '../../utils/arithmetic';
import type { Bucket, BucketUnit, Period } from '../../models/finances';
import type { CalendarDate, DateRange } from '../../models/time';
import type { Context } from '../context';

export type Earnings = {
  unit: BucketUnit;
  buckets: Bucket[];
  comparison: DateRange & { minutes: number; amounts: number };
};

export function getEarnings(
  { database }: Context,
  { period, today }: { period: Period; today: CalendarDate },
): Earnings {
  const unit = chooseBucketUnit(period);
  const totals = listWorkTotals(database, period, DATE_PREFIX_LENGTHS[unit]);
  const comparisonRange = getComparisonRange(period, today);
  const comparisonTotals = listWorkTotals(database, comparisonRange, 0);
  return {
    unit,
    buckets: fillBuckets(period, totals, getSettings(database).weekStartDay),
    comparison: {
      ...comparisonRange,
      minutes: sumBy(comparisonTotals, total => total.minutes),
      amounts: sumBy(comparisonTotals, total => total.amount),
    },
  };
}
