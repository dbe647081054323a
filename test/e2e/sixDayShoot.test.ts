import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { fillField, pressButton, waitForText } from './actions';
import { enterSixDayShoot, fillCrewProject, openTimeCard } from './crewActions';
import { sendInvoiceAsPdf } from './invoiceActions';
import { completeOnboarding } from './onboardingActions';
import { readPrintedPdfText } from './printToPdf';
import { startPreviewBrowser } from './startPreviewBrowser';
import type { PreviewBrowser } from './startPreviewBrowser';

let preview: PreviewBrowser;
let timeCardText: string;
let invoiceText: string;

/** Ignores spaces, because pdftotext drops narrow ones. */
function assertHasLines(text: string, expectedLines: string[]): void {
  const missingLines = expectedLines.filter(
    line => !text.replaceAll(' ', '').includes(line.replaceAll(' ', '')),
  );
  assert.deepEqual(missingLines, [], text);
}

before(async () => {
  preview = await startPreviewBrowser();
  const page = await preview.openApp({ data: 'fresh' });
  await completeOnboarding(page);
  await pressButton(page, 'Create project');
  await fillCrewProject(page);
  await fillField(page, 'Client name', 'Harbor Light Films');
  await pressButton(page, 'Create project');
  await enterSixDayShoot(page);

  await openTimeCard(page);
  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Focus Pull LLC');
  await pressButton(page, 'Save profile');
  await waitForText(page, '$4,120.50');
  await pressButton(page, 'Share PDF');
  timeCardText = await readPrintedPdfText(
    preview.browser,
    page,
    'crew-time-card',
  );

  await pressButton(page, 'Back');
  await pressButton(page, 'New invoice');
  invoiceText = await sendInvoiceAsPdf(preview.browser, page, 'crew-invoice');
});

after(() => preview.close());

test('the time card of a six-day shoot has its times, tiers and penalties', () => {
  assertHasLines(timeCardText, [
    'Focus Pull LLC',
    'Mon, Jan 4 9:00 AM – – 2:00 PM 5:00 – – 5:00 $275.00',
    'Travel day',
    'Wed, Jan 6 7:00 AM 2:10 PM 2:40 PM 5:30 PM 10:00 – – 10:00 $658.00',
    '3 meal penalties',
    'Thu, Jan 7 9:00 AM 3:00 PM 3:30 PM 11:00 PM 10:00 2:00 1:00 13:00 $875.00',
    'Day rate 1 day × $275 + 4 days × $550 + 1 day × $825 $3,300.00',
    'Short turnaround 2 h × $25 $50.00',
    'Week 55:00 3:00 1:00 59:00 $4,120.50',
    'Signature',
  ]);
});

test('the invoice of a six-day shoot has a line for each premium, penalty and fee', () => {
  assertHasLines(invoiceText, [
    'Day rate, 10 hours 4 days $550.00 $2,200.00',
    'Day rate, 10 hours (Travel day, 50%) 1 day $275.00 $275.00',
    'Day rate, 10 hours (Sixth day, 150%) 1 day $825.00 $825.00',
    'Overtime, 1.5× 2 h $75.00 $150.00',
    'Overtime, 1.5× (Sixth day, 150%) 1 h $112.50 $112.50',
    'Double time, 2× 1 h $100.00 $100.00',
    'Short turnaround, 50% premium 2 h $25.00 $50.00',
    'Meal penalty 1 half hour $8.50 $8.50',
    'Meal penalty 1 half hour $11.00 $11.00',
    'Meal penalty 1 half hour $13.50 $13.50',
    'Kit fee 5 days $75.00 $375.00',
    '$4,120.50',
  ]);
});
