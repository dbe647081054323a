import { toAmount } from '../../data/money/arithmetic';
import { updateDeviceState } from '../../storage/deviceState';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { createBillingContext } from '../../test/invoiceHelpers';
import { startListeners } from '../listeners';
import { INVOICE_LISTENERS } from './invoiceListeners';
import { savePayment } from './payments';
import { saveReminderDays } from './reminders';
import { voidInvoice } from './removeInvoice';
import type { ScheduledNotification } from '../../models/services/notifications';
import type { TestContext } from '../../test/createTestContext';

/** Returns what is pending after `change` on a device with one sent invoice. */
async function listRemindersAfter(
  change: (context: TestContext) => void,
): Promise<ScheduledNotification[]> {
  const context = await createBillingContext({
    invoices: [buildSentInvoice({ reminderDays: [1] })],
  });
  context.services.permissions.setStatus('notifications', 'granted');
  const listeners = startListeners(context, INVOICE_LISTENERS);
  await listeners.waitUntilIdle();
  change(context);
  await listeners.waitUntilIdle();
  listeners.stop();
  return context.services.notifications.listScheduled('invoiceReminders');
}

test('follows edited reminder days', async () => {
  const reminders = await listRemindersAfter(context =>
    saveReminderDays(context, { invoiceId: 'invoice', reminderDays: [0, 30] }),
  );

  expect(reminders.map(({ title }) => title)).toEqual([
    'Invoice 1 is due today',
    'Invoice 1 is 30 days late',
  ]);
});

test('a partial payment updates the quoted balance', async () => {
  const [reminder] = await listRemindersAfter(context =>
    savePayment(context, buildPayment()),
  );

  expect(reminder?.body).toContain('owes $600.00');
});

test('paying cancels the reminders', async () => {
  const payment = buildPayment({ amount: toAmount(1000_00) });

  expect(
    await listRemindersAfter(context => savePayment(context, payment)),
  ).toEqual([]);
});

test('voiding cancels the reminders', async () => {
  expect(
    await listRemindersAfter(context => voidInvoice(context, 'invoice')),
  ).toEqual([]);
});

test('pausing the app cancels the reminders', async () => {
  const reminders = await listRemindersAfter(({ database }) =>
    database.write(transaction =>
      updateDeviceState(transaction, { isPaused: true }),
    ),
  );

  expect(reminders).toEqual([]);
});
