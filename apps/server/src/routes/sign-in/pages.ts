// The two pages of the sign-in window.
import { createHash } from 'node:crypto';

import { MIN_PASSWORD_LENGTH } from '@aqb/domain';

const STYLE = `
  :root { color-scheme: light dark; --page: #f2f2f7; --card: #fff; --text: #000; --soft: #636368;
    --line: #8e8e93; --accent: #0066d6; --fill: #0066d6; --wrong: #c4261d; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #000; --card: #1c1c1e; --text: #fff; --soft: #a1a1a6; --line: #6e6e73;
      --accent: #4da3ff; --wrong: #ff7b72; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.4 system-ui, sans-serif; }
  main { max-width: 26rem; margin: 0 auto; padding: 32px 16px; }
  h1 { margin: 0; font-size: 1.5rem; text-align: center; }
  p { margin: 8px 0 24px; color: var(--soft); font-size: 0.9375rem; text-align: center; }
  form { display: grid; gap: 8px; padding: 16px; border-radius: 12px; background: var(--card); }
  label { font-size: 0.9375rem; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; border-radius: 12px; font: inherit; }
  input { margin-bottom: 8px; padding: 0 12px; border: 1px solid var(--line); background: none; color: inherit; }
  button { border: 1px solid var(--accent); background: none; color: var(--accent); font-weight: 600; cursor: pointer; }
  button:first-of-type { border: 0; background: var(--fill); color: #fff; }
  button:active { opacity: 0.7; }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
  [role='alert'] { margin: 0 0 8px; color: var(--wrong); text-align: start; }
  form + p { margin-top: 16px; font-size: 0.8125rem; }
`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>Ai Question Bank</h1>${body}</main>
</html>`;

/** The form posts to the page's own address, so OAuth's parameters come along. */
export const signInPage = (email = '', problem?: string): string =>
  page(
    'Sign in',
    `<p>An account adds AI and sync. Your banks and notes stay on your device.</p>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" inputmode="email" autocomplete="username" autocapitalize="none"
    spellcheck="false" required value="${escapeHtml(email)}">
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required
    minlength="${MIN_PASSWORD_LENGTH}">
  ${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
  <button name="intent" value="sign-in">Sign in</button>
  <button name="intent" value="sign-up">Create account</button>
</form>
<p>New here? Choose a password of ${MIN_PASSWORD_LENGTH} or more characters, then create your account.
If you have lost your password, whoever runs this server can reset it.</p>`,
  );

export const problemPage = (problem: string): string => page('Sign in', `<p>${escapeHtml(problem)}</p>`);

/** The message that expo-web-browser waits for in the window that opened this one, on the same origin only. */
const HAND_BACK = `opener?.postMessage(
  { url: location.href, expoSender: new URLSearchParams(location.search).get('state') }, location.origin);`;

export const CALLBACK_PAGE = page(
  'Signed in',
  `<p>You can close this window and return to the app.</p><script>${HAND_BACK}</script>`,
);

/** Browsers apply `form-action` to the redirect after the post too, so it names where the app listens. */
export const pagePolicy = (formTargets: string[]): string =>
  [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'img-src data:',
    `script-src 'sha256-${createHash('sha256').update(HAND_BACK).digest('base64')}'`,
    `form-action 'self' ${formTargets.join(' ')}`,
    "frame-ancestors 'none'",
  ].join('; ');
