import { PENDING_NOTIFICATION_LIMITS } from '../../models/services/notifications';
import { addDays } from '../../utils/calendarDate';
import { sortBy } from '../../utils/collections';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { toTimeMs } from '../../utils/wallClock';
import { formatCount } from '../format/text';
import { isAwaitingPayment } from './invoiceStatus';
import type { InvoiceSummary } from '../../models/invoiceSummary';
import type { ScheduledNotification } from '../../models/services/notifications';
import type { GetUtcOffset } from '../../models/time';
import type { Formatter } from '../format/createFormatter';

export const REMINDER_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

type ReminderOptions = {
  formatter: Formatter;
  nowMs: number;
  getUtcOffset: GetUtcOffset;
};

function createReminder(
  invoice: InvoiceSummary,
  dayCount: number,
  { formatter, getUtcOffset }: ReminderOptions,
): ScheduledNotification {
  const date = addDays(invoice.dueDate, dayCount);
  const timing =
    dayCount === 0 ? 'due today' : `${formatCount(dayCount, 'day')} late`;
  return {
    id: `${invoice.id}:${dayCount}`,
    title: `Invoice ${invoice.number} is ${timing}`,
    body: `${invoice.clientName} owes ${formatter.formatAmount(invoice.balance)}. Tap to send a reminder.`,
    path: `invoices/${invoice.id}/reminder`,
    timeMs: toTimeMs(
      { date, minuteOfDay: REMINDER_MINUTE_OF_DAY },
      getUtcOffset,
    ),
  };
}

/** Returns the nearest future reminders, as many as the system keeps pending. */
export function listReminders(
  invoices: InvoiceSummary[],
  options: ReminderOptions,
): ScheduledNotification[] {
  const reminders = invoices
    .filter(invoice => isAwaitingPayment(invoice.status))
    .flatMap(invoice =>
      invoice.reminderDays.map(dayCount =>
        createReminder(invoice, dayCount, options),
      ),
    )
    .filter(reminder => reminder.timeMs > options.nowMs);
  return sortBy(reminders, reminder => reminder.timeMs).slice(
    0,
    PENDING_NOTIFICATION_LIMITS.invoiceReminders,
  );
}
