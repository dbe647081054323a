import type { Page } from 'playwright-core';
import {
  generateDrive,
  SAMPLE_DRIVE,
} from '../../dev/fakes/expenses/generateDrive';
import { openTab, pressButton, pressControl, waitForText } from './actions';

/** Opens the review form of the stand-in camera's receipt. */
export async function scanReceipt(page: Page): Promise<void> {
  await openTab(page, 'Receipts');
  await pressControl(page, 'Receipts');
  await pressButton(page, 'Scan receipt');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Merchant');
}

export async function openTrips(page: Page): Promise<void> {
  await openTab(page, 'Receipts');
  await pressControl(page, 'Trips');
}

/** Delivers the 18.4-mile sample drive to the recording trip, and lets its time pass. */
export async function driveSampleRoute(page: Page): Promise<void> {
  const startMs = await page.evaluate(() =>
    window.preview.services.clock.getTimeMs(),
  );
  await page.evaluate(
    async points => {
      const { clock, tripTracker } = window.preview.services;
      clock.setTimeMs(points.at(-1)?.timeMs ?? 0);
      await tripTracker.deliverPoints(points);
    },
    generateDrive(SAMPLE_DRIVE, { startMs }),
  );
  await waitForText(page, /so far · 27 min/);
}
