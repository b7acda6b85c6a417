// Shows the server's own sign-in page in the system browser, with PKCE.
import { API_PATHS, OAUTH_CLIENT_ID, Refusal, type SessionRequest } from '@aqb/domain';
import { AuthRequest } from 'expo-auth-session';

import { SIGN_IN_RETURN as redirectUri } from './addresses';

/** Null when the learner closes the page. */
export async function openSignInWindow(server: string): Promise<SessionRequest | null> {
  const request = new AuthRequest({ clientId: OAUTH_CLIENT_ID, redirectUri, usePKCE: true });
  const result = await request.promptAsync({ authorizationEndpoint: server + API_PATHS.signInPage });
  if (result.type === 'error')
    throw new Refusal(result.error?.description ?? 'Signing in did not work. Try again.');
  if (result.type !== 'success') return null;
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri };
}
