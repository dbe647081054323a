import {
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/e2e/actions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import { fillNewEntry, saveEntry } from '../../../test/e2e/timeActions';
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
      await capture('location', { isMainScreen: true });
      await page.evaluate(() =>
        window.preview.services.permissions.setStatus('location', 'denied'),
      );
      await pressButton(page, 'Use where I am now');
      await fillField(page, 'Coordinates', '134, 20');
      await pressButton(page, 'Use this location');
      await capture('location-denied');
      await pressButton(page, 'Cancel');
      await capture('location-discard');
      await pressButton(page, 'Keep editing');
      await pressControl(page, 'Map');
      await pressButton(page, 'Use this location');
      await pressButton(page, /^Save/);
      await pressButton(page, 'Podcast Edits pin');
      await capture('map-new-pin');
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
      await pressButton(page, 'Record tax payment');
      await capture('payment');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Next year');
      await capture('estimate-projected', { isTall: true });
      await pressButton(page, 'Adjust');
      await capture('rates');
      await fillField(page, 'Income tax', '120');
      await pressButton(page, 'Save rates');
      await capture('rates-error');
    },
  },
  {
    name: 'finances-tax-paid',
    data: 'demo',
    now: '2027-04-08T09:00:00-07:00',
    run: async (page, capture) => {
      await openTab(page, 'Finances');
      await pressButton(page, 'See the math');
      await pressButton(page, 'Record tax payment');
      await pressButton(page, 'Save tax payment');
      await capture('quarter-paid');
      await pressButton(page, 'Back');
      await capture('card', { isTall: true });
    },
  },
  {
    name: 'finances-yen',
    data: 'fresh',
    locale: 'de-DE',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await openTab(page, 'Settings');
      await pressButton(page, 'Currency');
      await pressControl(page, 'Japanese yen');
      await openTab(page, 'Projects');
      await pressButton(page, 'Create project');
      await fillField(
        page,
        'Project name',
        'The Long Way Round the Northern Lighthouses, Second Unit Days',
      );
      await fillField(
        page,
        'Client name',
        'Harbor Light Films and Television Production Services Limited',
      );
      await fillField(page, 'Rate per hour', '333.333');
      await pressButton(page, 'Create project');
      await fillNewEntry(page, {
        date: '2027-01-12',
        start: '07:00',
        end: '20:30',
      });
      await saveEntry(page);
      await pressButton(page, 'Back');
      await openTab(page, 'Finances');
      await pressControl(page, 'Year');
      await capture('tab', { isTall: true, isMainScreen: true });
      await pressButton(page, 'Profit by client and project');
      await capture('profit', { isMainScreen: true });
      await pressButton(page, 'Back');
      await pressButton(page, 'See the math');
      await capture('estimate');
      await pressButton(page, 'Tax records');
      await capture('records');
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
