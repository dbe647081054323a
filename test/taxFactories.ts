import { toAmount } from '../data/money/arithmetic';
import type { TaxRecord } from '../models/records/taxRecord';

export function buildTaxRecord(
  type: TaxRecord['type'],
  cents: number,
  fields: Partial<TaxRecord> = {},
): TaxRecord {
  return {
    id: type,
    type,
    taxYear: 2026,
    amount: toAmount(cents),
    quarter: null,
    paidDate: null,
    description: '',
    clientId: null,
    ...fields,
  };
}
