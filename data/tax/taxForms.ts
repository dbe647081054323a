import { z } from 'zod';
import { filingStatusSchema } from '../../models/records/taxSettings';
import { calendarDateSchema } from '../../models/time';
import { getYear } from '../../utils/calendarDate';
import {
  allowEmpty,
  createAmountField,
  createNumberField,
  optionalTextField,
} from '../forms/fieldSchemas';
import { getCurrentQuarter, isFilingSeason } from './dueDates';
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
        // By default, an unreadable amount would hide this error.
        when: () => true,
      },
    )
    .transform(values => ({
      ...values,
      type,
      quarter: isPayment ? values.quarter : null,
      paidDate: isPayment ? values.paidDate : null,
    }));
}

/** Has no `id` when it is new. */
export type TaxRecordDraft = Partial<TaxRecord> &
  Pick<TaxRecord, 'taxYear' | 'type'>;

/** A 1099 that arrives in the filing season reports the previous year. */
function getDefaultTaxYear(
  { id, type, taxYear }: TaxRecordDraft,
  today: CalendarDate,
): number {
  return !id && type === 'form1099' && isFilingSeason(today)
    ? Math.min(taxYear, getYear(today) - 1)
    : taxYear;
}

export function getTaxRecordFormValues(
  formatter: Formatter,
  record: TaxRecordDraft,
  today: CalendarDate,
): z.input<ReturnType<typeof createTaxRecordFormSchema>> {
  return {
    taxYear: getDefaultTaxYear(record, today),
    amount: record.amount ? formatter.formatAmountInput(record.amount) : '',
    quarter: record.quarter ?? getCurrentQuarter(record.taxYear, today),
    paidDate: record.paidDate ?? today,
    description: record.description ?? '',
    clientId: record.clientId ?? null,
  };
}
