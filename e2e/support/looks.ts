// Checks of how the screen on show looks, in light and in dark.
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

async function showIn(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function expectNoSeriousFaults(axe: AxeBuilder) {
  // The app has no frames, and this mode spares axe a second page.
  axe.setLegacyMode();
  // A toast may be fading at any moment, and its contrast with it.
  const { violations } = await axe.exclude('[data-testid=toastAnimatedContainer]').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)),
  ).toEqual([]);
}

/** With SCREENSHOTS set to a folder, saves `name` there in light and dark. Otherwise it does nothing. */
export async function takeScreenshots(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const scheme of ['dark', 'light'] as const) {
    await showIn(page, scheme);
    await page.screenshot({ path: join(folder, `${name}-${test.info().project.name}-${scheme}.png`) });
  }
}

/** Fails if axe finds anything serious. Given a name, it takes that screen's screenshots too. */
export async function expectAccessible(page: Page, name?: string) {
  if (name) await takeScreenshots(page, name);
  await showIn(page, 'dark');
  await expectNoSeriousFaults(new AxeBuilder({ page }).withRules('color-contrast'));
  await showIn(page, 'light');
  await expectNoSeriousFaults(new AxeBuilder({ page }));
}
