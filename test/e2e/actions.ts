import type { Locator, Page } from 'playwright-core';

// Screens lower in the stack stay in the document, so each action takes the
// last visible match. A string must match the whole name.

type Name = string | RegExp;

function getTopmost(locator: Locator): Locator {
  return locator.filter({ visible: true }).last();
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return getTopmost(page.getByRole('button', { name, exact: true })).click();
}

/** Presses a tab, switch, radio button or other labelled control. */
export function pressControl(page: Page, label: Name): Promise<void> {
  return getTopmost(page.getByLabel(label, { exact: true })).click();
}

export function fillField(
  page: Page,
  label: Name,
  text: string,
): Promise<void> {
  return getTopmost(page.getByLabel(label, { exact: true })).fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return pressControl(page, new RegExp(`^${name} tab`));
}

export function waitForText(page: Page, text: Name): Promise<void> {
  return getTopmost(page.getByText(text)).waitFor();
}
