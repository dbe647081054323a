import { z } from 'zod';

/** An integer in the currency's minor unit: $20.13 is 2013. */
export const amountSchema = z.int().brand<'Amount'>();
export type Amount = z.infer<typeof amountSchema>;

/** An integer in hundredths of the minor unit: $60.375 is 603750. */
export const rateSchema = z.int().brand<'Rate'>();
export type Rate = z.infer<typeof rateSchema>;

/** An ISO 4217 code. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
