import { createFormatter } from '../../data/format/createFormatter';
import { listReminders } from '../../data/invoices/listReminders';
import { getDeviceState } from '../../storage/deviceState';
import { listInvoiceSummaries } from '../../storage/invoices/invoiceSummaries';
import { getRecord } from '../../storage/records';
import { getSettings } from '../../storage/settings';
import { getToday } from '../../utils/wallClock';
import type { Context } from '../context';

export function saveReminderDays(
  { database }: Context,
  { invoiceId, reminderDays }: { invoiceId: string; reminderDays: number[] },
): void {
  database.write(transaction =>
    transaction.save('invoices', {
      ...getRecord(transaction, 'invoices', invoiceId),
      reminderDays,
    }),
  );
}

/** Makes the pending notifications match the unpaid invoices. */
export async function scheduleReminders({
  database,
  services,
}: Context): Promise<void> {
  const { clock, locale, notifications, permissions } = services;
  const isGranted =
    (await permissions.getStatus('notifications')) === 'granted';
  const invoices =
    isGranted && !getDeviceState(database).isPaused
      ? listInvoiceSummaries(database, {
          filter: 'awaitingPayment',
          today: getToday(clock),
        })
      : [];
  await notifications.replaceScheduled(
    'invoiceReminders',
    listReminders(invoices, {
      formatter: createFormatter(locale, getSettings(database).currency),
      nowMs: clock.getTimeMs(),
      getUtcOffset: clock.getUtcOffset,
    }),
  );
}
