// The frame of the app: first start, tabs and addresses, workspaces, and starting offline.
import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  answerPrompt,
  bankCard,
  button,
  chooseFromMenu,
  createBank,
  expect,
  expectAccessible,
  heading,
  onPhoneOnly,
  openTab,
  takeScreenshots,
  test,
} from './support';

test('a fresh install has no banks and no notes @check-1', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'No banks yet')).toBeVisible();
  await expect(button(page, 'Create a bank')).toBeVisible();
  await expect(button(page, 'Import material')).toBeVisible();
  await expectAccessible(page, 'empty-library');
  await openTab(page, 'Notes');
  await expect(heading(page, 'No notes yet')).toBeVisible();
});

test('the fonts draw typed signs one by one, as a phone cannot switch ligatures off', async ({ page }) => {
  onPhoneOnly();
  await page.goto('/');
  await expect(heading(page, 'No banks yet')).toBeVisible();
  await page.evaluate(() => {
    document.body.insertAdjacentHTML('afterbegin', '<p id="signs">a => b -> c != d === 3x4</p>');
  });
  const signs = page.locator('#signs');
  for (const family of ['Inter_400Regular', 'JetBrainsMono_400Regular']) {
    const drawnWith = (ligatures: string) =>
      signs.screenshot({ style: `#signs { font: 20px ${family}; font-variant-ligatures: ${ligatures} }` });
    expect(await drawnWith('normal'), family).toEqual(await drawnWith('none'));
  }
});

test('Back, a reload and a restart keep the place and the appearance', async ({ launchProfile }) => {
  let page = await launchProfile();
  await page.goto('/');
  await openTab(page, 'Me');
  await expectAccessible(page, 'me');
  await button(page, 'About').click();
  await expectAccessible(page, 'about');
  await page.goBack();
  await expect(heading(page, 'About')).toBeHidden();

  await button(page, /^Appearance/).click();
  await expectAccessible(page, 'appearance');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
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

test('workspaces are created, renamed, switched and deleted by typing the name', async ({ page }) => {
  onPhoneOnly();
  await page.goto('/');
  await createBank(page, 'Physics');
  await openTab(page, 'Notes');
  await button(page, 'Workspace: My studies').click();
  await button(page, 'New workspace').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await answerPrompt(page, '   ', 'Create');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await expectAccessible(page, 'workspace-name');
  await answerPrompt(page, 'Anatomy', 'Create');
  await expect(button(page, 'Workspace: Anatomy')).toBeVisible();
  await expect(heading(page, 'Notes')).toBeVisible();

  // The bank that was open belongs to the other workspace.
  await openTab(page, 'Library');
  await expect(heading(page, 'No banks yet')).toBeVisible();
  await expect(heading(page, 'Physics')).toBeHidden();

  await page.reload();
  await button(page, 'Workspace: Anatomy').click();
  await button(page, 'Actions for Anatomy').click();
  await expectAccessible(page, 'workspace-menu');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Actions for Anatomy')).toBeFocused();
  await chooseFromMenu(page, 'Actions for Anatomy', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Medicine');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: /Medicine/ })).toBeChecked();
  await expectAccessible(page, 'workspaces');

  await chooseFromMenu(page, 'Actions for Medicine', 'Delete');
  await answerPrompt(page, 'Anatomy', 'Delete');
  await expect(page.getByRole('alert')).toHaveText('Type the name of the workspace to delete it.');
  await answerPrompt(page, 'Medicine', 'Delete');
  await expect(button(page, 'Workspace: My studies')).toBeVisible();
  await takeScreenshots(page, 'workspace-deleted');
  await button(page, 'Undo').click();

  await button(page, 'Workspace: Medicine').click();
  await page.mouse.click(300, 60);
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Workspace: Medicine').click();
  await page.getByRole('radio', { name: /My studies/ }).click();
  await expect(bankCard(page, 'Physics')).toBeVisible();
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a new version is offered, and the app starts with the server stopped @storage', async ({
    page,
    startOwnServer,
  }) => {
    const build = test.info().outputPath('web');
    await cp('dist/web', build, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const server = await startOwnServer({ WEB_DIR: build });
    await page.goto(server.url);
    await button(page, 'Workspace: My studies').click();
    await button(page, 'New workspace').click();
    await answerPrompt(page, 'On the train', 'Create');
    await expect(button(page, 'Workspace: On the train')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

    await appendFile(join(build, 'service-worker.js'), '// The next version.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
    await expect(button(page, 'Workspace: On the train')).toBeVisible();

    const health = await page.goto(`${server.url}/health`);
    expect(health.headers()['content-type']).toContain('json');

    await server.stop();
    await page.goto(`${server.url}/notes`);
    await expect(heading(page, 'Notes')).toBeVisible();
    await expect(button(page, 'Workspace: On the train')).toBeVisible();
  });
});
