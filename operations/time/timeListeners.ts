import { TODAY } from '../watchToday';
import { generateRecurringEntries } from './generateRecurringEntries';
import type { Listener } from '../listeners';

export const TIME_LISTENERS: Listener[] = [
  {
    tableNames: ['recurrences', 'templates', 'projects', 'entitlement', TODAY],
    run: generateRecurringEntries,
  },
];
