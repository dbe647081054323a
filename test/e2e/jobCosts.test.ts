import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForText,
} from './actions';
import { driveSampleRoute, openTrips, scanReceipt } from './expenseActions';
import { sendInvoiceAsPdf } from './invoiceActions';
import { completeOnboarding } from './onboardingActions';
import { startPreviewBrowser } from './startPreviewBrowser';
import { fillNewEntry, saveEntry } from './timeActions';

async function createProjectWithPerDiem(page: Page): Promise<void> {
  await pressButton(page, 'Create project');
  await fillField(page, 'Project name', 'Northlight Pilot');
  await fillField(page, 'Client name', 'Harbor Light Films');
  await fillField(page, 'Rate per hour', '50');
  await pressButton(page, 'Per diem');
  await fillField(page, 'ZIP code where you work', '90210');
  await waitForText(page, 'Los Angeles, CA');
  await pressButton(page, 'Use this rate');
  await waitForText(page, '$86 a day · Los Angeles, CA');
  await pressButton(page, 'Create project');
  await waitForText(page, 'No hours yet');
}

async function logPerDiemDays(page: Page): Promise<void> {
  for (const date of ['2027-01-13', '2027-01-14']) {
    await fillNewEntry(page, { date, start: '08:00', end: '16:00' });
    await page.getByRole('switch', { name: 'Per diem' }).setChecked(true);
    await saveEntry(page);
  }
  await pressButton(page, 'Back');
}

/** Records a drive, and corrects its distance to the car's odometer. */
async function recordTrip(page: Page): Promise<void> {
  await openTrips(page);
  await pressButton(page, 'Start trip');
  await fillField(page, 'Purpose', 'Drive home from set');
  await pressButton(page, 'Start recording');
  await waitForText(page, 'Finding GPS');
  await driveSampleRoute(page);
  await pressButton(page, 'End trip');
  await waitForText(page, 'From GPS');
  await fillField(page, 'Distance', '18.6');
  await pressButton(page, 'Save trip');
  await waitForText(page, '18.6 mi · Northlight Pilot');
}

test('bills time, per diem, a trip and a receipt with its page on one invoice', async context => {
  const preview = await startPreviewBrowser();
  context.after(preview.close);
  const page = await preview.openApp({ data: 'fresh' });

  await completeOnboarding(page);
  await createProjectWithPerDiem(page);
  await logPerDiemDays(page);
  await scanReceipt(page);
  await pressButton(page, 'Save expense');
  await recordTrip(page);
  await openTab(page, 'Projects');
  await pressButton(page, 'Northlight Pilot');
  await pressButton(page, 'New invoice');
  await pressControl(page, 'Increase Days');
  const pdfText = await sendInvoiceAsPdf(
    preview.browser,
    page,
    'job-costs',
    'Focus Pull LLC',
  );

  // Whether pdftotext keeps the space in `16 h` depends on the font.
  const lines = pdfText
    .split('\n')
    .map(line => line.trim().replace(/(\d) h /, '$1h '));
  assert.deepEqual(
    lines.filter(line => /\$\S+ \$\S+$|^Total /.test(line)),
    [
      'Work on Northlight Pilot 16h $50.00 $800.00',
      'Per diem 3 days $86.00 $258.00',
      'Mileage 18.6 mi $0.765 $14.23',
      'Sunset Grill 1 $53.47 $53.47',
      'Total $1,125.70',
    ],
  );
  assert.match(pdfText, /Receipts\s+Sunset Grill\s+Jan 14 · \$53\.47/);
  const html = await page.evaluate(
    () => window.preview.services.print.listPrinted().at(-1)?.html,
  );
  assert.match(html ?? '', /data:image\/jpeg;base64,/);
});
