import type { Page } from 'playwright-core';
import { pressButton, waitForText } from './actions';

const STEP_TITLES = [
  'What are you paid in?',
  'Do you round your time?',
  'Do long days pay more?',
  'How do you file your taxes?',
];

/** Goes from the welcome screen to the empty Projects tab with the default answers. */
export async function completeOnboarding(
  page: Page,
  onStep?: (stepNumber: number) => Promise<unknown>,
): Promise<void> {
  await pressButton(page, 'Get started');
  for (const [index, title] of STEP_TITLES.entries()) {
    await waitForText(page, title);
    await onStep?.(index + 1);
    await pressButton(page, 'Continue');
  }
  await waitForText(page, 'Let it do more for you');
  await onStep?.(STEP_TITLES.length + 1);
  await pressButton(page, 'Start tracking');
  await waitForText(page, 'Add your first project');
}
