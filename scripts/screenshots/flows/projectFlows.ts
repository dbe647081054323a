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
    name: 'onboarding',
    data: 'fresh',
    run: async (page, capture) => {
      await capture('welcome', { isMainScreen: true });
      await completeOnboarding(page, number => capture(`step-${number}`));
      await capture('projects-empty');
      await openTab(page, 'Settings');
      await capture('settings-fresh', { isTall: true });
      await pressButton(page, 'Clients');
      await capture('clients-empty');
      await pressButton(page, 'Add client');
      await fillField(page, 'Email', 'accounts');
      await pressButton(page, 'Save client');
      await capture('client-errors');
      await pressButton(page, 'Cancel');
      await capture('client-discard');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Back');
      await pressButton(page, 'Groups');
      await capture('groups-empty');
      await pressButton(page, 'Add group');
      await pressButton(page, 'Save group');
      await capture('group-errors');
    },
  },
  {
    name: 'projects',
    data: 'demo',
    run: async (page, capture) => {
      await capture('list', { isMainScreen: true });
      await pressButton(page, 'Search');
      await page.getByRole('searchbox').fill('alder');
      await capture('search');
      await page.getByRole('searchbox').fill('zebra');
      await capture('search-empty');
    },
  },
  {
    name: 'projects-archive',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Coffee Spot');
      await pressButton(page, 'Edit');
      await pressControl(page, 'Archived');
      await pressButton(page, /^Save/);
      await capture('detail');
      await pressButton(page, 'Back');
      await pressButton(page, 'Show projects');
      await pressControl(page, 'By group');
      await capture('by-group', { isTall: true });
      await pressButton(page, 'Archived projects');
      await capture('list');
      await pressButton(page, 'Coffee Spot');
      await pressButton(page, 'Unarchive');
      await pressButton(page, 'Back');
      await capture('empty');
    },
  },
  {
    name: 'projects-flat-items',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Podcast Edits');
      await pressButton(page, 'Add item');
      await pressButton(page, 'Save item');
      await capture('errors');
      await fillField(
        page,
        'Description',
        'Season three: edit, mix and master of all twelve episodes',
      );
      await fillField(page, 'Quantity', '12');
      await fillField(page, 'Price each', '104250.50');
      await capture('new');
      await pressButton(page, 'Save item');
      await pressButton(page, 'Add item');
      await fillField(page, 'Description', 'Intro music');
      await fillField(page, 'Price each', '150');
      await pressButton(page, 'Save item');
      await capture('project', { isMainScreen: true });
      await pressButton(page, 'New invoice');
      await pressButton(page, 'Preview');
      await page.getByRole('button', { name: 'Send', exact: true }).waitFor();
      await pressButton(page, 'Back');
      await pressButton(page, 'Show all');
      await capture('list');
      await pressButton(page, 'Intro music');
      await capture('billed');
    },
  },
  {
    name: 'settings',
    data: 'demo',
    run: async (page, capture) => {
      await page.evaluate(() => {
        window.preview.services.permissions.setStatus('camera', 'denied');
        window.preview.services.permissions.setStatus('location', 'granted');
        window.preview.services.appState.setForeground(true);
      });
      await openTab(page, 'Settings');
      await capture('tab', { isMainScreen: true });
      await pressButton(page, 'Overtime defaults');
      await capture('overtime-defaults');
      await pressButton(page, 'Cancel');
      for (const title of ['Permissions', 'Privacy', 'Clients']) {
        await pressButton(page, title);
        await capture(title.toLowerCase());
        await pressButton(page, 'Back');
      }
      await pressButton(page, 'Clients');
      await pressButton(page, 'Harbor Light Films');
      await capture('client-edit');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Groups');
      await capture('groups');
      await pressButton(page, 'On set');
      await capture('group-edit');
    },
  },
];
