// Two browser profiles on one account, and a third party on another.
import type { Page } from '@playwright/test';

import {
  bankCard,
  button,
  createBank,
  expect,
  expectAccessible,
  heading,
  openMePage,
  openTab,
  restoreExport,
  SAMPLE_EXPORT,
  showBanks,
  signIn,
  signUp,
  test,
} from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const syncSwitch = (page: Page) => page.getByRole('switch', { name: 'Sync this device' });

/** Turns sync on for one round, so that the test decides when each device hears of the other. */
async function syncOnce(page: Page) {
  await openMePage(page, 'Sync');
  const pulled = page.waitForResponse('**/sync/pull*');
  await syncSwitch(page).click();
  await pulled;
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await syncSwitch(page).click();
  await expect(syncSwitch(page)).not.toBeChecked();
}

async function rewriteNote(page: Page, text: string) {
  await openTab(page, 'Notes');
  await button(page, /^Lenses/).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill(text);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
}

test('@sync a bank with an image, an attempt and notes reach another device', async ({
  page,
  otherDevice,
}) => {
  await restoreExport(page, SAMPLE_EXPORT);
  const email = await signUp(page);
  await syncOnce(page);
  await otherDevice.goto('/');
  await createBank(otherDevice, 'Made here');
  await signIn(otherDevice, email);
  await syncOnce(otherDevice);
  await openTab(otherDevice, 'Library');
  await showBanks(otherDevice);
  for (const name of ['Made here', 'Physics']) await expect(bankCard(otherDevice, name)).toBeVisible();

  await otherDevice.goto('/review?segment=history');
  await button(otherDevice, /Which lens/)
    .first()
    .click();
  await expect(otherDevice.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 48);
  await openTab(otherDevice, 'Notes');
  await button(otherDevice, /Lecture 3/).click();
  await expect(button(otherDevice, 'Text box: Lecture 3')).toBeVisible();
  await button(otherDevice, 'Back').click();

  await rewriteNote(page, 'Written on the first');
  await rewriteNote(otherDevice, 'Written on the second');
  for (const device of [page, otherDevice, page]) await syncOnce(device);
  await openTab(page, 'Notes');
  await expect(button(page, /Written on the first/)).toContainText('Conflicted copy');
  await expect(button(page, /Written on the second/)).not.toContainText('Conflicted copy');
});

test('@sync it runs by itself, shows a failure, and keeps accounts apart', async ({ page, otherDevice }) => {
  await page.goto('/');
  await signUp(page);
  await page.route('**/sync/pull*', (route) => route.abort(), { times: 1 });
  await openMePage(page, 'Sync');
  await expect(syncSwitch(page)).not.toBeChecked();
  await syncSwitch(page).click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await button(page, 'Sync now').click();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await expectAccessible(page, 'sync');

  await openTab(page, 'Library');
  const landed = page.waitForResponse(
    (response) => response.request().postData()?.includes('"land"') ?? false,
  );
  await createBank(page, 'Private');
  await landed;

  await otherDevice.goto('/');
  const stranger = await signUp(otherDevice);
  await syncOnce(otherDevice);

  await openMePage(page, 'Account');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, stranger);
  await openMePage(page, 'Sync');
  await expect(syncSwitch(page)).not.toBeChecked();
  await syncSwitch(page).click();
  await expect(heading(page, 'Sync into this account?')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('that account’s data will be copied into this one');
  await button(page, 'Cancel').click();

  await syncOnce(otherDevice);
  await openTab(otherDevice, 'Library');
  await expect(button(otherDevice, 'Create a bank')).toBeVisible();
});
