// Me → Account: who is signed in, their credits and where those went.
import { type Account, counted } from '@aqb/domain';
import { format } from 'date-fns/format';
import { useCallback, useEffect, useState } from 'react';

import { endSubscription } from '../../../api/store';
import { Banner, ListRow, Loading, RowGroup, Screen, ScrollBody } from '../../../components/kit';
import { SignInPrompt } from '../../../components/account/sign-in-prompt';
import { useAction } from '../../../hooks/use-action';
import { deleteAccount, loadLedger, refreshAccount, signOut } from '../../../workflows/account';
import { updateAccount, useAccount, useConnectivity } from '../../../stores/account';
import { openStore } from '../../../stores/store-sheet';
import { askForName, askToConfirm } from '../../../stores/dialogs';
import { describeError } from '../../../stores/toasts';
import { LedgerList } from './ledger-list';
import { PasswordSheet } from './password-sheet';

export const useAccountLabel = () =>
  useAccount(({ account }) => (account ? counted(account.balance, 'credit') : 'Signed out'));

export function AccountPage() {
  const account = useAccount((state) => state.account);
  return (
    <Screen title="Account">
      {account ? (
        <AccountDetails account={account} />
      ) : (
        <SignInPrompt icon="user" message="An account adds AI and sync. Everything else works without one." />
      )}
    </Screen>
  );
}

async function confirmSignOut() {
  const message = 'Your banks, attempts and notes stay on this device.';
  if (await askToConfirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
}

async function confirmCancelling() {
  const message = 'It lasts to the end of this period, and you keep your credits.';
  const question = { title: 'Stop Premium?', message, confirmLabel: 'Stop renewing', destructive: true };
  if (await askToConfirm(question)) updateAccount(await endSubscription());
}

const confirmDeleting = ({ email, balance }: Account) =>
  askForName({
    title: 'Delete account?',
    message: `Your ${counted(balance, 'credit')} and everything that you synced are removed from the server, for good. Your banks, attempts and notes stay on this device. Type “${email}” to confirm.`,
    label: 'Email',
    confirmLabel: 'Delete',
    destructive: true,
    save: deleteAccount,
  });

function AccountDetails({ account }: { account: Account }) {
  const { email, balance, isPro, proRenewsAt } = account;
  const ledger = useAccount((state) => state.ledger);
  const { online } = useConnectivity();
  const [failure, setFailure] = useState<string | null>(null);
  const [changingPassword, setChangingPassword] = useState(false);
  const { run } = useAction();
  const refresh = useCallback(
    () =>
      Promise.all([refreshAccount(), loadLedger()])
        .then(() => null, describeError)
        .then(setFailure),
    [],
  );
  useEffect(() => {
    if (online) void refresh();
  }, [online, balance, refresh]);

  const problem = online ? failure : 'You are offline.';
  const renewal = proRenewsAt ? `Renews on ${format(proRenewsAt, 'd MMMM yyyy')}` : 'Ends with this period';
  return (
    <ScrollBody>
      {problem && (
        <Banner
          icon="offline"
          tone="neutral"
          title="Shown as it last stood"
          message={problem}
          action={online ? { label: 'Try again', onPress: refresh } : undefined}
        />
      )}
      <RowGroup>
        <ListRow icon="user" title={email} />
        <ListRow icon="coins" title="Balance" value={counted(balance, 'credit')} />
        {isPro && <ListRow icon="crown" title="Premium" subtitle={renewal} />}
        <ListRow icon="store" title="Store" disabled={!online} onPress={() => openStore()} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="key"
          title="Change password"
          disabled={!online}
          onPress={() => setChangingPassword(true)}
        />
        <ListRow icon="signOut" title="Sign out" chevron={false} onPress={() => void run(confirmSignOut)} />
        {proRenewsAt && (
          <ListRow
            icon="close"
            title="Stop Premium"
            destructive
            disabled={!online}
            onPress={() => void run(confirmCancelling)}
          />
        )}
        <ListRow
          icon="trash"
          title="Delete account"
          destructive
          disabled={!online}
          onPress={() => void confirmDeleting(account)}
        />
      </RowGroup>
      {ledger ? <LedgerList ledger={ledger} /> : !problem && <Loading />}
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </ScrollBody>
  );
}
