// The frame of the app: first start, tabs and addresses, workspaces, and starting offline.
import { button, expect, expectAccessible, heading, openTab, test } from './support';

test('Back, a reload and a restart keep the place and the appearance', async ({ launchProfile }) => {
  let page = await launchProfile();
  await page.goto('/');
  await openTab(page, 'Me');
  await expectAccessible(page, 'me');
  await button(page, 'About').click();
  await expectAccessible(page, 'about');
  if (test.info().project.name === 'phone') {
    await page.goBack();
    await expect(heading(page, 'About')).toBeHidden();
  }

  await button(page, /^Appearance/).click();
  await expectAccessible(page, 'appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await openTab(page, 'Notes');
  await expect(page).toHaveURL('/notes');
  await page.goBack();
  await expect(heading(page, 'Appearance')).toBeVisible();

  await page.context().close();
  page = await launchProfile();
  await page.goto('/');
  await expect(heading(page, 'Library')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
