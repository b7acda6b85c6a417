import {
  answerPrompt,
  button,
  expect,
  expectAccessible,
  importBank,
  onPhoneOnly,
  openMePage,
  openTab,
  questionRows,
  signUp,
  test,
} from './support';
import { operate } from './support/server';

test('@check-12 a sandbox purchase raises the balance and joins the ledger', async ({ page, context }) => {
  await page.goto('/');
  await openMePage(page, 'Account');
  await expectAccessible(page, 'account-signed-out');
  await signUp(page);
  await button(page, 'Store').click();
  const store = page.getByRole('dialog', { name: 'Store' });

  await button(page, 'Buy Credit pack').click();
  await button(page, 'Cancel').click();
  await expect(store).toContainText('You have 0 credits');
  await expectAccessible(page, 'store');

  await button(page, 'Buy Credit pack').click();
  await button(page, 'Confirm').click();
  await expect(store).toContainText('You have 1,200 credits');
  await button(page, 'Subscribe to Premium').click();
  await button(page, 'Confirm').click();
  await expect(store).toContainText('You have 5,700 credits');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Purchases restored')).toBeVisible();
  await store.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('+1,200')).toBeVisible();
  await expect(page.getByText('+4,500')).toBeVisible();
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  await expectAccessible(page, 'account');

  await button(page, 'Stop Premium').click();
  await button(page, 'Stop renewing').click();
  await expect(page.getByText('Ends with this period')).toBeVisible();
  await button(page, 'Store').click();
  await button(page, 'Resume Premium').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Premium will renew again')).toBeVisible();
  await expect(store).toContainText('You have 5,700 credits');

  await context.route(/\/(account|credits\/ledger)$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Shown as it last stood')).toBeVisible();
  await expect(page.getByText('+1,200')).toBeVisible();
});

test('feedback waits for a sign-in, a server is named as people type it, and an account changes its password and is deleted', async ({
  page,
}) => {
  onPhoneOnly();
  await importBank(page, 'Law', 'question,answer\nWhat is a tort?,A civil wrong.');
  await openMePage(page, 'Feedback');
  await page.getByRole('textbox').fill('More <b>contrast</b>, please');
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page, 'feedback');

  const email = await signUp(page);
  await openMePage(page, 'Server');
  await page.getByRole('textbox', { name: 'Address' }).fill('my server');
  await button(page, 'Check and save').click();
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await expectAccessible(page, 'server');
  await page.getByRole('textbox', { name: 'Address' }).fill(new URL(page.url()).host);
  await button(page, 'Check and save').click();
  await expect(page.getByText('Server saved')).toBeVisible();

  await openMePage(page, 'Account');
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('a wrong guess');
  for (const name of ['New password', 'New password again'])
    await page.getByLabel(name, { exact: true }).fill('a new password');
  await button(page, 'Save').click();
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await expectAccessible(page, 'password');
  await page.getByLabel('Current password').fill('correct horse battery');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Password changed/)).toBeVisible();

  await openMePage(page, 'Feedback');
  await button(page, 'Send').click();
  await expect(page.getByText('Your feedback was sent')).toBeVisible();
  expect((await operate('feedback')).stdout).toMatch(new RegExp(`${email}[^@]*More <b>contrast</b>, please`));

  await openMePage(page, 'Account');
  await button(page, 'Delete account').click();
  await answerPrompt(page, 'other@example.com', 'Delete');
  await expect(page.getByText('not this account’s email')).toBeVisible();
  await answerPrompt(page, email, 'Delete');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(operate('grant', email, '1')).rejects.toThrow(email);
  await openTab(page, 'Library');
  await expect(questionRows(page, 'tort')).toBeVisible();
});
