import { strFromU8, unzipSync } from 'fflate';

import { saveSettings } from '../saveSettings';
import { toAmount, toRate } from '../../data/money/arithmetic';
import { createTestContext, saveRecords } from '../../test/createTestContext';
import {
  SPECIAL_CHARACTER_NAME,
  SPECIAL_CHARACTER_NOTES,
  createAccountingContext,
  createAdjustmentContext,
  parseCsv,
} from '../../test/exportFactories';
import { buildClient, buildExpense } from '../../test/factories';
import {
  buildInvoiceLine,
  buildSentInvoice,
} from '../../test/invoiceFactories';
import { exportText, getSharedFile } from '../../test/transferFactories';
import { saveXeroOptions } from './xeroOptions';

import type { ExportFormat } from '../../data/exports/exportFormats';
import type { ExportScope } from '../../data/exports/types';
import type { TestContext } from '../../test/createTestContext';

async function exportRows(format: ExportFormat, scope?: Partial<ExportScope>) {
  return parseCsv(
    await exportText(await createAccountingContext(), format, scope),
  );
}

async function countPartRows(
  context: TestContext,
  format: ExportFormat,
): Promise<number[]> {
  await exportText(context, format);
  return Object.values(unzipSync(getSharedFile(context).bytes)).map(
    bytes => parseCsv(strFromU8(bytes)).length,
  );
}

function createInvoicesContext(invoiceCount: number, lineCount: number) {
  const lines = Array.from({ length: lineCount }, () => buildInvoiceLine());
  return createTestContext({
    clients: [buildClient()],
    invoices: Array.from({ length: invoiceCount }, (_, index) =>
      buildSentInvoice({
        id: `id${index}`,
        number: index + 1,
        content: { lines },
      }),
    ),
  });
}

describe('spreadsheet files', () => {
  test('start with a byte order mark', async () => {
    const text = await exportText(await createAccountingContext(), 'entries');

    expect(text).toMatch(/^\ufeffWork date,Client,Project,/);
  });

  test('give each tier, penalty and fee of an entry its own column', async () => {
    const [, longDay] = await exportRows('entries');

    expect(longDay).toMatchObject({
      'Work date': '2027-01-04',
      'Start time': '09:00',
      'End time': '23:00',
      Breaks: '15:30 to 17:00',
      Hours: '12.5',
      'Regular hours': '8',
      'Overtime hours': '4',
      'Double time hours': '0.5',
      'Regular pay': '400.00',
      'Overtime pay': '300.00',
      'Double time pay': '50.00',
      'Meal penalty pay': '8.50',
      'Kit fee pay': '25.00',
      Amount: '783.50',
      Notes: SPECIAL_CHARACTER_NOTES,
    });
  });

  test('give a turnaround premium its own column', async () => {
    const [, , shortRest] = await exportRows('entries');

    expect(shortRest).toMatchObject({
      Hours: '0.6667',
      'Regular pay': '33.33',
      'Short turnaround pay': '16.67',
      Amount: '75.00',
    });
  });

  test('put an apostrophe before text that a spreadsheet would evaluate', async () => {
    const [imported] = await exportRows('entries');

    expect(imported).toMatchObject({
      Client: `'${SPECIAL_CHARACTER_NAME}`,
      Project: "'-Brand",
    });
  });

  test('put no apostrophe before a negative amount', async () => {
    const [, refund] = await exportRows('expenses');

    expect(refund).toMatchObject({ Amount: '-5.00', Project: '' });
  });

  test('log each trip with its purpose and rate', async () => {
    expect(await exportRows('mileage')).toMatchObject([
      { Purpose: 'Drive to set', Miles: '100', Rate: '0.765', Amount: '76.50' },
    ]);
  });

  test('list each invoice with its status and what is owed', async () => {
    expect(await exportRows('invoices')).toMatchObject([
      { Invoice: '6', Status: 'Paid', Paid: '1050.00', Balance: '0.00' },
      {
        Invoice: '7',
        Status: 'Partial',
        'Kit fee': '25.00',
        Balance: '1596.70',
      },
      { Invoice: '8', Status: 'Void', Balance: '0.00' },
      { Invoice: '9', Status: 'Draft', Balance: '0.00' },
    ]);
  });

  test("net a negative adjustment in its kind's column", async () => {
    const text = await exportText(await createAdjustmentContext(), 'invoices');

    expect(parseCsv(text)).toMatchObject([
      {
        Regular: '50.00',
        Overtime: '150.00',
        Subtotal: '200.00',
        Total: '216.50',
      },
    ]);
  });

  test('write a flat item in a currency with no minor unit', async () => {
    const context = await createTestContext();
    saveSettings(context, { currency: 'JPY' });
    const price = {
      quantityHundredths: 150,
      unitRate: toRate(3333_00),
      amount: toAmount(5000),
    };
    saveRecords(context.database, {
      flatItems: [
        {
          id: 'item',
          projectId: 'absent',
          date: '2027-01-04',
          description: 'Edit',
          price,
        },
      ],
    });

    expect(parseCsv(await exportText(context, 'flat-items'))).toMatchObject([
      {
        Quantity: '1.5',
        'Unit price': '3333',
        Amount: '5000',
        Currency: 'JPY',
      },
    ]);
  });
});

