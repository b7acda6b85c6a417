// Steps that make a bank and its questions, which most journeys start with.
import { expect, type Page } from '@playwright/test';

import { button, chooseFromMenu, heading } from './steps';

/** From the Library's list of banks. Ends with the new bank open. */
export async function createBank(page: Page, name: string) {
  await chooseFromMenu(page, 'Add to library', 'New bank');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await button(page, 'Create').click();
  await expect(heading(page, name)).toBeVisible();
}

/** Shows the list of banks, which a tablet never hides. */
export async function showBanks(page: Page) {
  await expect(heading(page, 'Library').or(button(page, 'Back')).first()).toBeVisible();
  if (!(await heading(page, 'Library').isVisible())) await button(page, 'Back').click();
}

export const bankCard = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }), hasText: /\d questions? ·/ });

export async function openBank(page: Page, name: string) {
  await showBanks(page);
  await bankCard(page, name).click();
  await expect(heading(page, name)).toBeVisible();
}

/** The rows of the list of questions on show, or those that hold some text. */
export const questionRows = (page: Page, text?: string | RegExp) =>
  page.getByTestId('question-row').filter({ hasText: text, visible: true });

/** From a list of questions, through the reader. */
export async function editQuestion(page: Page, text: string) {
  await questionRows(page, text).click();
  await button(page, 'Edit question').click();
  await expect(heading(page, 'Edit question')).toBeVisible();
}

/** The first option is the right one. */
type TypedQuestion = { stem: string } & (
  { options: [string, string] } | { accepted: string } | { reference: string }
);

/** From an open bank, through the editor and back. */
export async function addQuestion(page: Page, question: TypedQuestion) {
  const fill = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await button(page, 'New question').click();
  await fill('Question', question.stem);
  if ('options' in question) {
    await fill('Option A', question.options[0]);
    await fill('Option B', question.options[1]);
    await page.getByRole('checkbox', { name: 'Option A is correct' }).click();
  } else if ('accepted' in question) {
    await page.getByRole('radio', { name: 'Fill in the blank' }).click();
    await fill('Blank 1, accepted answer 1', question.accepted);
  } else {
    await page.getByRole('radio', { name: 'Open-ended' }).click();
    await fill('Reference answer', question.reference);
  }
  await button(page, 'Save').click();
  await expect(button(page, 'New question')).toBeVisible();
}
