import { z } from 'zod';
import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import {
  createNameField,
  createNumberField,
  optionalEmailField,
  optionalTextField,
} from '../forms/fieldSchemas';
import type { Client } from '../../models/records/client';
import type { Formatter } from '../format/createFormatter';

export function createClientFormSchema(formatter: Formatter) {
  return z.object({
    name: createNameField('Enter the client’s name.'),
    email: optionalEmailField,
    address: optionalTextField,
    defaultTermsDays: createNumberField(formatter, {
      scale: 0,
      minimum: 0,
      maximum: 365,
    }),
    isArchived: z.boolean(),
  });
}

export function getClientFormValues(
  client: Client | null,
): z.input<ReturnType<typeof createClientFormSchema>> {
  return {
    name: client?.name ?? '',
    email: client?.email ?? '',
    address: client?.address ?? '',
    defaultTermsDays: String(client?.defaultTermsDays ?? DEFAULT_TERMS_DAYS),
    isArchived: client?.isArchived ?? false,
  };
}
