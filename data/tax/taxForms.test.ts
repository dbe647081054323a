import { testFormatter } from '../../test/testFormatter';
import { getTaxRecordFormValues } from './taxForms';

test.each([
  ['form1099', '2027-01-31', 2026],
  ['form1099', '2027-04-16', 2027],
  ['quarterlyPayment', '2027-01-31', 2027],
] as const)('a new %s on %s starts in tax year %i', (type, today, expected) => {
  const draft = { type, taxYear: 2027 };

  expect(getTaxRecordFormValues(testFormatter, draft, today).taxYear).toBe(
    expected,
  );
});

test('a saved 1099 keeps its tax year', () => {
  const record = { id: 'form', type: 'form1099', taxYear: 2027 } as const;

  expect(
    getTaxRecordFormValues(testFormatter, record, '2027-01-31').taxYear,
  ).toBe(2027);
});
