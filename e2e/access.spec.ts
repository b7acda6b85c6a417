// Reach and size of controls on the smallest screen, and use by keyboard alone.
import type { Locator, Page } from '@playwright/test';

import {
  button,
  expect,
  expectControlsToFit,
  heading,
  importBank,
  onPhoneOnly,
  openMePage,
  openTab,
  questionRows,
  radio,
  result,
  startPractice,
  test,
} from './support';

const QUESTIONS = `question,a,b,answer,tags,folder
Why is the sky blue?,,,Short waves scatter most.,light,Optics
Which planet is the largest?,Mars,Jupiter,B,planets,Astronomy`;

/** Presses Tab until the control has the focus. */
async function tabTo(page: Page, control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressByKeyboard(page: Page, control: Locator) {
  await tabTo(page, control);
  await expect(control, 'the focus shows').not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Enter');
}

test('controls are large enough and in reach on a screen 320 wide', async ({ page }) => {
  onPhoneOnly();
  await page.setViewportSize({ width: 320, height: 568 });
  await importBank(page, 'Science', QUESTIONS);
  const expectScreen = async (landmark: Locator) => {
    await landmark.waitFor();
    await expectControlsToFit(page);
  };

  await expectScreen(questionRows(page, 'sky'));
  await questionRows(page, 'planet').click();
  await expectScreen(button(page, 'Hide answer'));
  await button(page, 'Edit question').click();
  await expectScreen(button(page, 'Save'));
  await expect(heading(page, 'Edit question'), 'on one line').toHaveCSS('height', '22px');
  await button(page, 'Back').click();
  await button(page, 'Hide answer').waitFor();
  await button(page, 'Back').click();
  await startPractice(page);
  await expectScreen(button(page, /^AI grade/));
  await button(page, 'Show answer').click();
  await expectScreen(button(page, 'Wrong'));
  await button(page, 'Wrong').click();
  await expectScreen(result(page));

  await page.goto('/review');
  await expectScreen(questionRows(page, 'sky'));
  await openTab(page, 'Notes');
  await expectScreen(heading(page, 'No notes yet'));
  await openMePage(page, 'Statistics');
  await expectScreen(page.getByText('Questions per day'));
});

test('a keyboard alone searches, edits, saves and answers', async ({ page }) => {
  await importBank(page, 'Science', QUESTIONS);
  await tabTo(page, page.getByRole('searchbox', { name: 'Search questions' }));
  await page.keyboard.type('largest');
  await expect(questionRows(page)).toHaveCount(1);

  await pressByKeyboard(page, page.getByRole('button', { name: /Which planet/ }));
  await pressByKeyboard(page, button(page, 'Edit question'));
  await tabTo(page, page.getByRole('textbox', { name: 'Question', exact: true }));
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('Name the largest planet.');
  await page.keyboard.press('Control+Enter');
  await button(page, 'Hide answer').waitFor();
  await pressByKeyboard(page, button(page, 'Back'));
  await expect(questionRows(page, 'Name the')).toBeVisible();

  await pressByKeyboard(page, button(page, 'Practise'));
  await pressByKeyboard(page, button(page, 'Start'));
  await radio(page, 'B. Jupiter').waitFor();
  await page.keyboard.press('b');
  await expect(radio(page, 'B. Jupiter')).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(result(page)).toContainText('Right');
});
