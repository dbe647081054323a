import { z } from 'zod';
import { amountSchema, rateSchema } from '../money';
import { calendarDateSchema } from '../time';

/** An ended trip. A trip being recorded is local to the recording device. */
export const tripSchema = z.object({
  id: z.string(),
  projectId: z.string().nullable(),
  date: calendarDateSchema,
  purpose: z.string(),
  /** One synced field, because `amount` is the distance times `ratePerMile`. */
  mileage: z.object({
    milesTenths: z.int().min(0),
    ratePerMile: rateSchema,
    amount: amountSchema,
  }),
  /** `[latitude, longitude]` pairs; `null` on a manual trip. */
  route: z.array(z.tuple([z.number(), z.number()])).nullable(),
  /** The part of a recorded distance that was bridged in a straight line. */
  gapMilesTenths: z.int().min(0).default(0),
  isReimbursable: z.boolean(),
});
export type Trip = z.infer<typeof tripSchema>;
export type Route = NonNullable<Trip['route']>;

/** A trip to save, which is new when it has no `id`. */
export type TripDraft = Omit<Trip, 'id'> & { id?: string };
