// Who is signed in, and to which server. The account and ledger are kept so that they can be read offline.
import type { Account, LedgerPage } from '@aqb/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_SERVER } from '../device/addresses';

interface AccountState {
  /** Null for the default. */
  chosenServer: string | null;
  account: Account | null;
  ledger: LedgerPage | null;
}

export const useAccount = create<AccountState>()(
  persist((): AccountState => ({ chosenServer: null, account: null, ledger: null }), {
    name: 'account',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const useConnectivity = create(() => ({ online: true }));

export const serverOf = ({ chosenServer }: AccountState): string => chosenServer ?? DEFAULT_SERVER;

/** Why something that needs the server cannot be done now, in a few words. Null when it can. */
export function useUnavailableReason(): string | null {
  const signedIn = useAccount(({ account }) => account !== null);
  const { online } = useConnectivity();
  return !online ? 'You are offline.' : signedIn ? null : 'Sign in under Me → Account first.';
}

/** Takes in what a call said of the account, unless it has been left since. */
export function updateAccount(changes: Partial<Account>): void {
  const { account } = useAccount.getState();
  if (account && account.userId === (changes.userId ?? account.userId))
    useAccount.setState({ account: { ...account, ...changes } });
}
