// Signing in through the server's real page.
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { operate } from './server';
import { button, openTab } from './steps';

/** Opens a page under Me, from wherever the tabs show. */
export async function openMePage(page: Page, title: string) {
  await openTab(page, 'Me');
  const row = page.getByRole('button', { name: new RegExp(`^${title}`) }).first();
  // On a phone another page may cover the list, or be on its way out.
  await expect(async () => {
    if (!(await row.isVisible())) await button(page, 'Back').click({ timeout: 2_000 });
    await row.click({ timeout: 2_000 });
  }).toPass({ timeout: 30_000 });
}

async function fillSignInPage(page: Page, email: string, action: string) {
  await openMePage(page, 'Account');
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in').click()]);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill('correct horse battery');
  await button(popup, action).click({ noWaitAfter: true });
  await expect(page.getByText(email)).toBeVisible();
}

export const signIn = (page: Page, email: string) => fillSignInPage(page, email, 'Sign in');

/** Makes a new account, and resolves to its email address. Credits are granted on the shared server only. */
export async function signUp(page: Page, credits = 0): Promise<string> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await fillSignInPage(page, email, 'Create account');
  if (credits > 0) {
    await operate('grant', email, String(credits));
    await page.reload();
    await expect(page.getByText(`${credits} credits`).last()).toBeVisible();
  }
  return email;
}
