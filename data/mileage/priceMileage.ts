import { multiplyRate } from '../money/arithmetic';
import type { Rate } from '../../models/money';
import type { Trip } from '../../models/records/trip';

const METERS_PER_MILE = 1609.344;
const TENTHS_PER_MILE = 10;

export function toMilesTenths(meters: number): number {
  return Math.round((meters / METERS_PER_MILE) * TENTHS_PER_MILE);
}

export function priceMileage(
  milesTenths: number,
  ratePerMile: Rate,
): Trip['mileage'] {
  return {
    milesTenths,
    ratePerMile,
    amount: multiplyRate(ratePerMile, milesTenths, TENTHS_PER_MILE),
  };
}
