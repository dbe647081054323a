import { toAmount, toRate } from '../../data/money/arithmetic';
import {
  describeNextPayment,
  describeTaxStatus,
  explainNextPayment,
} from '../../data/tax/taxTexts';
import { createTestContext } from '../../test/createTestContext';
import {
  buildExpense,
  buildProject,
  buildTimeEntry,
} from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { testFormatter } from '../../test/testFormatter';
import { saveSettings } from '../saveSettings';
import { getTaxEstimate } from './getTaxEstimate';
import { buildTaxRecord } from '../../test/taxFactories';
import { buildTrip } from '../../test/expenseFactories';
import { priceMileage } from '../../data/mileage/priceMileage';
import type { Settings } from '../../models/records/settings';
import type { TestRecords } from '../../test/createTestContext';

function buildIncome(cents: number, date = '2026-06-01'): TestRecords {
  return {
    invoices: [buildSentInvoice({ content: { total: toAmount(cents) } })],
    payments: [buildPayment({ amount: toAmount(cents), date })],
  };
}

async function estimateFromRecords(
  records: TestRecords,
  {
    taxYear = 2026,
    today = '2027-01-10',
    settings = {},
  }: { taxYear?: number; today?: string; settings?: Partial<Settings> } = {},
) {
  const context = await createTestContext(records);
  saveSettings(context, settings);
  return getTaxEstimate(context, { taxYear, today });
}

describe('next payment', () => {
  test('is $5,903.64 on January 15 for $80,000 of profit with $15,000 paid', async () => {
    const result = await estimateFromRecords({
      ...buildIncome(80_000_00),
      taxRecords: [buildTaxRecord('quarterlyPayment', 15_000_00)],
    });

    expect(result).toMatchObject({
      nextPayment: 5_903_64,
      dueDates: ['2027-01-15'],
    });
  });

  test('divides the balance by the remaining quarters', async () => {
    const settings = { expectedProfits: { 2026: toAmount(80_000_00) } };

    const result = await estimateFromRecords(
      {},
      { today: '2026-05-01', settings },
    );

    expect(result.nextPayment).toBe(6_967_88);
  });

  test('is never negative', async () => {
    const result = await estimateFromRecords({
      ...buildIncome(1_000_00),
      taxRecords: [buildTaxRecord('quarterlyPayment', 15_000_00)],
    });

    expect(result.nextPayment).toBe(0);
  });

  test('is the whole balance after the last due date', async () => {
    const result = await estimateFromRecords(buildIncome(80_000_00), {
      today: '2027-02-01',
    });

    expect(result).toMatchObject({ nextPayment: 20_903_64, dueDates: [] });
  });
});

describe('status', () => {
  const settings = { expectedProfits: { 2026: toAmount(80_000_00) } };

  test.each([
    [
      'warns of a quarter without a payment',
      '2026-06-10',
      1,
      5_000_00,
      'Due in 5 days',
    ],
    [
      'does not warn of a quarter whose share is paid',
      '2026-06-10',
      2,
      6_967_88,
      undefined,
    ],
    [
      'warns of a partly paid quarter',
      '2026-06-10',
      2,
      5_000_00,
      'Due in 5 days',
    ],
    [
      'warns of what the last payment left open',
      '2026-12-31',
      4,
      5_000_00,
      'Due in 15 days',
    ],
    ['confirms a year that is paid', '2026-12-31', 4, 20_903_64, 'Paid up'],
  ])('%s', async (_name, today, quarter, cents, expected) => {
    const taxRecords = [buildTaxRecord('quarterlyPayment', cents, { quarter })];

    const result = await estimateFromRecords(
      { taxRecords },
      { today, settings },
    );

    expect(describeTaxStatus(result, today)?.label).toBe(expected);
  });
});

describe('with $5,225.91 due on April 15', () => {
  const today = '2026-04-14';

  function estimateAfterPayment(cents: number) {
    return estimateFromRecords(
      {
        taxRecords: [buildTaxRecord('quarterlyPayment', cents, { quarter: 1 })],
      },
      { today, settings: { expectedProfits: { 2026: toAmount(80_000_00) } } },
    );
  }

  test.each([
    [5_225_90, 'Pay by Apr 15'],
    [5_225_91, 'Optional by Apr 15'],
    [20_903_64, 'Nothing due Apr 15'],
  ])(
    'a payment of %d cents labels the next one "%s"',
    async (cents, expected) => {
      const result = await estimateAfterPayment(cents);

      expect(describeNextPayment(result, testFormatter)).toBe(expected);
    },
  );

  test('a partial payment is compared with the quarter’s share', async () => {
    const result = await estimateAfterPayment(100_00);

    expect(explainNextPayment(result, testFormatter)).toContain(
      '$100.00 of the $5,225.91',
    );
  });
});

