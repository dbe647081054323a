import { fillField, openTab, pressButton } from '../../../test/e2e/actions';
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
      await pressButton(page, 'Groups');
      await capture('groups');
      await pressButton(page, 'On set');
      await capture('group-edit');
    },
  },
];
