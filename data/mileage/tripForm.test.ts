import { TEST_LOCALE, testFormatter } from '../../test/testFormatter';
import { createFormatter } from '../format/createFormatter';
import { createTripFormSchema } from './tripForm';
import type { TripFormValues } from './tripForm';

function parseForm(fields: Partial<TripFormValues>, formatter = testFormatter) {
  return createTripFormSchema(formatter).safeParse({
    projectId: 'project',
    date: '2027-01-14',
    purpose: '',
    miles: '100',
    isRoundTrip: false,
    ratePerMile: '0.765',
    isReimbursable: true,
    ...fields,
  });
}

test('prices 18.4 miles at $0.765 as $14.08', () => {
  expect(parseForm({ miles: '18.4' }).data?.mileage.amount).toBe(14_08);
});

test('doubles a round trip before rounding', () => {
  expect(parseForm({ miles: '1', isRoundTrip: true }).data?.mileage).toEqual({
    milesTenths: 2_0,
    ratePerMile: 7650,
    amount: 1_53,
  });
});

test('reads a decimal comma in a locale that uses one', () => {
  const formatter = createFormatter(
    { ...TEST_LOCALE, languageTag: 'de-DE' },
    'EUR',
  );

  const { data } = parseForm({ miles: '12,5', ratePerMile: '0,30' }, formatter);

  expect(data?.mileage.amount).toBe(3_75);
});

test('bills no trip that has no project', () => {
  expect(parseForm({ projectId: null }).data?.isReimbursable).toBe(false);
});

test.each([
  [{ miles: '0' }, 'Enter more than 0.'],
  [{ miles: '10001' }, 'Enter 10,000 or less.'],
  [{ ratePerMile: '70' }, 'Enter dollars per mile, like 0.70.'],
])('refuses %j', (fields, message) => {
  expect(parseForm(fields).error?.issues[0]?.message).toBe(message);
});
