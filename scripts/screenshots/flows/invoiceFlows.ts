import type { Page } from 'playwright-core';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/e2e/actions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import { fillNewEntry, saveEntry } from '../../../test/e2e/timeActions';
import type { Flow } from '../types';

const LONG_PROJECT_NAME =
  'The Extraordinarily Long Voyage Home, Season Two, Second Unit';
const LONG_CLIENT_NAME =
  'Northwestern International Motion Picture and Television Ltd.';
const LATE_SHIFT = { date: '2027-01-04', start: '15:00', end: '23:00' };
const EARLY_SHIFT = { date: '2027-01-05', start: '07:00', end: '19:00' };

async function openFirstInvoice(page: Page, filter: string): Promise<void> {
  await pressControl(page, filter);
  await page.waitForTimeout(500);
  await page
    .getByRole('button', { name: /^Invoice \d+,/ })
    .first()
    .click();
}

export const flows: Flow[] = [
  {
    name: 'invoices-list',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Invoices');
      await capture('list', { isMainScreen: true });
      await openFirstInvoice(page, 'Overdue');
      await capture('overdue', { isTall: true, isMainScreen: true });
      await pressButton(page, 'Record payment');
      await capture('payment');
      await fillField(page, 'Amount', '99999');
      await pressButton(page, 'Close');
      await capture('payment-discard');
      await pressButton(page, 'Keep editing');
      await pressButton(page, 'Save payment');
      await capture('overpaid');
      await pressButton(page, 'Back');
      await capture('nothing-overdue');
      await pressButton(page, 'Search');
      await pressControl(page, 'All');
      await fillField(page, 'Search invoices', 'gala');
      await capture('search');
      await pressButton(page, 'Close search');
      await openFirstInvoice(page, 'Draft');
      await capture('draft');
      await pressButton(page, 'Back');
      await openFirstInvoice(page, 'Void');
      await capture('void');
    },
  },
  {
    name: 'invoices-builder',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Invoices');
      await pressButton(page, 'New invoice');
      await capture('client');
      await pressButton(page, 'Harbor Light Films');
      await capture('records', { isMainScreen: true });
      await pressButton(page, 'Add a line');
      await pressButton(page, 'Discount and sales tax');
      await fillField(page, 'Discount', '10');
      await fillField(page, 'Sales tax', '8.25');
      await pressButton(page, 'Preview');
      await capture('errors', { isTall: true });
      await fillField(page, 'Description', 'Prep day');
      await fillField(page, 'Price each', '325');
      await pressButton(page, 'Preview');
      await capture('preview', { isMainScreen: true });
      await page.evaluate(() =>
        window.preview.services.mail.setBehavior('noAccount'),
      );
      await pressButton(page, 'Send');
      await capture('no-mail-account');
      await pressButton(page, 'Share PDF');
      await pressButton(page, 'Yes, it’s sent');
      await capture('sent');
      await page.evaluate(() => {
        const { runtime, services } = window.preview;
        const { rows } = runtime.database.executeSql(
          'select id from invoices order by number desc',
          [],
        );
        services.mail.setBehavior('cancel');
        // In a browser, the navigator follows the address instead of links.
        window.history.pushState(
          null,
          '',
          `/invoices/${rows[0]?.[0]}/reminder`,
        );
        window.dispatchEvent(new PopStateEvent('popstate'));
      });
      await capture('reminder');
      await pressButton(page, 'View invoice');
      await pressButton(page, 'Void invoice');
      await pressButton(page, 'Void');
      await capture('voided');
      await pressButton(page, 'Reissue');
      await capture('reissue');
    },
  },
  {
    name: 'invoices-settings',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Settings');
      await capture('initials');
      await pressButton(page, 'Business profile');
      await capture('profile');
      await pressButton(page, 'Back');
      await pressButton(page, 'Invoice design');
      await capture('design', { isMainScreen: true });
      const chooser = page.waitForEvent('filechooser');
      await pressButton(page, 'Add a logo');
      await (await chooser).setFiles('assets/icon.png');
      await pressControl(page, 'Compact');
      await pressControl(page, /green/i);
      await capture('design-compact');
      await pressButton(page, 'Back');
      await capture('logo');
      await pressButton(page, 'Reminders and tax');
      await capture('defaults');
      await pressButton(page, 'Back');
      await pressButton(page, 'Next invoice number');
      await fillField(page, 'Next number', '1003');
      await pressButton(page, 'Save number');
      await capture('number-in-use');
    },
  },
  {
    name: 'invoices-long-texts',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await pressButton(page, 'Create project');
      await fillField(page, 'Project name', LONG_PROJECT_NAME);
      await fillField(page, 'Client name', LONG_CLIENT_NAME);
      await fillField(page, 'Rate per hour', '187654.32');
      await capture('project', { isMainScreen: true });
      await pressButton(page, 'Create project');
      await fillNewEntry(page, EARLY_SHIFT);
      await saveEntry(page);
      await pressButton(page, 'New invoice');
      await fillField(page, 'Issue date', '2026-11-30');
      await pressButton(page, 'Preview');
      await capture('no-name');
      await pressButton(page, 'Mark as sent');
      await pressButton(page, 'Save and continue');
      await capture('name-required', { isMainScreen: true });
      await fillField(page, 'Name', LONG_CLIENT_NAME);
      await pressButton(page, 'Save and continue');
      await pressButton(page, 'Cancel');
      await capture('past-due');
      await pressButton(page, 'Mark as sent');
      await pressButton(page, 'Mark as sent');
      await capture('detail', { isMainScreen: true });
      await pressButton(page, 'Record payment');
      await capture('payment', { isMainScreen: true });
      await pressButton(page, 'Save payment');
      await pressButton(page, 'Back');
      await fillNewEntry(page, LATE_SHIFT);
      await saveEntry(page);
      await pressButton(page, 'New invoice');
      await capture('adjustment', { isMainScreen: true });
      await pressControl(page, 'Tue, Jan 5');
      await capture('adjustment-cleared');
      await pressButton(page, /^Never bill this/);
      await capture('adjustment-waived');
    },
  },
  {
    name: 'invoices-overbilled',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await pressButton(page, 'Create project');
      await fillField(page, 'Project name', 'Northlight Pilot');
      await fillField(page, 'Client name', 'Harbor Light Films');
      await fillField(page, 'Rate per hour', '50');
      await pressButton(page, 'Create project');
      await fillNewEntry(page, LATE_SHIFT);
      await saveEntry(page);
      await fillNewEntry(page, EARLY_SHIFT);
      await saveEntry(page);
      await pressButton(page, 'New invoice');
      await pressControl(page, /^Mon, Jan 4/);
      await pressButton(page, 'Preview');
      await page.getByRole('button', { name: 'Mark as sent' }).waitFor();
      await page.evaluate(workDate => {
        const { database } = window.preview.runtime;
        const { rows } = database.executeSql(
          'select id from timeEntries where workDate = ?',
          [workDate],
        );
        database.write(it => it.remove('timeEntries', String(rows[0]?.[0])));
      }, LATE_SHIFT.date);
      await capture('draft', { isMainScreen: true });
      await pressButton(page, 'Mark as sent');
      await fillField(page, 'Name', 'Focus Pull LLC');
      await pressButton(page, 'Save and continue');
      await page.getByRole('button', { name: 'Cancel' }).waitFor();
      await pressButton(page, 'Mark as sent');
      await capture('sent', { isMainScreen: true });
    },
  },
  {
    name: 'invoices-empty',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await openTab(page, 'Invoices');
      await capture('list');
      await pressButton(page, 'New invoice');
      await capture('no-client');
      await pressButton(page, 'Back');
      await openTab(page, 'Settings');
      await capture('no-profile');
    },
  },
];
