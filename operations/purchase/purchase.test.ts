import { createTestContext } from '../../test/createTestContext';
import { MINUTES_PER_DAY } from '../../utils/duration';
import { saveSettings } from '../saveSettings';
import { assertUnlocked } from './assertUnlocked';
import { getPurchaseStatus } from './getPurchaseStatus';
import { buyUnlock, restoreUnlock } from './purchaseUnlock';
import { refreshEntitlement } from './refreshEntitlement';

import type { TestContext } from '../../test/createTestContext';

const FREE_MINUTES = 30 * MINUTES_PER_DAY;

async function createUnpaidContext(
  elapsedMinutes: number,
): Promise<TestContext> {
  const context = await createTestContext();
  context.services.purchases?.setState({ isUnlockedOnDevice: false });
  saveSettings(context, { isOnboarded: true });
  await refreshEntitlement(context);
  context.services.clock.advanceMinutes(elapsedMinutes);
  return context;
}

test.each([
  [0, { state: 'free', remainingDays: 30 }],
  [-FREE_MINUTES, { state: 'free', remainingDays: 30 }],
  [FREE_MINUTES - 1, { state: 'free', remainingDays: 1 }],
  [FREE_MINUTES, { state: 'locked' }],
])('%i minutes after onboarding the status is %j', async (minutes, status) => {
  expect(getPurchaseStatus(await createUnpaidContext(minutes))).toEqual(status);
});

test('does not restart the free period at a later launch', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);

  await refreshEntitlement(context);

  expect(() => assertUnlocked(context)).toThrow('the free period has ended');
});

test('never locks a build with no billing adapter', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);
  context.services.purchases = null;

  expect(getPurchaseStatus(context)).toEqual({ state: 'notForSale' });
  expect(() => assertUnlocked(context)).not.toThrow();
});

test('unlocks after a purchase', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);

  await buyUnlock(context);

  expect(getPurchaseStatus(context).state).toBe('unlocked');
});

test('stays unlocked while the store is unreachable', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);
  await buyUnlock(context);
  context.services.purchases?.setState({ isReachable: false });

  await refreshEntitlement(context);

  expect(getPurchaseStatus(context).state).toBe('unlocked');
});

test('stays locked after a cancelled purchase', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);
  context.services.purchases?.setState({ buyOutcome: 'cancelled' });

  expect(await buyUnlock(context)).toBe('cancelled');
  expect(getPurchaseStatus(context).state).toBe('locked');
});

test('reports a failed payment', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);
  context.services.purchases?.setState({ buyOutcome: 'failed' });

  await expect(buyUnlock(context)).rejects.toMatchObject({
    code: 'purchaseFailed',
  });
});

test('restores a purchase that the store account owns', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);
  context.services.purchases?.setState({ isOwned: true });

  expect(await restoreUnlock(context)).toBe('restored');
  expect(getPurchaseStatus(context).state).toBe('unlocked');
});

test('restores nothing for an account that has not bought it', async () => {
  const context = await createUnpaidContext(FREE_MINUTES);

  expect(await restoreUnlock(context)).toBe('notFound');
  expect(getPurchaseStatus(context).state).toBe('locked');
});
