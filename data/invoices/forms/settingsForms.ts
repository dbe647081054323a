import { z } from 'zod';
import {
  createNameField,
  createNumberField,
  optionalEmailField,
  optionalTextField,
} from '../../forms/fieldSchemas';
import { createPercentField, shortTextField } from './fields';
import type { Formatter } from '../../format/createFormatter';

const MAXIMUM_INVOICE_NUMBER = 999_999_999_999;

export const businessFormSchema = z.object({
  businessName: createNameField('Enter your name or your business’s.'),
  businessEmail: optionalEmailField,
  businessPhone: shortTextField,
  businessAddress: optionalTextField,
  businessTaxId: shortTextField,
  paymentInstructions: optionalTextField,
});

export function createNextNumberFormSchema(formatter: Formatter) {
  return z.object({
    number: createNumberField(formatter, {
      scale: 0,
      minimum: 1,
      maximum: MAXIMUM_INVOICE_NUMBER,
    }),
  });
}

export function createDefaultsFormSchema(formatter: Formatter) {
  return z.object({
    defaultReminderDays: z.array(z.int()),
    defaultSalesTaxThousandths: createPercentField(formatter),
  });
}
