import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/e2e/actions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import type { Flow } from '../types';

export const flows: Flow[] = [
  {
    name: 'finances',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Finances');
      await capture('month', { isMainScreen: true });
      await pressControl(page, 'Week');
      await pressButton(page, /^Jan 12: \$/);
      await capture('week-selected', { isTall: true });
      await pressControl(page, 'Quarter');
      await pressButton(page, 'Previous period');
      await capture('quarter');
      await pressControl(page, 'Custom');
      await capture('custom');
      await pressButton(page, 'Profit by client and project');
      await capture('profit');
      await pressButton(page, 'Northlight Pilot');
      await capture('project-profit');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await fillField(page, 'From', '2017-01-01');
      await capture('ten-years');
      await fillField(page, 'From', '2027-01-12');
      await fillField(page, 'To', '2027-01-12');
      await capture('one-day');
      await pressButton(page, 'Project map');
      await pressButton(page, 'Coffee Spot pin');
      await capture('map');
      await pressButton(page, 'Podcast Edits');
      await pressButton(page, 'Location');
      await pressButton(page, 'Use where I am now');
      await capture('location');
      await page.evaluate(() =>
        window.preview.services.permissions.setStatus('location', 'denied'),
      );
      await pressButton(page, 'Use where I am now');
      await capture('location-denied');
    },
  },
  {
    name: 'finances-tax',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Finances');
      await pressButton(page, 'See the math');
      await capture('estimate', { isTall: true, isMainScreen: true });
      await pressButton(page, 'Tax records');
      await capture('records');
      await pressButton(page, 'Add 1099');
      await pressButton(page, 'Save 1099');
      await capture('form-1099-errors');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Record a payment');
      await capture('payment');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Next year');
      await capture('estimate-projected', { isTall: true });
      await pressButton(page, 'Adjust');
      await capture('rates');
    },
  },
  {
    name: 'finances-empty',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await openTab(page, 'Finances');
      await capture('tab');
      await pressButton(page, 'Tax records');
      await capture('records');
      await pressButton(page, 'Back');
      await pressButton(page, 'Project map');
      await capture('map');
    },
  },
];
