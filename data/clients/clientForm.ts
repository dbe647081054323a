import { z } from 'zod';
import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import {
  createNumberField,
  createUniqueNameField,
  optionalEmailField,
  optionalTextField,
} from '../forms/fieldSchemas';
import type { Client } from '../../models/records/client';
import type { Formatter } from '../format/createFormatter';

export function createClientFormSchema(
  formatter: Formatter,
  clients: Client[],
  storedName?: string,
) {
  return z.object({
    name: createUniqueNameField('client', clients, storedName),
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
