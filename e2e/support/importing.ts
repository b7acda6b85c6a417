// Fills banks through the import screens, which is how browser tests get their questions.
import { expect, type Page } from '@playwright/test';

import { button, heading } from './steps';

/** On the Import material screen, picks files, each given as its name and content. */
export async function chooseImportFiles(page: Page, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a file/ }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

export const chooseImportFile = (page: Page, name: string, content: string | Uint8Array) =>
  chooseImportFiles(page, { [name]: content });

/**
 * Makes a bank in the current workspace from CSV text, and ends on that bank's detail. Columns are known by
 * name: `question,a,b,c,d,answer,explanation,tags,folder`. A row without options is open-ended, or a
 * fill-in if its question has `___`.
 */
export async function importBank(page: Page, name: string, csv: string) {
  await page.goto('/import');
  await chooseImportFile(page, 'questions.csv', csv);
  await page.getByRole('textbox', { name: 'Bank name' }).fill(name);
  await button(page, 'Review questions').click();
  await button(page, /^Add [1-9]/).click();
  await expect(heading(page, name)).toBeVisible();
}
