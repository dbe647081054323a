import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import type { Browser } from 'playwright-core';
import { renderInvoiceDocument } from '../../data/invoices/document/renderInvoiceDocument';
import { computeInvoiceState } from '../../data/invoices/invoiceStatus';
import { createLine } from '../../data/pay/createLine';
import { sumAmounts, toAmount, toRate } from '../../data/money/arithmetic';
import { INVOICE_LAYOUTS } from '../../models/records/invoiceSettings';
import { addDays } from '../../utils/calendarDate';
import { buildTimeEntry } from '../factories';
import {
  buildInvoiceContent,
  buildInvoiceLine,
  buildInvoiceSnapshot,
  buildPayment,
} from '../invoiceFactories';
import { testFormatter } from '../testFormatter';
import { openDocument, printToPdf } from './printToPdf';
import { launchChromium } from './startPreviewBrowser';
import type { PrintDocument } from '../../models/print';
import type { InvoiceSnapshot } from '../../models/records/invoice';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { Payment } from '../../models/records/payment';

const IMAGE_URI = `data:image/png;base64,${readFileSync('assets/icon.png', 'base64')}`;

let browser: Browser;
before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

/** `count` lines of $100.01, $100.02 and so on, with as many time sheet rows. */
function buildContent(
  count: number,
  fields: Partial<InvoiceContent> = {},
): InvoiceContent {
  const entries = Array.from({ length: count }, (_, index) =>
    buildTimeEntry({
      date: addDays('2026-10-01', index),
      start: '22:00',
      end: '06:30',
      breaks: [{ start: '02:00', end: '02:30' }],
    }),
  );
  return buildInvoiceContent({
    poNumber: '7781',
    projects: [{ id: 'project', name: 'Northlight Pilot' }],
    timeSheet: entries,
    payLines: entries.map(entry =>
      createLine(entry, {
        kind: 'regular',
        workedMinutes: 480,
        unit: 'minute',
        quantity: 480,
        rate: toRate(0),
      }),
    ),
    lines: entries.map(({ shift }, index) =>
      buildInvoiceLine({
        description: `Shoot day ${index + 1}, camera`,
        dates: [shift.workDate],
        amount: toAmount(100_01 + index),
      }),
    ),
    ...fields,
  });
}

function renderInvoice(
  fields: Partial<InvoiceSnapshot>,
  payments: Payment[] = [],
): PrintDocument {
  const snapshot = buildInvoiceSnapshot({ number: 1042, ...fields });
  const figures = { isSent: true, isVoid: false, paid: sumAmounts(payments) };
  return renderInvoiceDocument({
    snapshot,
    state: computeInvoiceState(
      { ...snapshot.content, ...figures },
      '2027-01-14',
    ),
    payments,
    formatter: testFormatter,
    images: new Map([['image.png', IMAGE_URI]]),
  });
}

function countOccurrences(text: string, part: string): number {
  return text.split(part).length - 1;
}

/** Lists the text that Chromium lays out beyond its cell, or into the footer. */
async function listOverflowingTexts(
  document: PrintDocument,
): Promise<string[]> {
  const page = await openDocument(browser, document);
  const texts = await page.locator('.row p').evaluateAll(lines =>
    lines
      .filter(line => {
        const footer = line.closest('.page')?.querySelector('footer');
        const limit = footer?.getBoundingClientRect().top ?? 0;
        const isTooWide = line.scrollWidth > line.clientWidth;
        return isTooWide || line.getBoundingClientRect().bottom > limit;
      })
      .map(line => line.textContent),
  );
  await page.close();
  return texts;
}

