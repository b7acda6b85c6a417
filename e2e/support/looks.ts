// Checks of how the screen on show looks, in light and in dark.
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

async function showIn(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function expectNoSeriousFaults(page: Page, onlyRule?: string) {
  // The app has no frames, so legacy mode spares axe a second page. Nor need it describe what passes.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  if (onlyRule) axe.withRules(onlyRule);
  // A toast may time out in the middle of the scan.
  const { violations } = await axe.exclude('[data-testid=toastAnimatedContainer]').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)),
  ).toEqual([]);
}

const CONTROLS =
  'button, input, textarea, [role=button], [role=checkbox], [role=menuitem], [role=radio], [role=switch], [role=tab]';

/** Every control in reach is 44 points each way and within the screen, unless its row scrolls sideways. */
export async function expectControlsToFit(page: Page) {
  const conflicts = (selector: string) => {
    const scrolls = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
    return (
      [...document.querySelectorAll(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[inert], [aria-hidden=true]'))
        // A strip of tape is as large as the learner drew it.
        .filter((control) => control.ariaLabel !== 'Peek under tape')
        .flatMap((control) => {
          const { width, height, left, right } = control.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          if (Math.round(Math.min(width, height)) < 44) return `${name} is ${width} × ${height}`;
          return (left < 0 || right > innerWidth) && !scrolls(control) ? `${name} is off the screen` : [];
        })
    );
  };
  await expect.poll(() => page.evaluate(conflicts, CONTROLS)).toEqual([]);
}

/** For a journey that sets its own size, or spends its time in sheets, which are the same at both sizes. */
export const onPhoneOnly = () =>
  test.skip(test.info().project.name !== 'phone', 'It proves no more on a tablet.');

/** With SCREENSHOTS set to a folder, saves `name` there in light and dark. Otherwise it does nothing. */
export async function takeScreenshots(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const scheme of ['dark', 'light'] as const) {
    await showIn(page, scheme);
    await page.screenshot({ path: join(folder, `${name}-${test.info().project.name}-${scheme}.png`) });
  }
}

/** Fails if a control does not fit or axe finds anything serious. Given a name, it takes that screen's screenshots too. */
export async function expectAccessible(page: Page, name?: string) {
  if (name) await takeScreenshots(page, name);
  await expectControlsToFit(page);
  // Both sizes have the same colours, so one of them is enough for the dark.
  if (test.info().project.name === 'phone') {
    await showIn(page, 'dark');
    await expectNoSeriousFaults(page, 'color-contrast');
  }
  await showIn(page, 'light');
  await expectNoSeriousFaults(page);
}
