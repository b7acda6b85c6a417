// Signing in, the session token, files and sync, on the code that only phones run.
import { serve } from './network';

import { createHash } from 'node:crypto';

import { RECORD_FORMAT } from '@aqb/domain';
import { createBank } from '@aqb/storage';
import { getStateFromPath } from '@react-navigation/native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { setSession } from '../src/api/client';
import { downloadMedia, uploadFile } from '../src/api/media';
import { linking } from '../src/navigation/linking';
import { resumeAccount } from '../src/workflows/account';
import { useAccount, useConnectivity } from '../src/stores/account';
import { getDatabase } from '../src/stores/database';
import { watchServerReach } from '../src/workflows/connectivity';
import { turnSyncOn } from '../src/workflows/sync';
import { find, press, startApp, type } from './steps';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SERVER = 'https://study.example.org';
const account = { userId: 'u1', email: 'learner@example.org', isPro: false, proRenewsAt: null, balance: 0 };

test('signing in goes through the system browser, sync carries the token, and signing out removes it', async () => {
  const requests = serve({
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/session': () => ({ token: 'the-token', account }),
    'DELETE /auth/session': () => ({}),
    'GET /account': () => account,
    'GET /credits/ledger': () => ({ entries: [], next: null }),
    'GET /sync/pull': () => ({
      format: RECORD_FORMAT,
      now: Date.now(),
      reset: false,
      entries: [],
      cursor: '0',
      more: false,
    }),
    'POST /sync/push': ({ body }) =>
      JSON.parse(body).step === 'hold'
        ? { outcome: 'held', format: RECORD_FORMAT, refused: [], missingMedia: [] }
        : { outcome: 'landed', cursor: '0', missingMedia: [] },
  });
  const sent = (route) => requests.filter((request) => request.route === route);
  let asked;
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    asked = new URL(url).searchParams;
    return { type: 'success', url: `${returnUrl}?code=the-code&state=${asked.get('state')}` };
  });

  await startApp();
  await press('tab', 'Me');
  await press('button', /^Server/);
  await type('Address', 'study.example.org');
  await press('button', 'Check and save');
  await screen.findByText('Server saved');
  await press('button', 'Back');
  await press('button', /^Account/);
  await press('button', 'Sign in');
  await screen.findByText(account.email);

  const grant = JSON.parse(sent('POST /auth/session')[0].body);
  expect(grant).toMatchObject({ code: 'the-code', redirectUri: 'aiquestionbank://auth' });
  expect(createHash('sha256').update(grant.codeVerifier).digest('base64url')).toBe(
    asked.get('code_challenge'),
  );
  expect(JSON.parse(await getItemAsync('session'))).toEqual({ server: SERVER, token: 'the-token' });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'the-token',
  );

  await act(async () => {
    await getDatabase().write((tx) => createBank(tx, 1, 'Law'));
    await turnSyncOn(account.userId);
  });
  await waitFor(() => expect(sent('POST /sync/push').at(-1)?.body).toContain('"land"'));
  expect(sent('POST /sync/push')[0]).toMatchObject({
    body: expect.stringContaining('"Law"'),
    headers: { authorization: 'Bearer the-token' },
  });

  await press('button', 'Sign out');
  await find('heading', 'Sign out?');
  await press('button', 'Sign out');
  await find('button', 'Sign in');
  expect(await getItemAsync('session')).toBeNull();
});

test('the link that ends a sign-in, which Android also hands to the navigator, opens no screen', () => {
  expect(getStateFromPath('auth?code=the-code&state=s', linking.config)).toBeUndefined();
});

test('a token that outlived an uninstall is dropped without being sent', async () => {
  const requests = serve({});
  await setItemAsync('session', JSON.stringify({ server: SERVER, token: 'old' }));
  await resumeAccount();
  expect([await getItemAsync('session'), useAccount.getState().account, requests]).toEqual([null, null, []]);
});

test('a file goes up as a form part on disk, which is then removed, and comes down as bytes', async () => {
  const id = `media:${'a'.repeat(64)}.png`;
  const bytes = Uint8Array.of(0, 137, 255);
  let onDisk;
  const requests = serve({
    'POST /media': ({ body }) => void (onDisk = new File(body.getParts()[0].uri).bytesSync()),
    [`GET /media/${'a'.repeat(64)}.png`]: () => bytes,
  });
  setSession({ server: SERVER, token: 'the-token' }, jest.fn());

  await uploadFile('第一章.pdf', bytes, 'import');
  const [part] = requests[0].body.getParts();
  expect([...onDisk]).toEqual([...bytes]);
  expect(part).toMatchObject({ fieldName: 'file', name: '第一章.pdf' });
  expect(new File(part.uri).exists).toBe(false);
  // The native layer supplies the type and its boundary. Any other type makes Android refuse the request.
  expect(requests[0].headers['content-type']).toBeUndefined();

  expect([...(await downloadMedia(id))]).toEqual([...bytes]);
});

test('with no network, a server on this machine still counts as within reach, and any other does not', async () => {
  const requests = serve({ 'GET /health': () => ({ status: 'ok' }) });
  useAccount.setState({ account, chosenServer: SERVER });
  watchServerReach();
  await act(async () => {});
  await act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected: false }));
  expect([useConnectivity.getState().online, requests]).toEqual([false, []]);

  await act(async () => useAccount.setState({ chosenServer: 'http://localhost:4742' }));
  await waitFor(() => expect(useConnectivity.getState().online).toBe(true));
  expect(requests[0].url).toBe('http://localhost:4742/health');
});