INVOICE_LAYOUTS.forEach(layout => {
  describe(`the ${layout} layout`, () => {
    test('prints 3 lines and a payment on one page, before the time sheet', async () => {
      const payment = buildPayment({ amount: toAmount(100_00) });
      const document = renderInvoice({ layout, content: buildContent(3) }, [
        payment,
      ]);

      const pages = await printToPdf(browser, document, `${layout}-3`);

      assert.equal(pages.length, 2);
      assert.match(pages[0] ?? '', /Balance due \$200\.06/);
      assert.match(pages[1] ?? '', /Thu, Oct 1 10:00 PM 6:30 AM \+1 0:30 8:00/);
    });

    describe('with 80 lines', () => {
      let pages: string[];
      before(async () => {
        const document = renderInvoice({ layout, content: buildContent(80) });
        pages = await printToPdf(browser, document, `${layout}-80`);
      });

      test('prints every row once and whole', () => {
        const rows = [
          ...pages.join('').matchAll(/day (\d+), camera .*1 \S+ \$100\.(\d+)/g),
        ];

        assert.deepEqual(
          rows.map(([, number, cents]) => [Number(number), Number(cents)]),
          Array.from({ length: 80 }, (_, index) => [index + 1, index + 1]),
        );
      });

      test('repeats the header on every page with rows', () => {
        for (const page of pages) {
          assert.match(page, /Quantity Rate Amount|Date In Out Breaks/);
        }
      });

      test('prints the total once', () => {
        assert.equal(countOccurrences(pages.join(''), 'Total $8,032.40'), 1);
      });

      test('numbers the pages', () => {
        pages.forEach((page, index) =>
          assert.ok(page.includes(`Page ${index + 1} of ${pages.length}`)),
        );
      });

      test('names the page on which the time sheet starts', () => {
        const index = pages.findIndex(page => page.includes('Date In Out'));

        assert.ok(pages.join('').includes(`Time sheet on page ${index + 1}.`));
      });
    });

    describe('with the longest texts and amounts, on A4', () => {
      const name = 'Wm '.repeat(40);
      const manyLines = 'Suite W\n'.repeat(250);
      const document = renderInvoice({
        layout,
        paperSize: 'a4',
        color: 'green',
        logoMediaId: 'image.png',
        business: {
          name,
          address: manyLines,
          email: name,
          phone: '',
          taxId: name,
        },
        client: { name, address: 'W'.repeat(2000), email: '' },
        paymentInstructions: '東京 '.repeat(600),
        content: buildContent(2, {
          notes: manyLines,
          poNumber: name,
          salesTaxThousandths: 8875,
          lines: [
            buildInvoiceLine({
              description: name,
              detail: 'word '.repeat(400),
              amount: toAmount(999_999_999_00),
            }),
            buildInvoiceLine({
              kind: 'expense',
              description: name,
              receiptMediaId: 'image.png',
            }),
          ],
        }),
      });

      test('keeps all text inside its cell and page', async () => {
        assert.deepEqual(await listOverflowingTexts(document), []);
      });

      test('prints all text on the planned number of pages', async () => {
        const pages = await printToPdf(browser, document, `${layout}-long`);

        assert.equal(pages.length, document.pageCount);
        assert.equal(countOccurrences(pages.join(''), 'Suite W'), 500);
        assert.equal(countOccurrences(pages.join(''), 'word'), 400);
      });
    });
  });
});

test('names the page of each receipt', async () => {
  const receiptLine = buildInvoiceLine({
    kind: 'expense',
    description: 'Lot 9 Parking',
    receiptMediaId: 'image.png',
  });
  const document = renderInvoice({
    content: buildContent(1, { lines: [receiptLine] }),
  });

  const pages = await printToPdf(browser, document, 'receipt');

  assert.match(pages[0] ?? '', /receipt on page 3/);
  assert.match(pages[2] ?? '', /Receipts\s+Lot 9 Parking/);
});

test('prints markup and other scripts as typed', async () => {
  const client = { name: '<b>A&B</b>', address: 'Łódź 東京 שלום ₹', email: '' };

  const [page = ''] = await printToPdf(
    browser,
    renderInvoice({ client }),
    'scripts',
  );

  for (const text of ['<b>A&B</b>', 'Łódź', '東京', 'שלום', '₹']) {
    assert.ok(page.includes(text), `page must contain ${text}`);
  }
});
