import { buildTimeEntry, getTestUtcOffset } from '../../test/factories';
import { testFormatter } from '../../test/testFormatter';
import { formatFieldValue, getFieldLabel } from './describeField';

const { shift } = buildTimeEntry({
  breaks: [{ start: '12:00', end: '12:30' }],
});

test.each([
  ['hasPerDiem', 'Per diem'],
  ['businessName', 'Business name'],
  ['projectId', 'Project'],
  ['logoMediaId', 'Logo'],
  ['shift', 'Times'],
])('labels %s as %s', (name, label) => {
  expect(getFieldLabel(name)).toBe(label);
});

test.each([
  ['amount', 48_20, '$48.20'],
  ['shift', shift, 'Jan 4, 9:00 AM – 5:00 PM, 30 min break'],
  ['date', '2027-01-05', 'Jan 5, 2027'],
  ['isBillable', false, 'No'],
  ['notes', '', 'None'],
  ['filingStatus', 'marriedJoint', 'Married joint'],
  ['defaultSalesTaxThousandths', 8250, '8.25%'],
  ['shift', { unknown: true }, 'Custom settings'],
])('shows %s (%#) as text', (name, value, text) => {
  const locale = { formatter: testFormatter, getUtcOffset: getTestUtcOffset };

  expect(formatFieldValue(name, value, locale)).toBe(text);
});
