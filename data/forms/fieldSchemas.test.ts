import { testFormatter } from '../../test/testFormatter';
import {
  allowEmpty,
  createAmountField,
  createHoursField,
  createUniqueNameField,
} from './fieldSchemas';

const amountField = createAmountField(testFormatter);

test('reads an amount pasted with its currency symbol', () => {
  expect(amountField.parse('$1,250.50')).toBe(125050);
});

test.each([
  ['', 'Enter an amount.'],
  ['abc', 'Enter an amount like 12.50.'],
  ['0', 'Enter more than 0.'],
  ['1000000000', 'Enter 999,999,999 or less.'],
])('explains why "%s" is not an amount', (text, expected) => {
  expect(amountField.safeParse(text).error?.issues[0]?.message).toBe(expected);
});

test('reads decimal hours as minutes', () => {
  expect(createHoursField(testFormatter, 24).parse('7.5')).toBe(450);
});

test('reads an empty optional field as null', () => {
  expect(allowEmpty(amountField).parse(' ')).toBeNull();
});

test('refuses a name that is taken, in any case', () => {
  const field = createUniqueNameField('group', [{ name: 'On set' }]);

  expect(field.safeParse(' on SET ').error?.issues[0]?.message).toBe(
    'You already have a group with this name.',
  );
});

test('accepts a record’s stored name, even when another record shares it', () => {
  const records = [{ name: 'On set' }, { name: 'On set' }];

  expect(
    createUniqueNameField('group', records, 'On set').parse('On set'),
  ).toBe('On set');
});
