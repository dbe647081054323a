import { buildTimeEntry, getTestUtcOffset } from '../../test/factories';
import { testFormatter } from '../../test/testFormatter';
import { formatFieldValue } from './formatFieldValue';

const { shift } = buildTimeEntry({
  breaks: [{ start: '12:00', end: '12:30' }],
});

test.each([
  ['amount', 48_20, '$48.20'],
  ['waivedAdjustmentAmount', 200_00, '$200.00'],
  ['shift', shift, 'Jan 4, 9:00 AM – 5:00 PM, 30 min break'],
  ['date', '2027-01-05', 'Jan 5, 2027'],
  ['isBillable', false, 'No'],
  ['notes', '', 'None'],
  ['filingStatus', 'marriedJoint', 'Married joint'],
  ['defaultSalesTaxThousandths', 8250, '8.25%'],
  ['incomeTaxBasisPoints', 1250, '12.5%'],
  ['weekStartDay', 1, 'Monday'],
  ['weekdays', [1, 5], 'Mon, Fri'],
  ['reminderDays', [1, 7], 'Days past due: 1, 7'],
  ['expectedProfits', { 2026: null, 2027: 90_000_00 }, '$90,000.00 in 2027'],
  [
    'geofence',
    { radiusMeters: 200, isAutoClockOutEnabled: true },
    'Within 200 m, with clock-out',
  ],
  [
    'defaultPayRules',
    {
      overtimeAfterMinutes: 600,
      doubleTimeAfterMinutes: null,
      turnaround: null,
    },
    'Overtime after 10h, no double time, no turnaround',
  ],
  ['shift', { unknown: true }, 'Custom settings'],
])('shows %s (%#) as text', (name, value, text) => {
  const locale = { formatter: testFormatter, getUtcOffset: getTestUtcOffset };

  expect(formatFieldValue(name, value, locale)).toBe(text);
});
