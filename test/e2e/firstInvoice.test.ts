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
import { sendInvoiceAsPdf } from './invoiceActions';
import { completeOnboarding } from './onboardingActions';
import { startPreviewBrowser } from './startPreviewBrowser';
import { fillNewEntry, saveEntry } from './timeActions';

async function saveBusinessName(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Business profile');
  await fillField(page, 'Name', 'Focus Pull LLC');
  await pressButton(page, 'Save profile');
  await openTab(page, 'Projects');
}

async function createDayRateProject(page: Page): Promise<void> {
  await pressButton(page, 'Create project');
  await fillField(page, 'Project name', 'Northlight Pilot');
  await fillField(page, 'Client name', 'Harbor Light Films');
  await pressControl(page, 'Day rate');
  await fillField(page, 'Rate per day', '650');
  await fillField(page, 'Day length', '10');
  await pressButton(page, 'Create project');
  await waitForText(page, 'No hours yet');
}

async function logWeek(page: Page): Promise<void> {
  // A split shift of 11 hours: the day rate and 1 hour of overtime.
  await fillNewEntry(page, {
    date: '2027-01-11',
    start: '07:00',
    end: '12:00',
  });
  await saveEntry(page);
  await fillNewEntry(page, {
    date: '2027-01-11',
    start: '15:00',
    end: '21:00',
  });
  await saveEntry(page);
  // An overnight shift of 13 paid hours: the day rate, 2 hours of overtime and 1 of double time.
  await fillNewEntry(page, {
    date: '2027-01-12',
    start: '16:00',
    end: '05:30',
  });
  await pressButton(page, 'Add break');
  await saveEntry(page);
  // A short turnaround after 7.5 hours of rest: the day rate and half of it again.
  await fillNewEntry(page, {
    date: '2027-01-13',
    start: '13:00',
    end: '21:00',
  });
  await saveEntry(page);
  await waitForText(page, '32h · $2,697.50');
}

test('goes from a fresh install to the PDF of a day-rate week', async context => {
  const preview = await startPreviewBrowser();
  context.after(preview.close);
  const page = await preview.openApp({ data: 'fresh' });

  await completeOnboarding(page);
  await saveBusinessName(page);
  await createDayRateProject(page);
  await logWeek(page);
  await pressButton(page, 'New invoice');
  const pdfText = await sendInvoiceAsPdf(
    preview.browser,
    page,
    'first-invoice',
  );

  // Whether pdftotext keeps the space in `3 h` depends on the font.
  const lines = pdfText
    .split('\n')
    .map(line => line.trim().replace(/(\d) h /, '$1h '));
  assert.deepEqual(
    lines.filter(line => /\$\S+ \$\S+$|^Total /.test(line)),
    [
      'Day rate, 10 hours 3 days $650.00 $1,950.00',
      'Overtime, 1.5× 3h $97.50 $292.50',
      'Double time, 2× 1h $130.00 $130.00',
      'Short turnaround, 50% premium 1 $325.00 $325.00',
      'Total $2,697.50',
    ],
  );
  assert.match(pdfText, /Focus Pull LLC[^]*Harbor Light Films/);
  assert.ok(lines.includes('All hours 28:00 3:00 1:00 32:00'), pdfText);
});
