// A study plan over several days, on a moved clock.
import type { Page } from '@playwright/test';

import {
  bankCard,
  button,
  expect,
  expectAccessible,
  heading,
  importBank,
  openMePage,
  openTab,
  radio,
  result,
  showBanks,
  signIn,
  signUp,
  takeScreenshots,
  test,
} from './support';

const DAY_MS = 86_400_000;
const FIRST_DAY = Math.floor(Date.now() / DAY_MS) * DAY_MS - 9.5 * DAY_MS;
const dateOf = (day: number) => new Date(FIRST_DAY + day * DAY_MS).toISOString().slice(0, 10);

const BANK = [
  'question,a,b,answer,folder',
  ...Array.from({ length: 40 }, (_, at) => `Is ${at + 1} a number?,Yes,No,A,${at < 6 ? 'Small' : 'Large'}`),
].join('\n');

test.use({ timezoneId: 'UTC' });

/** The app stays open, and comes back to the front on that day. */
async function goToDay(page: Page, day: number) {
  await page.clock.setSystemTime(FIRST_DAY + day * DAY_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Answers all of today's questions, the first six of the bank wrongly. */
async function study(page: Page, count: number) {
  await button(page, /^Study today’s questions/).click();
  for (let place = 1; place <= count; place++) {
    await expect(heading(page, `${place} of ${count}`)).toBeVisible();
    const isHard = await page
      .getByText(/^Is [1-6] a number/)
      .filter({ visible: true })
      .isVisible();
    await radio(page, isHard ? 'B. No' : 'A. Yes').click();
    await page.keyboard.press('Enter');
    await expect(result(page)).toBeVisible();
    await page.keyboard.press('Enter');
  }
  await button(page, 'Done').click();
}

/** How far the middle of the tallest bar in the first chart is from that of a day's label. */
function barOffset(page: Page, day: number) {
  const weekday = new Date(dateOf(day)).toLocaleDateString('en', { weekday: 'short', timeZone: 'UTC' });
  return page.getByRole('img', { name: /^Questions per day/ }).evaluate((chart, label) => {
    const parts = [...chart.querySelectorAll('div')];
    const middleOf = (part?: Element) => {
      const { left = NaN, width = 0 } = part?.getBoundingClientRect() ?? {};
      return left + width / 2;
    };
    const bar = parts.find(
      (part) => part.clientHeight > 50 && getComputedStyle(part).borderTopLeftRadius === '3px',
    );
    return Math.abs(middleOf(bar) - middleOf(parts.findLast((part) => part.textContent === label)));
  }, weekday);
}

test('@today @phone-only a plan says what to study each day, how ready the learner is, and the same on a second device', async ({
  page,
  otherDevice,
}) => {
  await page.clock.setSystemTime(FIRST_DAY);
  await importBank(page, 'Numbers', BANK);
  await showBanks(page);
  await button(page, /^Plan your study/).click();
  await page.getByLabel('Exam date').fill(dateOf(12));
  await page.getByRole('textbox', { name: 'Questions a day' }).fill('2');
  await expect(page.getByText(/cannot cover 40 unseen questions in time\. \d+ a day would/)).toBeVisible();
  await expectAccessible(page, 'plan-form');
  await page.getByRole('textbox', { name: 'Questions a day' }).fill('16');
  await button(page, 'Save plan').click();

  await expect(page.getByText('16 new · 12 days left')).toBeVisible();
  await study(page, 16);
  await expect(page.getByText('Done for today · 12 days left')).toBeVisible();
  await expect(bankCard(page, 'Numbers')).toContainText('10 known · 6 wrong · 24 unseen');
  await button(page, 'Readiness for Numbers').click();
  await expect(page.getByText(/^It is too early to say/)).toBeVisible();
  await button(page, 'Back').click();

  // Five missed days make no backlog.
  await goToDay(page, 6);
  const counts = await page.getByText(/^\d+ to review · \d+ new · 6 days left$/).textContent();
  const [reviews = 0, fresh = 0] = counts?.match(/\d+/g)?.map(Number) ?? [];
  expect(reviews + fresh).toBe(16);
  await expectAccessible(page, 'today');
  await study(page, 16);

  await goToDay(page, 8);
  await button(page, 'Readiness for Numbers').click();
  await expect(page.getByRole('group', { name: /^Today: \d+–\d+%$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^On the day.*: \d+–\d+%$/ })).toBeVisible();
  await expect(page.getByText(`${16 + fresh} of 40 questions`)).toBeVisible();
  await expectAccessible(page, 'readiness');
  await button(page, /^Small/).click();
  await expect(button(page, 'Start')).toBeVisible();
  await page.goto('/');
  const today = await page.getByText(/to review · .*4 days left$/).textContent();

  await openMePage(page, 'Statistics');
  await button(page, /^Bank/).click();
  await page.getByRole('radio', { name: 'Numbers' }).click();
  await expect(page.getByRole('group', { name: 'Answered: 16' })).toBeVisible();
  await takeScreenshots(page, 'week');
  await expect.poll(() => barOffset(page, 6)).toBeLessThan(2);
  // The clock goes back to before those answers.
  await goToDay(page, 5);
  await expect(page.getByRole('group', { name: 'Answered: 32' })).toBeVisible();

  await goToDay(page, 8);
  await otherDevice.clock.setSystemTime(FIRST_DAY + 8 * DAY_MS);
  await otherDevice.goto('/');
  await signIn(otherDevice, await signUp(page));
  for (const device of [page, otherDevice]) {
    await openMePage(device, 'Sync');
    await device.getByRole('switch', { name: 'Sync this device' }).click();
    await expect(device.getByText(/^Last synced/)).toBeVisible();
  }
  await openTab(otherDevice, 'Library');
  await expect(otherDevice.getByText(today ?? 'no plan')).toBeVisible();
});
