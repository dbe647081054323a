import { toAmount } from '../../data/money/arithmetic';
import { buildClient } from '../../test/factories';
import {
  buildDraftInvoice,
  buildPayment,
  buildSentInvoice,
} from '../../test/invoiceFactories';
import { createBillingContext } from '../../test/invoiceHelpers';
import { addDays } from '../../utils/calendarDate';
import { getReceivables, listInvoiceSummaries } from './invoiceSummaries';
import type { InvoiceQuery } from './invoiceSummaries';
import type { Reader } from '../database/types';

const TODAY = '2027-01-14';
const PAST_DUE = { dueDate: '2027-01-13' };

async function createDatabase(): Promise<Reader> {
  const { database } = await createBillingContext({
    clients: [buildClient(), buildClient({ id: 'lodz', name: 'Łódź [PL]' })],
    invoices: [
      buildSentInvoice({ id: 'overdue', number: 1, content: PAST_DUE }),
      buildSentInvoice({ id: 'paid', number: 2, content: PAST_DUE }),
      buildSentInvoice({
        id: 'void',
        number: 3,
        content: PAST_DUE,
        isVoid: true,
      }),
      buildSentInvoice({
        id: 'sent',
        number: 4,
        content: { dueDate: TODAY, projects: [{ id: 'p', name: 'Gala' }] },
      }),
      buildDraftInvoice({
        id: 'draft',
        number: 55,
        content: { ...PAST_DUE, clientId: 'lodz', poNumber: 'AB-7' },
      }),
    ],
    payments: [
      buildPayment({ id: 'first', invoiceId: 'overdue' }),
      buildPayment({
        id: 'second',
        invoiceId: 'paid',
        amount: toAmount(1200_00),
      }),
    ],
  });
  return database;
}

async function listIds(query: Partial<InvoiceQuery>): Promise<string[]> {
  return listInvoiceSummaries(await createDatabase(), {
    today: TODAY,
    filter: 'all',
    ...query,
  }).map(({ id }) => id);
}

test.each([
  ['all', ['overdue', 'draft', 'sent', 'void', 'paid']],
  ['draft', ['draft']],
  ['sent', ['sent']],
  ['partial', ['overdue']],
  ['paid', ['paid']],
  ['overdue', ['overdue']],
  ['void', ['void']],
] as const)('the filter %s lists %j', async (filter, expected) => {
  expect(await listIds({ filter })).toEqual(expected);
});

test.each([
  ['#55', ['draft']],
  ['ab-7', ['draft']],
  ['ŁÓDŹ [', ['draft']],
  ['gala', ['sent']],
  ['*', []],
  ['%', []],
])('the search %s lists %j', async (search, expected) => {
  expect(await listIds({ search })).toEqual(expected);
});

test('receivables exclude drafts, void invoices and overpayments', async () => {
  expect(getReceivables(await createDatabase(), TODAY)).toEqual({
    invoiceCount: 5,
    owed: 1600_00,
    overdue: 600_00,
  });
});

test('lists a draft whose client has not arrived', async () => {
  const { database } = await createBillingContext({
    clients: [],
    invoices: [buildDraftInvoice()],
  });

  expect(
    listInvoiceSummaries(database, { today: TODAY, filter: 'all' }),
  ).toMatchObject([{ clientName: 'Unknown client' }]);
});

test('pages through old overdue invoices and then the newest, each once', async () => {
  const numbers = [1, 2, 3, 4, 5, 6, 7];
  const { database } = await createBillingContext({
    invoices: numbers.map(number => {
      const issueDate = addDays('2026-01-01', number);
      const content = { issueDate, dueDate: issueDate };
      return buildSentInvoice({ id: `invoice${number}`, number, content });
    }),
    payments: [2, 3, 4, 5, 7].map(number =>
      buildPayment({
        id: `payment${number}`,
        invoiceId: `invoice${number}`,
        amount: toAmount(1000_00),
      }),
    ),
  });

  const pages = [0, 3, 6].map(offset =>
    listInvoiceSummaries(
      database,
      { filter: 'all', today: TODAY },
      { offset, limit: 3 },
    ).map(invoice => invoice.number),
  );

  expect(pages).toEqual([[1, 6, 7], [5, 4, 3], [2]]);
});
