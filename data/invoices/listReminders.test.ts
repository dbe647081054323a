import { getTestUtcOffset } from '../../test/factories';
import { testFormatter } from '../../test/testFormatter';
import { addDays } from '../../utils/calendarDate';
import { toAmount } from '../money/arithmetic';
import { listReminders } from './listReminders';
import type { InvoiceSummary } from '../../models/invoiceSummary';

const OPTIONS = {
  formatter: testFormatter,
  nowMs: Date.parse('2027-02-09T12:00:00-08:00'),
  getUtcOffset: getTestUtcOffset,
};

function buildSummary(fields: Partial<InvoiceSummary>): InvoiceSummary {
  return {
    id: 'invoice',
    number: 1038,
    clientName: 'Summit Events',
    color: 'pink',
    issueDate: '2027-01-08',
    dueDate: '2027-02-07',
    status: 'partial',
    total: toAmount(1000_00),
    paid: toAmount(400_00),
    balance: toAmount(600_00),
    overpayment: toAmount(0),
    overdueDayCount: 2,
    lastPaymentDate: null,
    reminderDays: [7],
    ...fields,
  };
}

test('quotes the balance at 9:00 on the reminder day', () => {
  expect(listReminders([buildSummary({})], OPTIONS)).toEqual([
    {
      id: 'invoice:7',
      title: 'Invoice 1038 is 7 days late',
      body: 'Summit Events owes $600.00. Tap to send a reminder.',
      path: 'invoices/invoice/reminder',
      timeMs: Date.parse('2027-02-14T09:00:00-08:00'),
    },
  ]);
});

test('keeps 9:00 after a daylight saving transition', () => {
  const [reminder] = listReminders(
    [buildSummary({ reminderDays: [45] })],
    OPTIONS,
  );

  expect(reminder?.timeMs).toBe(Date.parse('2027-03-24T09:00:00-07:00'));
});

test('excludes reminders whose time has passed', () => {
  const invoice = buildSummary({ reminderDays: [1, 2, 3] });

  expect(listReminders([invoice], OPTIONS).map(({ id }) => id)).toEqual([
    'invoice:3',
  ]);
});

test('keeps the 54 nearest of 100 reminders', () => {
  const invoices = Array.from({ length: 100 }, (_, index) =>
    buildSummary({ id: `${index}`, dueDate: addDays('2027-06-01', -index) }),
  );

  const ids = listReminders(invoices, OPTIONS).map(({ id }) => id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([54, '99:7', '46:7']);
});
