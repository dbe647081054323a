import { z } from 'zod';

import { createNameField } from '../forms/fieldSchemas';

import type { XeroOptions } from './types';

/** The account code differs between Xero's regions, so the user must give it. */
export const DEFAULT_XERO_OPTIONS: XeroOptions = {
  accountCode: '',
  untaxedType: 'Tax Exempt',
  taxedType: 'Tax on Sales',
};

const taxTypeField = createNameField('Enter the tax rate’s name in Xero.');

export const xeroOptionsSchema = z.object({
  accountCode: createNameField('Enter the code of your sales account.'),
  untaxedType: taxTypeField,
  taxedType: taxTypeField,
});
