import { z } from 'zod';
import { filingStatusSchema } from '../../models/records/taxSettings';
import { calendarDateSchema } from '../../models/time';
import {
  allowEmpty,
  createAmountField,
  createNumberField,
  optionalTextField,
} from '../forms/fieldSchemas';
import { listRemainingDueDates } from './dueDates';
import type { TaxRecord } from '../../models/records/taxRecord';
import type { CalendarDate } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export function createTaxRatesFormSchema(formatter: Formatter) {
  const percentField = createNumberField(formatter, {
    scale: 2,
    minimum: 0,
    maximum: 100_00,
  });
  return z.object({
    filingStatus: filingStatusSchema,
    incomeTaxBasisPoints: percentField,
    stateTaxBasisPoints: percentField,
    expectedProfit: allowEmpty(createAmountField(formatter, 0)),
  });
}

/** Its output keeps only the fields that apply to `type`. */
export function createTaxRecordFormSchema(
  formatter: Formatter,
  type: TaxRecord['type'],
) {
  const isPayment = type === 'quarterlyPayment';
  return z
    .object({
      taxYear: z.int(),
      amount: createAmountField(formatter),
      quarter: z.int(),
      paidDate: calendarDateSchema,
      description: optionalTextField,
      clientId: z.string().nullable(),
    })
    .refine(
      values =>
        isPayment || values.clientId !== null || values.description !== '',
      {
        path: ['description'],
        message:
          type === 'form1099' ? 'Enter who sent it.' : 'Enter what you bought.',
      },
    )
    .transform(values => ({
      ...values,
      type,
      quarter: isPayment ? values.quarter : null,
      paidDate: isPayment ? values.paidDate : null,
    }));
}

/** The quarter that is due next, or the last one. */
export function getCurrentQuarter(
  taxYear: number,
  today: CalendarDate,
): number {
  return Math.min(5 - listRemainingDueDates(taxYear, today).length, 4);
}
