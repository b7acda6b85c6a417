// OAuth's code flow with PKCE, and the sessions that it ends in.
import { OAUTH_CLIENT_ID, type SessionReply, type SessionRequest } from '@aqb/domain';
import OAuth2Server from '@node-oauth/oauth2-server';
import { and, eq, gt, lt } from 'drizzle-orm';

import { NOW, type Db } from '../../db/database';
import { sessions, signInAttempts, signInCodes } from '../../db/schema/accounts';
import { ApiFailure } from '../../failure';
import { readAccount } from '../accounts';
import { sha256 } from '../secrets';

const SESSION_DAYS = 90;
const CODE_SECONDS = 120;
const CLIENT = { id: OAUTH_CLIENT_ID, grants: ['authorization_code'] };

type FlowModel = Omit<OAuth2Server.AuthorizationCodeModel, 'getAccessToken'>;

function oauthServer(db: Db, redirectUri: string): OAuth2Server {
  const model: FlowModel = {
    getClient: async () => ({ ...CLIENT, redirectUris: [redirectUri] }),
    async saveAuthorizationCode(code, client, user) {
      const { authorizationCode, codeChallenge = '', expiresAt } = code;
      const codeHash = sha256(authorizationCode);
      await db
        .insert(signInCodes)
        .values({ codeHash, userId: user.id, codeChallenge, redirectUri, expiresAt });
      return { ...code, client, user };
    },
    async getAuthorizationCode(authorizationCode) {
      const [row] = await db
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.codeHash, sha256(authorizationCode)));
      return row && { ...row, authorizationCode, client: CLIENT, user: { id: row.userId } };
    },
    async revokeAuthorizationCode({ authorizationCode }) {
      const used = await db
        .delete(signInCodes)
        .where(eq(signInCodes.codeHash, sha256(authorizationCode)))
        .returning();
      return used.length > 0;
    },
    async saveToken(token, client, user) {
      const { accessToken, accessTokenExpiresAt: expiresAt = new Date() } = token;
      await db.insert(sessions).values({ tokenHash: sha256(accessToken), userId: user.id, expiresAt });
      return { accessToken, accessTokenExpiresAt: expiresAt, expiresAt, client, user };
    },
  };
  return new OAuth2Server({
    model: model as OAuth2Server.AuthorizationCodeModel,
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false },
    authorizationCodeLifetime: CODE_SECONDS,
    accessTokenLifetime: SESSION_DAYS * 86_400,
  });
}

/** Returns the address that carries a one-time code to the app. The caller has vetted `redirect_uri`. */
export async function issueCode(
  db: Db,
  userId: string,
  query: Record<string, string> & { redirect_uri: string },
): Promise<string> {
  const response = new OAuth2Server.Response();
  await oauthServer(db, query.redirect_uri).authorize(
    new OAuth2Server.Request({ method: 'GET', headers: {}, query }),
    response,
    { authenticateHandler: { handle: () => ({ id: userId }) } },
  );
  return response.get('location');
}

export async function openSession(
  db: Db,
  { code, codeVerifier, redirectUri }: SessionRequest,
): Promise<SessionReply> {
  // The library reads OAuth's form post, and the API takes JSON.
  const request = new OAuth2Server.Request({
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'transfer-encoding': 'chunked' },
    query: {},
    body: {
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    },
  });
  const token = await oauthServer(db, redirectUri)
    .token(request, new OAuth2Server.Response())
    .catch((error: OAuth2Server.OAuthError) => {
      throw error.code < 500 ? new ApiFailure('signed_out', 'The sign-in did not finish. Try again.') : error;
    });
  const account = await readAccount(db, token.user.id);
  return { token: token.accessToken, expiresAt: token.expiresAt.toISOString(), account };
}

export async function findSessionUser(db: Db, token: string): Promise<string | undefined> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sha256(token)), gt(sessions.expiresAt, NOW)));
  return session?.userId;
}

export async function closeSession(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, sha256(token)));
}

export async function forgetExpiredSignIns(db: Db): Promise<void> {
  for (const table of [sessions, signInCodes, signInAttempts]) {
    await db.delete(table).where(lt(table.expiresAt, NOW));
  }
}
