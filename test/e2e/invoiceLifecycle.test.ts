import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fillField, openTab, pressButton, waitForText } from './actions';
import { sendInvoiceAsPdf } from './invoiceActions';
import { startPreviewBrowser } from './startPreviewBrowser';
import type { PreviewBrowser } from './startPreviewBrowser';

let preview: PreviewBrowser;
before(async () => {
  preview = await startPreviewBrowser();
});
after(() => preview.close());

test('a draft is edited, sent, paid, reopened and voided', async () => {
  const page = await preview.openApp({ data: 'demo' });
  await openTab(page, 'Invoices');
  await pressButton(page, 'Search');
  await fillField(page, 'Search invoices', 'summit');
  await page.getByText('not sent yet').click();
  await pressButton(page, 'Edit');
  await fillField(page, 'Price each', '2,000');
  await pressButton(page, 'Discount and sales tax');
  await fillField(page, 'Discount', '10');
  await fillField(page, 'Sales tax', '8.25');

  const text = await sendInvoiceAsPdf(preview.browser, page, 'lifecycle');

  assert.match(text, /rigging plan 1 \$2,000\.00 \$2,000\.00/);
  assert.match(text, /Discount, 10% −\$200\.00/);
  assert.match(text, /Sales tax, 8\.25% \$148\.50/);
  assert.match(text, /Total \$1,948\.50/);

  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');
  await waitForText(page, 'Paid in full on Jan 14, 2027');

  await pressButton(page, 'Payment of $1,948.50');
  await pressButton(page, 'Remove payment');
  await waitForText(page, 'Due Jan 29, 2027');

  await pressButton(page, 'Void invoice');
  await pressButton(page, 'Void');
  await waitForText(page, /Nothing is due/);
});
