import { z } from 'zod';
import { calendarDateSchema } from '../../models/time';
import {
  createNumberField,
  createRateField,
  MAXIMUM_NAME_LENGTH,
} from '../forms/fieldSchemas';
import { toRate } from '../money/arithmetic';
import { findMileageRate } from './findMileageRate';
import { priceMileage } from './priceMileage';
import type { Rate } from '../../models/money';
import type { MileageRate } from '../../models/records/mileageRate';
import type { Trip, TripDraft } from '../../models/records/trip';
import type { CalendarDate } from '../../models/time';
import type { NumberFormatter } from '../format/createNumberFormatter';

const MAXIMUM_MILES_TENTHS = 10_000_0;
/** $10 a mile, which catches cents typed as dollars. */
const MAXIMUM_USD_RATE = 1000_00;

export type TripFields = Omit<Trip, 'id' | 'route' | 'gapMilesTenths'>;

export type TripFormValues = Omit<TripFields, 'mileage'> & {
  miles: string;
  isRoundTrip: boolean;
  ratePerMile: string;
};

const purposeField = z
  .string()
  .trim()
  .max(MAXIMUM_NAME_LENGTH, `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`);

export const tripDetailsSchema = z.object({
  projectId: z.string().nullable(),
  purpose: purposeField,
});

function createRatePerMileField(
  formatter: NumberFormatter,
): z.ZodType<Rate, string> {
  return createRateField(formatter).refine(
    rate => formatter.currency !== 'USD' || rate < MAXIMUM_USD_RATE,
    `Enter dollars per mile, like ${formatter.formatInput(70, 2)}0.`,
  );
}

/** The rate is 0, an empty field, when `rates` is empty. */
export function createManualTrip(
  rates: MileageRate[],
  date: CalendarDate,
  projectId: string | null,
): TripDraft {
  const ratePerMile = findMileageRate(rates, date)?.ratePerMile ?? toRate(0);
  return {
    projectId,
    date,
    purpose: '',
    mileage: priceMileage(0, ratePerMile),
    route: null,
    gapMilesTenths: 0,
    isReimbursable: true,
  };
}

export function toTripFormValues(
  formatter: NumberFormatter,
  { projectId, date, purpose, mileage, isReimbursable }: TripFields,
): TripFormValues {
  const { milesTenths, ratePerMile } = mileage;
  return {
    projectId,
    date,
    purpose,
    miles: milesTenths > 0 ? formatter.formatInput(milesTenths, 1) : '',
    isRoundTrip: false,
    ratePerMile: ratePerMile > 0 ? formatter.formatRateInput(ratePerMile) : '',
    // Without a project the switch is hidden, and choosing one starts it on.
    isReimbursable: isReimbursable || projectId === null,
  };
}

export function createTripFormSchema(
  formatter: NumberFormatter,
): z.ZodType<TripFields, TripFormValues> {
  return z
    .object({
      ...tripDetailsSchema.shape,
      date: calendarDateSchema,
      miles: createNumberField(formatter, {
        scale: 1,
        minimum: 1,
        maximum: MAXIMUM_MILES_TENTHS,
      }),
      isRoundTrip: z.boolean(),
      ratePerMile: createRatePerMileField(formatter),
      isReimbursable: z.boolean(),
    })
    .transform(({ miles, isRoundTrip, ratePerMile, ...form }) => ({
      ...form,
      mileage: priceMileage(isRoundTrip ? 2 * miles : miles, ratePerMile),
      isReimbursable: form.isReimbursable && form.projectId !== null,
    }));
}

export type RateFormValues = { effectiveFrom: string; ratePerMile: string };

/** `otherRates` are the table's rows apart from the one being edited. */
export function createRateFormSchema(
  formatter: NumberFormatter,
  otherRates: MileageRate[],
): z.ZodType<Omit<MileageRate, 'id'>, RateFormValues> {
  return z.object({
    effectiveFrom: calendarDateSchema.refine(
      date => otherRates.every(rate => rate.effectiveFrom !== date),
      'Another rate already starts on this date.',
    ),
    ratePerMile: createRatePerMileField(formatter),
  });
}