describe('scope', () => {
  test('includes both ends of the period', async () => {
    const range = { from: '2026-12-28', to: '2027-01-09' };

    expect(await exportRows('payments', { range })).toMatchObject([
      { Date: '2026-12-28', Method: 'Bank transfer' },
      { Date: '2027-01-09', Amount: '800.00' },
    ]);
  });

  test("keeps only one client's entries", async () => {
    expect(await exportRows('entries', { clientId: 'alder' })).toMatchObject([
      { 'Work date': '2026-11-02', 'End date': '2026-11-03', Amount: '300.00' },
    ]);
  });

  test('keeps only the payments of invoices with a line for the project', async () => {
    expect(
      await exportRows('payments', { projectId: 'project' }),
    ).toMatchObject([{ Invoice: '7', Amount: '400.00' }]);
  });
});

describe('QuickBooks', () => {
  test('has the invoice header, and only sent invoices', async () => {
    const context = await createAccountingContext();

    const text = await exportText(context, 'quickbooks-invoices', {
      clientId: 'alder',
    });

    expect(text.split('\r\n')).toEqual([
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date',
      `6,"'=Alder; ""Finch"" | Co: West",12/20/2026,02/07/2027,Net 49,,,Other items,Camera operator,1,1000.00,1000.00,`,
      '',
    ]);
  });

  test('has a row for each line, in which quantity times rate is exact', async () => {
    const rows = await exportRows('quickbooks-invoices', {
      clientId: 'client',
    });

    expect(
      rows.map(row => [
        row.ItemDescription,
        row.ItemQuantity,
        row.ItemRate,
        row['*ItemAmount'],
      ]),
    ).toEqual([
      [
        'Pilot - regular - 20 x 90.00 - less 200.00 (Discount)',
        '1',
        '1600.00',
        '1600.00',
      ],
      ['Pilot - overtime - 0:40 x 135.00', '1', '90.00', '90.00'],
      ['Pilot - turnaround', '1', '52.00', '52.00'],
      ['Pilot - mealPenalty', '1', '33.00', '33.00'],
      ['Pilot - kitFee', '1', '25.00', '25.00'],
      ['Pilot - expense', '1', '48.20', '48.20'],
      ['Sales tax', '1', '148.50', '148.50'],
    ]);
  });

  test('deducts a negative adjustment from a row of the same item', async () => {
    const rows = parseCsv(
      await exportText(await createAdjustmentContext(), 'quickbooks-invoices'),
    );

    expect(
      rows.map(row => [
        row.ItemDescription,
        row.ItemQuantity,
        row['*ItemAmount'],
      ]),
    ).toEqual([
      ['Saturday overtime', '2', '150.00'],
      [
        'Monday - 3 x 50.00 - less 100.00 (Saturday - −2:00 x 50.00)',
        '1',
        '50.00',
      ],
      ['Sales tax', '1', '16.50'],
    ]);
  });

  test('splits after 100 invoices', async () => {
    const context = await createInvoicesContext(101, 1);

    expect(await countPartRows(context, 'quickbooks-invoices')).toEqual([
      100, 1,
    ]);
  });

  test('splits between invoices to stay within 1,000 rows', async () => {
    const context = await createInvoicesContext(3, 400);

    expect(await countPartRows(context, 'quickbooks-invoices')).toEqual([
      800, 400,
    ]);
  });

  test('refuses an invoice that no file can hold', async () => {
    await expect(
      exportText(await createInvoicesContext(1, 1000), 'quickbooks-invoices'),
    ).rejects.toMatchObject({ code: 'exportInvoiceTooLong' });
  });

  test('writes money out of the bank as negative', async () => {
    expect(await exportRows('quickbooks-bank', { clientId: 'client' })).toEqual(
      [
        {
          Date: '01/05/2027',
          Description: 'Lot 9 Parking - Northlight Pilot',
          Amount: '-48.20',
        },
        {
          Date: '01/12/2027',
          Description: 'Harbor Light Films - Payment of invoice 7',
          Amount: '400.00',
        },
      ],
    );
  });

  test('splits bank transactions into files of 1,000 rows with the header', async () => {
    const context = await createTestContext({
      expenses: Array.from({ length: 1000 }, (_, index) =>
        buildExpense({ id: `id${index}` }),
      ),
    });

    expect(await countPartRows(context, 'quickbooks-bank')).toEqual([999, 1]);
  });
});

