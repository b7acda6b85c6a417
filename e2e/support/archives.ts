// Restoring an export, which is also the quick way to a library with images, attempts and notes.
import { expect, type FileChooser, type Page } from '@playwright/test';

import { button } from './steps';

/** The bank Physics with three questions, three attempts, the rich note Lenses and a paper note. */
export const SAMPLE_EXPORT = 'packages/storage/fixtures/format-1/export.zip';

type Picked = Parameters<FileChooser['setFiles']>[0];

/** On the Storage page. */
export async function pickExport(page: Page, file: Picked) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Restore an export/).click();
  await (await chooser).setFiles(file);
}

export async function restoreExport(page: Page, file: Picked) {
  await page.goto('/me?page=storage');
  await pickExport(page, file);
  await button(page, 'Restore').click();
  await expect(page.getByText('You now have 1 bank, 3 questions')).toBeVisible();
}
