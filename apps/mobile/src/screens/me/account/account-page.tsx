// Me → Account: who is signed in, their credits and where those went.
import { type Account, counted, type LedgerReason } from '@aqb/domain';
import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

import { endSubscription } from '../../../api/store';
import { Banner, Button, ListRow, RowGroup, Screen, ScrollBody } from '../../../components';
import { SignInPrompt } from '../../../components/account/sign-in-prompt';
import { useAction } from '../../../hooks/use-action';
import {
  loadLedger,
  refreshAccount,
  signOut,
  updateAccount,
  useAccount,
  useConnectivity,
} from '../../../stores/account';
import { openStore } from '../../../stores/billing';
import { askToConfirm } from '../../../stores/dialogs';
import { momentLabel } from '../storage/wording';

const REASONS: Record<LedgerReason, string> = {
  pack: 'Credit pack',
  subscription: 'Premium',
  import: 'AI import',
  edit: 'AI edit',
  grade: 'AI grade',
  tutor: 'Tutor reply',
  refund: 'Refund',
  grant: 'Gift',
};

const signed = (delta: number) => `${delta < 0 ? '−' : '+'}${Math.abs(delta).toLocaleString()}`;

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

function AccountDetails({ account: { email, balance, isPro, proRenewsAt } }: { account: Account }) {
  const ledger = useAccount((state) => state.ledger);
  const { online } = useConnectivity();
  const [stale, setStale] = useState(false);
  const { run, busy } = useAction();
  useEffect(() => {
    if (online)
      Promise.all([refreshAccount(), loadLedger()]).then(
        () => setStale(false),
        () => setStale(true),
      );
  }, [online, balance]);

  const renewal = proRenewsAt ? `Renews on ${format(proRenewsAt, 'd MMMM yyyy')}` : 'Ends with this period';
  return (
    <ScrollBody>
      {(stale || !online) && (
        <Banner
          icon="offline"
          tone="neutral"
          message="The server cannot be reached, so this is as it last stood."
        />
      )}
      <RowGroup>
        <ListRow icon="user" title={email} />
        <ListRow icon="coins" title="Balance" value={counted(balance, 'credit')} />
        {isPro && <ListRow icon="crown" title="Premium" subtitle={renewal} />}
        <ListRow icon="store" title="Store" disabled={!online} onPress={() => openStore()} />
      </RowGroup>
      <RowGroup>
        {proRenewsAt && (
          <ListRow
            icon="close"
            title="Stop Premium"
            destructive
            disabled={!online}
            onPress={() => void run(confirmCancelling)}
          />
        )}
        <ListRow icon="signOut" title="Sign out" destructive onPress={() => void run(confirmSignOut)} />
      </RowGroup>
      <RowGroup heading="Ledger">
        {ledger?.entries.map(({ id, reason, delta, createdAt }) => (
          <ListRow
            key={id}
            title={REASONS[reason]}
            subtitle={momentLabel(Date.parse(createdAt))}
            value={signed(delta)}
          />
        ))}
        {!ledger?.entries.length && (
          <ListRow title="No entries yet" subtitle="Credits that you buy or spend are listed here." />
        )}
      </RowGroup>
      {!!ledger?.next && (
        <Button
          variant="plain"
          label="Show older entries"
          busy={busy}
          disabled={!online}
          onPress={() => void run(() => loadLedger({ older: true }))}
        />
      )}
    </ScrollBody>
  );
}
