import { z } from 'zod';
import { calendarDateSchema } from '../../../models/time';
import {
  allowEmpty,
  createAmountField,
  createNameField,
  createNumberField,
  createRateField,
  optionalTextField,
} from '../../forms/fieldSchemas';
import { createPercentField, shortTextField } from './fields';
import { BILLING_PERIODS } from './selection';
import type { Formatter } from '../../format/createFormatter';

const MAXIMUM_TERMS_DAYS = 365;
const MAXIMUM_QUANTITY_HUNDREDTHS = 10_000_00;

function createCustomLineSchema(formatter: Formatter) {
  return z.object({
    description: createNameField('Say what this line is for.'),
    quantityHundredths: createNumberField(formatter, {
      scale: 2,
      minimum: 1,
      maximum: MAXIMUM_QUANTITY_HUNDREDTHS,
    }),
    rate: createRateField(formatter, 0),
  });
}

/** Only the field of the chosen kind is read. */
function createDiscountSchema(formatter: Formatter) {
  return z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('percent'),
      percent: createPercentField(formatter),
      amount: z.string(),
    }),
    z.object({
      kind: z.literal('amount'),
      percent: z.string(),
      amount: allowEmpty(createAmountField(formatter, 0)),
    }),
  ]);
}

export function createBuilderFormSchema(formatter: Formatter) {
  return z.object({
    clientId: z.string().min(1, 'Choose a client.'),
    projectId: z.string().nullable(),
    period: z.enum(BILLING_PERIODS),
    from: calendarDateSchema,
    to: calendarDateSchema,
    /** The records whose selection differs from the one that the builder opened with. */
    toggledIds: z.array(z.string()),
    /** One for each project. */
    perDiems: z.array(
      z.object({
        projectId: z.string(),
        dayAdjustment: z.int(),
        fallbackAmount: allowEmpty(createAmountField(formatter)),
      }),
    ),
    customLines: z.array(createCustomLineSchema(formatter)),
    discount: createDiscountSchema(formatter),
    salesTaxThousandths: createPercentField(formatter),
    issueDate: calendarDateSchema,
    termsDays: createNumberField(formatter, {
      scale: 0,
      minimum: 0,
      maximum: MAXIMUM_TERMS_DAYS,
    }),
    poNumber: shortTextField,
    notes: optionalTextField,
  });
}

export type BuilderFormSchema = ReturnType<typeof createBuilderFormSchema>;
export type BuilderFormValues = z.input<BuilderFormSchema>;
export type BuilderFormResult = z.output<BuilderFormSchema>;
