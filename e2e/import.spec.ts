// Filling a bank from files and pasted text, and getting it out again.
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  button,
  chooseFromMenu,
  chooseImportFile,
  expect,
  expectAccessible,
  heading,
  importBank,
  onPhoneOnly,
  test,
} from './support';

const row = (page: Page, text: RegExp) => page.getByRole('button', { name: text });

const PLANETS = [
  'Astronomy, week 3',
  'Question;Source;A;B;C;Answer;Remark',
  'Which planet is the largest?;p. 12;Mars;Jupiter;Venus;2;A gas giant',
  'Which planet is red?;p. 14;Mars;Jupiter;Venus;1;',
  'Which planet is the hottest?;p. 15;Mars;Jupiter;Venus;;',
  'Is 2*3*4 the number of hours in a day?;p. 20;Yes;No;;1;',
].join('\r\n');

test('a spreadsheet is mapped, reviewed, corrected over a reload, added and undone', async ({ page }) => {
  await page.goto('/import');
  await chooseImportFile(page, 'deck.apkg', 'PK');
  await expect(page.getByText(/Notes in Plain Text/)).toBeVisible();

  await chooseImportFile(page, 'Planets.csv', PLANETS);
  await button(page, 'Review questions').click();
  await expect(page.getByText('Choose what the answers mean first.')).toBeVisible();
  await page.getByRole('radio', { name: /1 is the first option/ }).click();
  await expectAccessible(page, 'import-columns');
  await row(page, /^Remark/).click();
  await page.getByRole('radio', { name: 'Explanation' }).click();
  await button(page, 'Review questions').click();

  await expect(page.getByText('B. Jupiter')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Accept Which planet is red?' }).click();
  await expect(button(page, 'Add 2')).toBeVisible();
  await expectAccessible(page, 'import-review');

  await row(page, /hottest.*No answer is given.*Line 5/).click();
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alert').getByText('Mark at least one option as correct.')).toBeVisible();
  await expectAccessible(page, 'import-draft');
  await page.getByRole('checkbox', { name: /\bC\b/ }).click();
  await button(page, 'Save draft').click();
  await expect(button(page, 'Add 3')).toBeVisible();

  await page.reload();
  await button(page, 'Add 3').click();
  await expect(heading(page, 'Planets')).toBeVisible();
  await expect(page.getByText('Is 2*3*4 the number of hours in a day?')).toBeVisible();
  await expect(page.getByText('Which planet is red?')).toBeHidden();

  await page.goto('/import');
  await expect(page.getByText(/3 questions to Planets/)).toBeVisible();
  await expectAccessible(page, 'import-material');
  await chooseFromMenu(page, 'Actions for Planets.csv', 'Undo import');
  await button(page, 'Move to Trash').click();
  await expect(page.getByText('Removed', { exact: true })).toBeVisible();
});

test('pasted text joins a bank without its duplicates, and the bank exports', async ({ page }) => {
  onPhoneOnly();
  await importBank(page, 'Space', 'question,a,b,answer,tags\nLargest planet?,Mars,Jupiter,B,planets');
  await page.goto('/import');
  await row(page, /^Paste text/).click();
  await page
    .getByRole('textbox', { name: 'Questions' })
    .fill('1. Largest planet?\nA. Jupiter\nB. Mars\nAnswer: A\n\n2. The Sun is a ___.\nAnswer: star');
  await expectAccessible(page, 'import-paste');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Existing bank' }).click();
  await row(page, /Bank and folder/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Space/ })
    .click();
  await button(page, 'Choose').click();
  await button(page, 'Review questions').click();
  await expect(row(page, /Largest planet.*Already in the bank/)).toBeVisible();
  await button(page, 'Add 1').click();

  await chooseFromMenu(page, 'Bank options', 'Export');
  await expect(button(page, 'Export 2 questions')).toBeVisible();
  await expectAccessible(page, 'export');
  const download = page.waitForEvent('download');
  await button(page, 'Export 2 questions').click();
  expect((await download).suggestedFilename()).toBe('Space.csv');
  const exported = await readFile(await (await download).path());

  await page.goto('/import');
  await chooseImportFile(page, 'Space.csv', exported);
  await button(page, 'Review questions').click();
  await expect(row(page, /Largest planet.*B\. Jupiter/)).toBeVisible();
  await expect(row(page, /The Sun is a.*star/)).toBeVisible();
});
