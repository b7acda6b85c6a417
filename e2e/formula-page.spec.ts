// The page that a phone's WebView loads for formulas, run in Chromium with the WebView's side played by the test.
import { createRequire } from 'node:module';

import katex from 'katex';

import type { PageMessage } from '../apps/mobile/src/device/formula/page';
import { expect, test } from './support';

test('@banks the formula page shows what it is sent, and reports its height and taps', async ({
  page,
  context,
}) => {
  // The app's files are CommonJS to Node.
  const require = createRequire(import.meta.url);
  await require('../apps/mobile/generate').generateFiles();
  const { FORMULA_PAGE } = require('../apps/mobile/src/device/formula/page');

  const messages: PageMessage[] = [];
  const height = () => messages.flatMap((message) => ('height' in message ? [message.height] : [])).at(-1);
  await context.setOffline(true);
  await page.exposeFunction('toApp', (data: string) => messages.push(JSON.parse(data)));
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.toApp }');
  await page.setContent(FORMULA_PAGE);
  await expect.poll(() => messages).toContainEqual({ ready: true });

  const look = { '--size': '15px', '--line': '22px', '--face': 'Inter', '--text': 'rgb(1, 2, 3)' };
  const send = (target: 'document' | 'window', html: string) =>
    page.evaluate(([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })), [
      target,
      JSON.stringify({ html, look }),
    ] as const);

  await test.step('as Android delivers it', async () => {
    await send('document', '<p>one line</p>');
    await expect.poll(height).toBe(22);
    await expect(page.getByText('one line')).toHaveCSS('color', 'rgb(1, 2, 3)');
  });

  await test.step('as iOS delivers it', async () => {
    const formula = katex.renderToString('\\frac{a}{b}', { displayMode: true });
    await send('window', `<p>${formula}<a href="#" data-link="https://example.org">source</a></p>`);
    await expect.poll(height).toBeGreaterThan(50);
    const loadedFonts = () =>
      page.evaluate(() =>
        [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
      );
    await expect.poll(loadedFonts).toContain('KaTeX_Math');
  });

  await page.getByRole('link', { name: 'source' }).click();
  await expect.poll(() => messages).toContainEqual({ link: 'https://example.org' });
  expect(page.url()).toBe('about:blank');

  await test.step('a formula that cannot wrap shrinks to fit', async () => {
    await page.setViewportSize({ width: 260, height: 400 });
    await send(
      'window',
      `<p>${katex.renderToString(`\\frac{${'x+'.repeat(12)}1}{2}`, { displayMode: true })}</p>`,
    );
    await page.evaluate(() => document.fonts.ready);
    await expect
      .poll(async () => (await page.locator('.katex-base').boundingBox())?.width)
      .toBeLessThanOrEqual(260);
  });
});
