import { PERMISSIONS } from '../permissions';
import { scheduleReminders } from './reminders';
import type { Listener } from '../listeners';

export const INVOICE_LISTENERS: Listener[] = [
  {
    tableNames: ['invoices', 'payments', 'deviceState', PERMISSIONS],
    run: scheduleReminders,
  },
];
