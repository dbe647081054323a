import type { Page } from 'playwright-core';
import {
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/actions';
import { HOME, STUDIO } from '../../../test/systemFactories';
import type { Flow } from '../types';

/** In a browser, React Navigation takes its links from the address bar. */
function openLink(page: Page, path: string): Promise<void> {
  return page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}

/** Gives every project a geofence at `STUDIO`, and adds `extraCount` more projects. */
function addGeofences(page: Page, extraCount: number): Promise<void> {
  return page.evaluate(
    ({ location, count }) =>
      window.preview.runtime.database.write(transaction => {
        const { rows } = transaction.executeSql(
          'select record from projects',
          [],
        );
        const projects = rows.map(([json]) => JSON.parse(String(json)));
        const extras = Array.from({ length: count }, (_, index) => ({
          ...projects[0],
          id: `venue${index}`,
          name: `Venue ${index + 1}`,
        }));
        const geofence = { radiusMeters: 200, isAutoClockOutEnabled: true };
        [...projects, ...extras].forEach(project =>
          transaction.save('projects', { ...project, location, geofence }),
        );
      }),
    { location: STUDIO, count: extraCount },
  );
}

async function openUndo(page: Page, position: typeof HOME): Promise<void> {
  const undoPath = await page.evaluate(async coordinates => {
    const { geofences, notifications } = window.preview.services;
    await geofences.moveTo(coordinates);
    return notifications.listShown().at(-1)?.undoPath;
  }, position);
  await openLink(page, String(undoPath));
}

export const flows: Flow[] = [
  {
    name: 'system-links',
    data: 'demo',
    run: async (page, capture) => {
      await openLink(page, 'hours/week');
      await capture('hours', { isMainScreen: true });
      await openLink(page, 'clock-in');
      await capture('clock-in-running');
      await openLink(page, 'clock-in?projectId=missing');
      await capture('clock-in-unknown');
      await openLink(page, 'clock-out');
      await capture('clock-out', { isMainScreen: true });
      await pressButton(page, 'Clock Out');
      await openLink(page, 'clock-out');
      await capture('not-clocked-in');
      await openLink(page, 'add-entry?start=9&end=5');
      await capture('add-entry-unreadable');
    },
  },
  {
    name: 'system-geofence',
    data: 'demo',
    run: async (page, capture) => {
      await openLink(page, 'settings/automation');
      await capture('settings-no-permission', { isTall: true });
      await addGeofences(page, 0);
      await pressButton(page, 'Allow Location all the time');
      await waitForText(page, 'Within 200 m');
      await capture('settings', { isMainScreen: true });
      await pressButton(page, 'Northlight Pilot');
      await pressControl(page, 'Increase Radius');
      await pressControl(page, 'Decrease Radius');
      await capture('project-edit');
      await pressButton(page, 'Cancel');
      await page.evaluate(
        position => window.preview.services.geofences.moveTo(position),
        STUDIO,
      );
      await openUndo(page, HOME);
      await capture('undo-clock-out');
      await openUndo(page, STUDIO);
      await capture('undo-clock-in');
      await addGeofences(page, 18);
      await openLink(page, 'undo/earlier');
      await capture('nothing-to-undo');
      await openLink(page, 'settings/automation');
      await capture('settings-over-limit');
    },
  },
  {
    name: 'system-fresh',
    data: 'fresh',
    run: async (page, capture) => {
      await openLink(page, 'clock-in');
      await capture('no-projects');
    },
  },
  {
    name: 'system-android',
    data: 'demo',
    run: async (page, capture) => {
      await page.evaluate(() => {
        window.preview.services.platform = 'android';
      });
      await openLink(page, 'settings/automation');
      await capture('automation', { isTall: true });
      await openLink(page, 'settings');
      await pressButton(page, 'Privacy');
      await capture('privacy');
    },
  },
];
