// A deck from Anki leaves again: to a friend, on paper, and for Moodle.
import { readFile } from 'node:fs/promises';

import { ankiPackage, CLOZE } from '../packages/formats/testing/anki-package';
import {
  button,
  chooseFromMenu,
  chooseImportFile,
  expect,
  expectAccessible,
  heading,
  questionRows,
  test,
} from './support';

const PICTURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const DECK = ankiPackage(
  [
    { values: ['Name this lens.<br><img src="lens.png">', 'Convex'], deck: 'Optics' },
    { values: ['\\(1/f\\) is the {{c1::power}} of a lens.', ''], type: CLOZE, deck: 'Optics' },
  ],
  { 'lens.png': PICTURE },
);

async function importAs(page, bank, name, content) {
  await page.goto('/import');
  await chooseImportFile(page, name, content);
  await page.getByRole('textbox', { name: 'Bank name' }).fill(bank);
  await button(page, 'Review questions').click();
  await button(page, 'Add 2').click();
  await expect(heading(page, bank)).toBeVisible();
}

async function downloaded(page, action) {
  const download = page.waitForEvent('download');
  await button(page, action).click();
  return { name: (await download).suggestedFilename(), bytes: await readFile(await (await download).path()) };
}

test(
  'a bank is shared, printed and exported with its picture',
  { tag: '@phone-only' },
  async ({ page, otherDevice: friend }) => {
    await importAs(page, 'Lenses', 'lenses.apkg', DECK);
    const choose = async (way) => {
      await chooseFromMenu(page, 'Bank options', 'Share or print');
      await page.getByRole('radio', { name: way }).click();
    };

    await choose(/^Share/);
    const shared = await downloaded(page, 'Share 2 questions');
    expect(shared.name).toBe('Lenses.aqbank');

    await choose(/^Moodle XML/);
    expect((await downloaded(page, 'Export 2 questions')).bytes.toString()).toContain(
      PICTURE.toString('base64'),
    );

    await choose(/^Print or PDF/);
    await page.getByRole('radio', { name: 'After each' }).click();
    await expectAccessible(page, 'share-or-print');
    await button(page, 'Print 2 questions').click();
    const paper = page.frameLocator('iframe[title="Page to print"]');
    await expect(paper.locator('.answer')).toHaveText(['Convex', 'power']);
    await expect(paper.locator('.katex')).toHaveCount(1);
    await expect(paper.locator('img')).toHaveJSProperty('naturalWidth', 1);
    await expect(page.getByRole('dialog')).toBeHidden();

    await importAs(friend, 'From a friend', shared.name, shared.bytes);
    await questionRows(friend, /Name this lens/).click();
    await expect(friend.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 1);
  },
);
