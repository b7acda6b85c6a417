// Signs in and out, and keeps the account up to date.
import { ApiError, Refusal } from '@aqb/domain';

import {
  endSession,
  fetchAccount,
  fetchHealth,
  fetchLedger,
  requestAccountDeletion,
  startSession,
} from '../api/account';
import { type Session, setSession } from '../api/client';
import { DEFAULT_SERVER } from '../device/addresses';
import { secrets } from '../device/secrets';
import { openSignInWindow } from '../device/sign-in-window';
import { serverOf, updateAccount, useAccount } from '../stores/account';
import { showError, showToast } from '../stores/toasts';
import { watchServerReach } from './connectivity';

const SESSION_KEY = 'session';

async function forgetSession(): Promise<void> {
  setSession(null, onSessionEnded);
  useAccount.setState({ account: null, ledger: null });
  await secrets.remove(SESSION_KEY);
}

function onSessionEnded(): void {
  void forgetSession();
  showToast('You were signed out.', { label: 'Sign in', onPress: () => void signIn().catch(showError) });
}

export const refreshAccount = async (): Promise<void> => updateAccount(await fetchAccount());

/** Loads the latest entries or, with `older`, those that follow the ones already here. */
export async function loadLedger({ older = false } = {}): Promise<void> {
  const { account, ledger } = useAccount.getState();
  const kept = older ? ledger : null;
  const page = await fetchLedger(kept?.next ?? undefined);
  if (useAccount.getState().account?.userId !== account?.userId) return;
  useAccount.setState({ ledger: { ...page, entries: [...(kept?.entries ?? []), ...page.entries] } });
}

/** Called once, at start. A signed-out app makes no request. */
export async function resumeAccount(): Promise<void> {
  watchServerReach();
  const stored = await secrets.read(SESSION_KEY).catch(() => null);
  // The token is in place before anything sees the account and calls the server.
  if (stored) setSession(JSON.parse(stored) as Session, onSessionEnded);
  await useAccount.persist.rehydrate();
  const { account } = useAccount.getState();
  if (stored && account) await refreshAccount().catch(() => undefined);
  // The iOS keychain outlives an uninstall, and a phone's backup leaves it behind.
  else if (stored || account) await forgetSession();
}

export async function signIn(): Promise<void> {
  const server = serverOf(useAccount.getState());
  if (!server) throw new Refusal('Enter your server’s address under Me → Server first.');
  const grant = await openSignInWindow(server);
  if (!grant) return;
  const { token, account } = await startSession(server, grant);
  await secrets.write(SESSION_KEY, JSON.stringify({ server, token }));
  setSession({ server, token }, onSessionEnded);
  useAccount.setState({ account, ledger: null });
}

/** Works offline too. The token is then only forgotten, and expires by itself. */
export async function signOut(): Promise<void> {
  const revoked = endSession().catch(() => undefined);
  await forgetSession();
  await revoked;
}

/** Removes all that the server holds of the account. The device keeps its own data. */
export async function deleteAccount(typedEmail: string): Promise<void> {
  if (typedEmail.toLowerCase() !== useAccount.getState().account?.email.toLowerCase())
    throw new Refusal('That is not this account’s email address.');
  await requestAccountDeletion();
  await forgetSession();
  showToast('Your account was deleted.');
}

async function checkServer(address: string): Promise<void> {
  const health = await fetchHealth(address).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    const hint = address.startsWith('https:') ? ' If it speaks plain HTTP, type http:// first.' : '';
    throw new Refusal(`No Ai Question Bank server answers at ${address}.${hint}`);
  });
  if (health.status !== 'ok')
    throw new Refusal('That address answers, but not as an Ai Question Bank server.');
}

/** Null goes back to the default. An account belongs to one server, so changing it signs out. */
export async function chooseServer(address: string | null): Promise<void> {
  if (address !== null) await checkServer(address);
  const state = useAccount.getState();
  if (state.account && serverOf(state) !== (address ?? DEFAULT_SERVER)) await signOut();
  useAccount.setState({ chosenServer: address });
}
