// Two browser profiles on one account, and a third party on another.
import type { Page } from '@playwright/test';

import {
  answerChoice,
  button,
  chooseFromMenu,
  createBank,
  expect,
  expectAccessible,
  heading,
  openMePage,
  signIn,
  signUp,
  startPractice,
  test,
} from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const syncSwitch = (page: Page) => page.getByRole('switch', { name: 'Sync this device' });
const saved = (page: Page) =>
  expect(page.getByText('Saved', { exact: true }).filter({ visible: true })).toBeVisible();

/** Turns sync on for one round, so that the test decides when each device hears of the other. */
async function syncOnce(page: Page) {
  await page.goto('/me?page=sync');
  const pulled = page.waitForResponse('**/sync/pull*');
  await syncSwitch(page).click();
  await pulled;
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await syncSwitch(page).click();
  await expect(syncSwitch(page)).not.toBeChecked();
}

async function rewriteNote(page: Page, text: string) {
  await page.goto('/notes');
  await button(page, /^Levers/).click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill(text);
  await saved(page);
}

test('@sync a bank with an image, an attempt and notes reach another device', async ({
  page,
  otherDevice,
}) => {
  await page.goto('/');
  await createBank(page, 'Anatomy');
  await button(page, 'New question').click();
  await field(page, 'Question').fill('Name this bone');
  const chooser = page.waitForEvent('filechooser');
  await chooseFromMenu(page, 'Add image', 'Choose from library');
  await (await chooser).setFiles('apps/mobile/assets/icon.png');
  await expect(field(page, 'Question')).toHaveValue(/media:/);
  await field(page, 'Option A').fill('Femur');
  await field(page, 'Option B').fill('Tibia');
  await page.getByRole('checkbox', { name: 'Option A is correct' }).click();
  await button(page, 'Save').click();
  await startPractice(page);
  await answerChoice(page, 'B. Tibia', 'Wrong');

  await page.goto('/notes');
  await chooseFromMenu(page, 'New note', 'Paper note');
  await button(page, 'Add text box').click();
  await field(page, 'Text box').fill('Longest bone');
  await saved(page);
  await page.goto('/notes');
  await chooseFromMenu(page, 'New note', 'Rich note');
  await field(page, 'Title').fill('Levers');
  await field(page, 'Note').fill('First draft');
  await saved(page);

  await page.goto('/');
  const email = await signUp(page);
  await syncOnce(page);
  await otherDevice.goto('/');
  await signIn(otherDevice, email);
  await syncOnce(otherDevice);

  await otherDevice.goto('/review?segment=history');
  await button(otherDevice, /Name this bone/).click();
  await expect(otherDevice.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 1024);
  await otherDevice.goto('/notes');
  await button(otherDevice, /Longest bone/).click();
  await expect(button(otherDevice, 'Text box: Longest bone')).toBeVisible();

  await rewriteNote(page, 'Written on the first');
  await rewriteNote(otherDevice, 'Written on the second');
  for (const device of [page, otherDevice, page]) await syncOnce(device);
  await page.goto('/notes');
  await expect(button(page, /Written on the first/)).toContainText('Conflicted copy');
  await expect(button(page, /Written on the second/)).not.toContainText('Conflicted copy');
  await expectAccessible(page, 'conflicted-copy');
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

  await page.goto('/library');
  const landed = page.waitForResponse(
    (response) => response.request().postData()?.includes('"land"') ?? false,
  );
  await createBank(page, 'Private');
  await landed;

  await otherDevice.goto('/');
  const stranger = await signUp(otherDevice);
  await syncOnce(otherDevice);

  await page.goto('/me?page=account');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, stranger);
  await openMePage(page, 'Sync');
  await expect(syncSwitch(page)).not.toBeChecked();
  await syncSwitch(page).click();
  await expect(heading(page, 'Sync into this account?')).toBeVisible();
  await button(page, 'Cancel').click();

  await syncOnce(otherDevice);
  await otherDevice.goto('/library');
  await expect(button(otherDevice, 'Create a bank')).toBeVisible();
});
