import type { Page } from 'playwright-core';
import {
  fillField,
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/actions';
import {
  enterSixDayShoot,
  fillCrewProject,
  openTimeCard,
} from '../../../test/e2e/crewActions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import { fillNewEntry, saveEntry } from '../../../test/e2e/timeActions';
import type { Flow } from '../types';

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

const CAPTURED_DAYS: Record<string, string> = {
  '2027-01-06': 'late-meal',
  '2027-01-08': 'forced-call',
  '2027-01-09': 'sixth-day',
};

export const flows: Flow[] = [
  {
    name: 'pay-new-project',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await pressButton(page, 'Create project');
      await capture('empty');
      await pressButton(page, 'Create project');
      await capture('errors');
      await fillField(page, 'Project name', 'Brand Refresh');
      await fillField(page, 'Client name', 'Alder & Finch');
      await fillField(page, 'Rate per hour', '95');
      await capture('overtime', { isMainScreen: true });
      await pressControl(page, 'Hourly');
      await capture('no-overtime', { isTall: true });
      await pressControl(page, 'Flat rate');
      await capture('flat');
    },
  },
  {
    name: 'pay-terms-history',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Coffee Spot');
      await pressButton(page, 'Edit');
      await fillField(page, 'Rate per day', '825');
      await pressButton(page, 'Save project');
      await capture('from-when');
      await pressButton(page, 'Apply terms');
      await pressButton(page, 'Edit');
      await scrollToText(page, 'Pay history');
      await capture('history', { isTall: true });
    },
  },
  {
    name: 'pay-adjustment',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Coffee Spot');
      // Ends 7 hours before the billed call of December 14.
      await fillNewEntry(page, {
        date: '2026-12-13',
        start: '18:00',
        end: '00:00',
      });
      await saveEntry(page);
      await capture('list', { isTall: true });
      await pressButton(page, /^Mon, Dec 14/);
      await capture('billed-entry');
    },
  },
  {
    name: 'pay-crew',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Create project');
      await pressButton(page, 'Client');
      await pressControl(page, 'Harbor Light Films');
      await fillCrewProject(page);
      await scrollToText(page, 'Project name');
      await capture('terms', { isTall: true });
      await scrollToText(page, 'Meal penalty');
      await capture('terms-end', { isTall: true });
      await pressButton(page, 'Create project');
      await enterSixDayShoot(page, async date => {
        const name = CAPTURED_DAYS[date];
        if (name) {
          await capture(name, { isTall: true });
        }
      });
      await openTimeCard(page);
      await capture('time-card', { isMainScreen: true, isTall: true });
      await pressButton(page, 'Preview');
      await capture('time-card-preview');
      await pressButton(page, 'Back');
      await pressButton(page, 'Next week');
      await capture('time-card-empty');
      await pressButton(page, 'Back');
      await pressButton(page, 'Clock In');
      await page.evaluate(() =>
        window.preview.services.clock.advanceMinutes(330),
      );
      await waitForText(page, /Meal/);
      await capture('meal-countdown');
      await pressButton(page, 'Clock Out');
      await waitForText(page, /Earliest start/);
      await capture('earliest-call');
    },
  },
];
