import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  waitForText,
} from '../../../test/e2e/actions';
import {
  driveSampleRoute,
  openTrips,
  scanReceipt,
} from '../../../test/e2e/expenseActions';
import { completeOnboarding } from '../../../test/e2e/onboardingActions';
import { dropRequest, FAKE_SERVER_ADDRESS } from '../../../test/fakeBackend';
import { connectPage } from '../syncActions';
import type { Flow } from '../types';

export const flows: Flow[] = [
  {
    name: 'expenses-receipts',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Receipts');
      await pressButton(page, 'Scan receipt');
      await capture('camera', { isMainScreen: true });
      await pressButton(page, 'Take photo');
      await waitForText(page, 'Read from photo');
      await capture('review', { isMainScreen: true });
      await pressButton(page, 'View receipt photo');
      await capture('photo');
      await pressButton(page, 'Close');
      await pressButton(page, 'Save expense');
      await pressButton(page, 'Sunset Grill');
      await pressButton(page, 'Refund and tax');
      await capture('edit', { isTall: true });
      await pressButton(page, 'Delete expense');
      await capture('deleted');
      await pressButton(page, 'Type it in');
      await fillField(page, 'Amount', '18.40');
      await pressButton(page, 'Save expense');
      await capture('typed');
      await fillField(page, 'Amount', '1234567.89');
      await fillField(
        page,
        'Merchant',
        'Consolidated Motion Picture Grip and Lighting Rentals of LA',
      );
      await capture('long-form', { isMainScreen: true });
      await pressButton(page, 'Save expense');
      await capture('long-list', { isMainScreen: true });
    },
  },
  {
    name: 'expenses-billed',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Receipts');
      await pressButton(page, 'Type Foundry');
      await capture('expense');
      await pressButton(page, 'Close');
      await pressControl(page, 'Trips');
      await pressButton(page, 'Beach location');
      await capture('trip');
    },
  },
  {
    name: 'expenses-trips',
    data: 'demo',
    run: async (page, capture) => {
      await openTrips(page);
      await capture('list', { isMainScreen: true });
      await pressButton(page, 'Start trip');
      await capture('start');
      await pressButton(page, 'Start recording');
      await capture('waiting');
      await driveSampleRoute(page);
      await capture('recording', { isMainScreen: true });
      await pressButton(page, 'Back');
      await pressControl(page, 'Receipts');
      await capture('tab', { isMainScreen: true });
      await pressControl(page, 'Trips');
      await pressButton(page, 'Show trip');
      await page.evaluate(() => {
        const { clock } = window.preview.services;
        clock.setTimeMs(clock.getTimeMs() + 60_000);
      });
      await waitForText(page, 'Finding GPS');
      await capture('no-signal');
      await pressButton(page, 'End trip');
      await capture('ended', { isTall: true });
      await pressButton(page, 'Done');
      await pressButton(page, 'Type it in');
      await pressButton(page, 'Save trip');
      await capture('manual-errors');
      await fillField(page, 'Distance', '100');
      await capture('manual', { isMainScreen: true });
    },
  },
  {
    name: 'expenses-rates',
    data: 'demo',
    run: async (page, capture) => {
      await openTab(page, 'Settings');
      await pressButton(page, 'Mileage rates');
      await capture('mileage');
      await pressButton(page, 'From Jan 1, 2027');
      await capture('mileage-edit');
      await fillField(page, 'Rate per mile', '70');
      await pressButton(page, 'Save rate');
      await capture('mileage-error');
      await pressButton(page, 'Close');
      await capture('mileage-discard');
      await pressButton(page, 'Keep editing');
      await fillField(page, 'Rate per mile', '0.70');
      await pressButton(page, 'Save rate');
      await capture('reprice');
      await pressButton(page, 'Reprice');
      await pressButton(page, 'Back');
      await pressButton(page, 'Per diem rates');
      await fillField(page, 'ZIP code', '10001');
      await capture('per-diem');
    },
  },
  {
    name: 'expenses-refresh',
    data: 'fresh',
    run: async (page, capture) => {
      const connection = await connectPage(page);
      await completeOnboarding(page);
      await openTab(page, 'Settings');
      await pressButton(page, 'Per diem rates');
      await pressButton(page, 'Add your server to refresh');
      await fillField(page, 'Server address', FAKE_SERVER_ADDRESS);
      await pressButton(page, 'Save');
      await waitForText(page, 'Refresh rates');
      connection.interceptAll(dropRequest);
      await pressButton(page, 'Refresh rates');
      await waitForText(page, 'Couldn’t refresh the rates');
      await capture('unreachable');
    },
  },
  {
    name: 'expenses-per-diem',
    data: 'demo',
    run: async (page, capture) => {
      await pressButton(page, 'Northlight Pilot');
      await pressButton(page, 'Edit');
      await pressButton(page, 'Per diem');
      await capture('one-area');
      await fillField(page, 'ZIP code where you work', '01054');
      await capture('several-areas');
      await fillField(page, 'ZIP code where you work', '96813');
      await pressButton(page, 'Use this rate');
      await capture('no-rate');
      await pressButton(page, 'Close');
      await capture('discard');
    },
  },
  {
    name: 'expenses-states',
    data: 'fresh',
    run: async (page, capture) => {
      await completeOnboarding(page);
      await openTab(page, 'Receipts');
      await capture('no-receipts');
      await page.evaluate(() =>
        window.preview.services.receiptReader.setFailing(true),
      );
      await scanReceipt(page);
      await capture('unread');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Discard');
      await page.evaluate(() => {
        const { permissions } = window.preview.services;
        permissions.setStatus('camera', 'denied');
        permissions.setStatus('location', 'denied');
      });
      await pressButton(page, 'Scan receipt');
      await capture('camera-denied');
      await pressButton(page, 'Cancel');
      await openTrips(page);
      await capture('no-trips');
      await pressButton(page, 'Start trip');
      await capture('location-denied');
    },
  },
];