describe('Xero', () => {
  test("has the columns of Xero's template", async () => {
    const [row = {}] = await exportRows('xero-invoices');

    expect(Object.keys(row).filter(header => header.startsWith('*'))).toEqual([
      '*ContactName',
      '*InvoiceNumber',
      '*InvoiceDate',
      '*DueDate',
      '*Description',
      '*Quantity',
      '*UnitAmount',
      '*AccountCode',
      '*TaxType',
    ]);
    expect(Object.keys(row)).toHaveLength(29);
  });

  test('shares the $148.50 of sales tax among the taxable lines', async () => {
    const context = await createAccountingContext();
    await saveXeroOptions(context, {
      accountCode: '400',
      untaxedType: 'None',
      taxedType: 'Sales',
    });

    const rows = parseCsv(
      await exportText(context, 'xero-invoices', { clientId: 'client' }),
    );

    expect(
      rows.map(row => [row['*AccountCode'], row['*TaxType'], row.TaxAmount]),
    ).toEqual([
      ['400', 'Sales', '148.50'],
      ['400', 'Sales', '7.43'],
      ['400', 'Sales', '4.29'],
      ['400', 'Sales', '2.72'],
      ['400', 'Sales', '2.06'],
      ['400', 'None', '0.00'],
      ['400', 'Sales', '-16.50'],
    ]);
  });

  test('gives a negative adjustment a negative share of the sales tax', async () => {
    const rows = parseCsv(
      await exportText(await createAdjustmentContext(), 'xero-invoices'),
    );

    expect(
      rows.map(row => [
        row['*Quantity'],
        row['*UnitAmount'],
        row.TaxAmount,
        row.Total,
      ]),
    ).toEqual([
      ['1', '-100.00', '-8.25', '216.50'],
      ['2', '75.00', '12.38', '216.50'],
      ['3', '50.00', '12.37', '216.50'],
    ]);
  });

  test('splits after 500 invoices', async () => {
    const context = await createInvoicesContext(501, 1);

    expect(await countPartRows(context, 'xero-invoices')).toEqual([500, 1]);
  });
});
