import { toAmount } from '../money/arithmetic';
import { computeTax } from './computeTax';
import type { TaxRules } from './computeTax';

const RULES: TaxRules = {
  currency: 'USD',
  filingStatus: 'single',
  incomeTaxBasisPoints: 1200,
  stateTaxBasisPoints: 0,
};

test('takes back the Social Security part above the wage base', () => {
  expect(computeTax(toAmount(250_000_00), 2026, RULES)).toMatchObject({
    selfEmployment: 35_323_88,
    wageBaseRelief: 5_750_50,
  });
});

test.each([
  [2024, 7_722_10],
  [2025, 6_792_10],
  [2027, 4_783_30],
  [2031, 4_783_30],
])('uses the wage base of %i', (taxYear, expected) => {
  expect(computeTax(toAmount(250_000_00), taxYear, RULES).wageBaseRelief).toBe(
    expected,
  );
});

test.each([
  ['single', 277_88],
  ['headOfHousehold', 277_88],
  ['marriedJoint', 0],
  ['marriedSeparate', 952_88],
] as const)(
  'starts additional Medicare tax at the %s threshold',
  (filingStatus, expected) => {
    const tax = computeTax(toAmount(250_000_00), 2026, {
      ...RULES,
      filingStatus,
    });

    expect(tax.additionalMedicare).toBe(expected);
  },
);

test('owes nothing on a loss', () => {
  expect(computeTax(toAmount(-5_000_00), 2026, RULES).federal).toBe(0);
});

test('keeps state tax out of the federal amount', () => {
  const rules = { ...RULES, stateTaxBasisPoints: 500 };

  expect(computeTax(toAmount(80_000_00), 2026, rules)).toMatchObject({
    federal: 20_903_64,
    state: 4_000_00,
  });
});

test('charges no self-employment tax in another currency', () => {
  const rules = { ...RULES, currency: 'EUR' };

  expect(computeTax(toAmount(80_000_00), 2026, rules).federal).toBe(9_600_00);
});
