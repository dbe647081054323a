import { execFileSync } from 'node:child_process';

import ICAL from 'ical.js';

import { createTestContext } from '../../test/createTestContext';
import {
  SPECIAL_CHARACTER_NOTES,
  createAccountingContext,
  createAdjustmentContext,
  parseCsv,
} from '../../test/exportFactories';
import { buildClient } from '../../test/factories';
import { buildPayment, buildSentInvoice } from '../../test/invoiceFactories';
import { exportText } from '../../test/transferFactories';

const JANUARY = { range: { from: '2027-01-01', to: '2027-01-31' } };

const READ_QIF_SCRIPT = `
  use Finance::QIF; use JSON::PP;
  my $qif = Finance::QIF->new(file => '/dev/stdin');
  my @records;
  while (my $record = $qif->next) { push @records, $record }
  print JSON::PP->new->encode(\\@records);
`;

/** Needs the Debian packages hledger and libfinance-qif-perl. */
function runReader(command: string, options: string[], input: string): string {
  // `cat` gives the reader a pipe, which unlike Node's socket can be opened by path.
  return execFileSync('sh', ['-c', 'cat | "$@"', 'sh', command, ...options], {
    input,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
}

function readBalances(journal: string): Record<string, string | undefined> {
  const csv = runReader(
    'hledger',
    ['-f', '-', 'balance', '-O', 'csv'],
    journal,
  );
  return Object.fromEntries(
    parseCsv(csv).map(({ account, balance }) => [account, balance]),
  );
}

describe('hledger', () => {
  test('reads every balance, with the open invoices as receivables', async () => {
    const journal = await exportText(await createAccountingContext(), 'ledger');

    expect(readBalances(journal)).toEqual({
      'assets:bank': '1706.80 USD',
      'assets:receivable:Harbor Light Films': '1596.70 USD',
      'equity:owner vehicle': '-76.50 USD',
      'expenses:mileage': '76.50 USD',
      'expenses:travel': '43.20 USD',
      'income:discounts': '200.00 USD',
      'income:imported hours': '-300.00 USD',
      'income:kit fee': '-25.00 USD',
      'income:meal penalty': '-33.00 USD',
      'income:other items': '-1000.00 USD',
      'income:overtime': '-90.00 USD',
      'income:regular': '-1800.00 USD',
      'income:reimbursed expenses': '-48.20 USD',
      'income:short turnaround': '-52.00 USD',
      'liabilities:overpayments:=Alder "Finch" Co West': '-50.00 USD',
      'liabilities:sales tax': '-148.50 USD',
      total: '0',
    });
  });

  test('nets a negative adjustment in its income account', async () => {
    const journal = await exportText(await createAdjustmentContext(), 'ledger');

    expect(readBalances(journal)).toMatchObject({
      'assets:receivable:Harbor Light Films': '216.50 USD',
      'income:regular': '-50.00 USD',
      'income:overtime': '-150.00 USD',
    });
  });

  test('settles an invoice from before the period against its opening balance', async () => {
    const context = await createAccountingContext();

    const journal = await exportText(context, 'ledger', {
      ...JANUARY,
      clientId: 'alder',
    });

    expect(readBalances(journal)).toEqual({
      'assets:bank': '800.00 USD',
      'equity:opening balances': '-750.00 USD',
      'liabilities:overpayments:=Alder "Finch" Co West': '-50.00 USD',
      total: '0',
    });
  });

  test('opens with a deposit that was paid before the period and its invoice', async () => {
    const context = await createTestContext({
      clients: [buildClient()],
      invoices: [buildSentInvoice({ id: 'invoice' })],
      payments: [buildPayment({ invoiceId: 'invoice', date: '2026-12-15' })],
    });

    expect(readBalances(await exportText(context, 'ledger', JANUARY))).toEqual({
      'assets:receivable:Harbor Light Films': '600.00 USD',
      'equity:opening balances': '400.00 USD',
      'income:other items': '-1000.00 USD',
      total: '0',
    });
  });
});

test('Finance::QIF reads each transaction with its sign and text', async () => {
  const qif = await exportText(await createAccountingContext(), 'transactions');

  const records = JSON.parse(runReader('perl', ['-e', READ_QIF_SCRIPT], qif));

  expect(records).toMatchObject([
    { date: '11/02/2026', transaction: '300.00', memo: 'Imported history' },
    { date: '12/28/2026', transaction: '250.00', number: '6' },
    { date: '01/05/2027', transaction: '-48.20', category: 'Travel' },
    { date: '01/06/2027', transaction: '5.00', payee: '@Refund ^' },
    { date: '01/09/2027', transaction: '800.00', header: 'Type:Bank' },
    { date: '01/12/2027', transaction: '400.00', payee: 'Harbor Light Films' },
  ]);
});

describe('calendar', () => {
  async function readEvents() {
    const text = await exportText(await createAccountingContext(), 'calendar');
    return new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents('vevent')
      .map(component => new ICAL.Event(component));
  }

  test('ical.js reads the UTC start and the length of each entry', async () => {
    const events = await readEvents();

    expect(
      events.map(event => [String(event.startDate), String(event.duration)]),
    ).toEqual([
      ['2026-11-03T06:00:00Z', 'PT3H'],
      ['2027-01-04T17:00:00Z', 'PT14H'],
      ['2027-01-05T15:00:00Z', 'PT40M'],
    ]);
  });

  test('ical.js reads the notes unchanged', async () => {
    const [, event] = await readEvents();

    expect(event?.description).toBe(
      `Harbor Light Films\n12h 30m worked\n${SPECIAL_CHARACTER_NOTES}`,
    );
  });

  test('gives each event a stamp and a UID from its entry', async () => {
    const text = await exportText(await createAccountingContext(), 'calendar');

    expect(text).toContain(
      'BEGIN:VEVENT\r\nUID:long@straight-time\r\nDTSTAMP:20270115T014200Z\r\n',
    );
  });

  test('ends each line with CRLF within 75 octets', async () => {
    const text = await exportText(await createAccountingContext(), 'calendar');
    const lines = text.split('\r\n');

    expect(lines.pop()).toBe('');
    expect(
      lines.filter(line => /[\r\n]/.test(line) || Buffer.byteLength(line) > 75),
    ).toEqual([]);
  });

  test('refuses to write a calendar with no event', async () => {
    const range = { from: '2020-01-01', to: '2020-12-31' };

    await expect(
      exportText(await createAccountingContext(), 'calendar', { range }),
    ).rejects.toMatchObject({ code: 'exportEmpty' });
  });
});