describe('year profit', () => {
  test.each([
    ['2026-01-20', 36_500_00],
    ['2026-04-10', 32_850_00],
  ])('projects $9,000 on %s over at least 90 days', async (today, expected) => {
    const result = await estimateFromRecords(
      buildIncome(9_000_00, '2026-01-15'),
      {
        today,
      },
    );

    expect(result.yearProfit.amount).toBe(expected);
  });

  test('says when a finished year has far less than its expected profit', async () => {
    const settings = { expectedProfits: { 2026: toAmount(80_000_00) } };

    const result = await estimateFromRecords(buildIncome(9_000_00), {
      settings,
    });

    expect(explainNextPayment(result, testFormatter)).toContain(
      'your recorded profit of $9,000.00',
    );
  });

  test('ignores the expected profit of a finished year', async () => {
    const settings = { expectedProfits: { 2026: toAmount(80_000_00) } };

    const result = await estimateFromRecords(buildIncome(9_000_00), {
      settings,
    });

    expect(result.yearProfit.amount).toBe(9_000_00);
  });
});

describe('net profit', () => {
  test.each([
    [2026, 0],
    [2027, 3_000_00],
  ])(
    'counts a December invoice paid on January 8 by its payment: %i',
    async (taxYear, expected) => {
      const content = { total: toAmount(3_000_00), issueDate: '2026-12-20' };
      const records = {
        invoices: [buildSentInvoice({ content })],
        payments: [
          buildPayment({ amount: toAmount(3_000_00), date: '2027-01-08' }),
        ],
      };

      expect(
        (await estimateFromRecords(records, { taxYear })).profit.netProfit,
      ).toBe(expected);
    },
  );

  test.each([
    [2026, 25_00],
    [2027, 75_00],
  ])(
    'deducts the sales tax in the payments of %i',
    async (taxYear, expected) => {
      const content = { total: toAmount(1_100_00), salesTax: toAmount(100_00) };
      const records = {
        invoices: [buildSentInvoice({ content })],
        payments: [
          buildPayment({
            id: 'first',
            amount: toAmount(275_00),
            date: '2026-12-31',
          }),
          buildPayment({
            id: 'second',
            amount: toAmount(900_00),
            date: '2027-01-01',
          }),
        ],
      };

      expect(
        (await estimateFromRecords(records, { taxYear })).profit.salesTax,
      ).toBe(expected);
    },
  );

  test.each([
    [
      'an own meal at half',
      { category: 'meals', isReimbursable: false },
      -50_00,
    ],
    [
      'a reimbursed meal in full',
      { category: 'meals', isReimbursable: true },
      -100_00,
    ],
    ['nothing that is marked not deductible', { isDeductible: false }, 0],
  ] as const)('deducts %s', async (_, fields, expected) => {
    const expense = buildExpense({
      date: '2026-03-01',
      amount: toAmount(100_00),
      ...fields,
    });

    expect(
      (await estimateFromRecords({ expenses: [expense] })).profit.netProfit,
    ).toBe(expected);
  });

  test('deducts mileage', async () => {
    const trip = buildTrip({
      date: '2026-03-01',
      mileage: priceMileage(100_0, toRate(7250)),
    });

    expect(
      (await estimateFromRecords({ trips: [trip] })).profit.netProfit,
    ).toBe(-72_50);
  });

  test('deducts depreciation', async () => {
    const taxRecords = [buildTaxRecord('depreciation', 2_400_00)];

    expect((await estimateFromRecords({ taxRecords })).profit.netProfit).toBe(
      -2_400_00,
    );
  });

  test.each([
    ['a smaller linked', 4_000_00, 'client', 5_000_00],
    ['a larger linked', 6_000_00, 'client', 6_000_00],
    ['an unlinked', 4_000_00, null, 9_000_00],
  ])(
    'combines $5,000 of payments with %s 1099',
    async (_, cents, clientId, expected) => {
      const result = await estimateFromRecords({
        ...buildIncome(5_000_00),
        taxRecords: [buildTaxRecord('form1099', cents, { clientId })],
      });

      expect(result.profit.netProfit).toBe(expected);
    },
  );

  test.each([
    ['paid', 300_00],
    ['billed', 0],
  ] as const)(
    'counts %s imported work on its work date',
    async (status, expected) => {
      const imported = { importId: 'import', amount: toAmount(300_00), status };
      const records = {
        projects: [buildProject()],
        timeEntries: [buildTimeEntry({ date: '2026-03-02', imported })],
      };

      expect((await estimateFromRecords(records)).profit.netProfit).toBe(
        expected,
      );
    },
  );
});

test('shows unbilled work and open balances with the tax to set aside', async () => {
  const result = await estimateFromRecords({
    projects: [buildProject()],
    timeEntries: [buildTimeEntry({ start: '09:00', end: '17:00' })],
    invoices: [buildSentInvoice()],
    payments: [buildPayment({ amount: toAmount(400_00) })],
  });

  expect(result.unpaidWork).toEqual({ amount: 1_000_00, tax: 261_30 });
});
