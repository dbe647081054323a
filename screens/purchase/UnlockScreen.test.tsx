import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../test/renderApp';

import type { TestRuntime } from '../../test/renderApp';

async function openUnlockByLockedAction(): Promise<TestRuntime> {
  const runtime = await renderApp({
    settings: { freePeriodStartMs: 0 },
    setUp: ({ services }) =>
      services.purchases?.setState({ isUnlockedOnDevice: false }),
  });
  await pressButton('Import from another app');
  await screen.findByText('Bring your hours along');
  await pressButton('Choose CSV file');
  return runtime;
}

test('offers the unlock after the free period, and confirms a purchase', async () => {
  await openUnlockByLockedAction();

  await pressButton('Unlock Straight Time');

  expect(await screen.findByText('Unlocked for good')).toBeVisible();
});

test('says why a purchase failed and keeps the offer open', async () => {
  const { services } = await openUnlockByLockedAction();
  services.purchases?.setState({ buyOutcome: 'failed' });

  await pressButton('Unlock Straight Time');

  expect(
    await screen.findByText(/couldn’t complete the purchase/),
  ).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Restore purchase' }),
  ).toBeEnabled();
});
