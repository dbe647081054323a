import type { Page } from 'playwright-core';
import { openTab, pressButton } from '../../../test/e2e/actions';
import {
  MISSING_ID,
  ROUTE_PARAMETERS,
  TAB_PARAMETERS,
} from '../routeParameters';
import type { Capture, Flow } from '../types';

type Route = [name: string, parameters: object | undefined];

const ROUTES: Route[] = Object.entries(ROUTE_PARAMETERS);

/** Fails for a route that has no button to leave it. */
async function captureRoutes(
  page: Page,
  capture: Capture,
  routes: Route[],
): Promise<void> {
  for (const route of routes) {
    await page.evaluate(([name, params]) => {
      window.preview.navigation.dispatch({
        type: 'PUSH',
        payload: { name, params },
      });
    }, route);
    await capture(route[0]);
    await pressButton(page, /^(Back|Cancel|Close|Done|Not now)$/);
  }
}

export const flows: Flow[] = [
  ...(['loading', 'error'] as const).map((state): Flow => ({
    name: `states-${state}`,
    data: 'demo',
    queries: state,
    run: async (page, capture) => {
      for (const name of Object.keys(TAB_PARAMETERS)) {
        await openTab(page, name);
        await capture(name);
      }
      await captureRoutes(page, capture, ROUTES);
    },
  })),
  {
    name: 'states-not-found',
    data: 'demo',
    run: (page, capture) =>
      captureRoutes(
        page,
        capture,
        ROUTES.filter(([, parameters = {}]) =>
          Object.values(parameters).includes(MISSING_ID),
        ),
      ),
  },
];
