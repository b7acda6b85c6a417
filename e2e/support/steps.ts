// Steps through the shared parts of the app, which most journeys take.
import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const openTab = (page: Page, name: 'Library' | 'Review' | 'Notes' | 'Me') =>
  page.getByRole('tab', { name, exact: true }).click();

export async function chooseFromMenu(page: Page, menu: string, action: string) {
  await button(page, menu).click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}

/** Fills in the open name prompt and presses its confirming button. */
export async function answerPrompt(page: Page, text: string, confirm: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await page.getByRole('dialog').getByRole('button', { name: confirm, exact: true }).click();
}
