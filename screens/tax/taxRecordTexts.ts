import type { TaxRecord } from '../../models/records/taxRecord';

type TypeTexts = { sectionTitle: string; name: string; hint: string };

export const TAX_RECORD_TEXTS: Record<TaxRecord['type'], TypeTexts> = {
  quarterlyPayment: {
    sectionTitle: 'Quarterly payments',
    name: 'tax payment',
    hint: 'What you’ve paid toward the year lowers the next payment.',
  },
  depreciation: {
    sectionTitle: 'Depreciation',
    name: 'depreciation',
    hint: 'The year’s share of equipment you write off over time. Mark its receipt as not deductible.',
  },
  form1099: {
    sectionTitle: '1099s',
    name: '1099',
    hint: 'Adds income that isn’t in the app. Link it to its client, so that nothing is counted twice.',
  },
};

export const FORM_1099_HINTS = {
  linked:
    'Counts only above the payments you recorded from this client, so nothing is counted twice.',
  unlinked:
    'Counts in full, on top of the payments you recorded. If one of your clients sent it, choose them above.',
};
