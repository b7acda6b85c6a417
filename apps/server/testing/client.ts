// A learner's side of the API, as the app does it.
import { createHash, randomUUID } from 'node:crypto';

import { API_PATHS, OAUTH_CLIENT_ID, PHONE_REDIRECT_URI, type SessionReply } from '@aqb/domain';

export const TEST_PASSWORD = 'correct horse battery';

export interface Reply<Body = unknown> {
  status: number;
  body: Body;
}

/** Sends a form as it is, and anything else as JSON. */
export async function send(method: string, url: string, token?: string, body?: unknown): Promise<Reply> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const repliedJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: repliedJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
  };
}

/** Fills in and posts the sign-in page. `grant` is what `POST /auth/session` takes. */
export async function submitSignIn(
  url: string,
  form: Record<string, string>,
  query: Record<string, string> = {},
) {
  const codeVerifier = randomUUID() + randomUUID();
  const parameters = {
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: PHONE_REDIRECT_URI,
    state: randomUUID(),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...query,
  };
  const response = await fetch(`${url}${API_PATHS.signInPage}?${new URLSearchParams(parameters)}`, {
    method: 'POST',
    body: new URLSearchParams({ password: TEST_PASSWORD, intent: 'sign-in', ...form }),
    redirect: 'manual',
  });
  const location = response.headers.get('location');
  const code = location && new URL(location).searchParams.get('code');
  const grant = { code, codeVerifier, redirectUri: parameters.redirect_uri };
  return { status: response.status, page: await response.text(), location, grant };
}

/** A new account, signed up through the real page. */
export async function signUpAt(urls: string[]): Promise<TestUser> {
  const [url = ''] = urls;
  const { grant } = await submitSignIn(url, { email: `${randomUUID()}@example.com`, intent: 'sign-up' });
  const { token, account } = (await send('POST', url + API_PATHS.session, undefined, grant))
    .body as SessionReply;
  return userAt(urls, token, account);
}

/** Each call goes to the next of the instances. `urls` is read anew each time, so it may change on a restart. */
export function userAt(urls: string[], token: string, { userId, email }: { userId: string; email: string }) {
  let calls = 0;
  const nextUrl = () => urls[calls++ % urls.length] ?? '';
  const call = (method: string) => (path: string, body?: unknown) =>
    send(method, nextUrl() + path, token, body);
  return {
    email,
    token,
    userId,
    get: call('GET'),
    post: call('POST'),
    delete: call('DELETE'),
    upload(fileName: string, content: string | Uint8Array, purpose = 'sync') {
      const form = new FormData();
      form.append('file', new Blob([Buffer.from(content)]), fileName);
      return call('POST')(`${API_PATHS.media}?purpose=${purpose}`, form);
    },
  };
}
export type TestUser = ReturnType<typeof userAt>;
