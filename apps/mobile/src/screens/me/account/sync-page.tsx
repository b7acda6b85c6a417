// Me → Sync: the switch, how the last round went, and "Sync now".
import { counted, declarationOf } from '@aqb/domain';
import { readSyncStatus, type SyncRefusal } from '@aqb/storage';

import { Banner, Button, ListRow, RowGroup, Screen, ScrollBody, SwitchRow } from '../../../components/kit';
import { SignInPrompt } from '../../../components/account/sign-in-prompt';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useAccount, useConnectivity } from '../../../stores/account';
import { runAction } from '../../../workflows/actions';
import { useSettings } from '../../../stores/settings';
import { syncNow, turnSyncOn } from '../../../workflows/sync';
import { useSyncRound } from '../../../stores/sync';
import { momentLabel } from '../storage/wording';

export function useSyncLabel(): string {
  const on = useSettings(({ syncOn }) => syncOn);
  const signedIn = useAccount(({ account }) => account !== null);
  const { online } = useConnectivity();
  const { running, failure } = useSyncRound();
  if (!on || !signedIn) return 'Off';
  return !online ? 'Offline' : running ? 'Syncing…' : failure ? 'Failed' : 'On';
}

const describeRefusal = (refusal: SyncRefusal) =>
  refusal.code === 'tooLarge'
    ? `One ${declarationOf(refusal.kind).noun} is too large to sync. It stays on this device.`
    : `One ${declarationOf(refusal.kind).noun} is not valid (${refusal.detail}). It stays on this device.`;

export function SyncPage() {
  const account = useAccount((state) => state.account);
  return (
    <Screen title="Sync">
      {account ? (
        <SyncControls accountId={account.userId} />
      ) : (
        <SignInPrompt
          icon="cloud"
          message="Sign in to keep banks, attempts and notes the same on all your devices."
        />
      )}
    </Screen>
  );
}

function SyncControls({ accountId }: { accountId: string }) {
  const on = useSettings(({ syncOn }) => syncOn);
  const { online } = useConnectivity();
  const { running, failure } = useSyncRound();
  const { data: status } = useLiveQuery(readSyncStatus, []);
  const lastSync = status?.syncedAt ? `Last synced: ${momentLabel(status.syncedAt)}` : 'Not synced yet';

  return (
    <ScrollBody>
      <RowGroup footnote="Everything stays on this device too, and works offline. A note that was edited on two devices is kept twice.">
        <SwitchRow
          title="Sync this device"
          icon="cloud"
          value={on}
          onChange={(wanted) =>
            wanted ? void runAction(() => turnSyncOn(accountId)) : useSettings.setState({ syncOn: false })
          }
        />
        {on && (
          <ListRow
            icon={online ? 'clock' : 'offline'}
            title={!online ? 'Waiting for a connection' : running ? 'Syncing…' : lastSync}
          />
        )}
      </RowGroup>
      {on && failure && <Banner tone="wrong" title="Sync failed, and will try again" message={failure} />}
      {on && status?.refusal && (
        <Banner
          tone="partial"
          title={`The server turned down ${counted(status.refused, 'record')}`}
          message={describeRefusal(status.refusal)}
        />
      )}
      {on && !!status?.filesLeft && (
        <Banner
          tone="partial"
          title={`No room on the server for ${counted(status.filesLeft, 'file')}`}
          message="Everything else is synced. These images or clips follow once you delete something."
        />
      )}
      {on && (
        <Button
          label="Sync now"
          icon="refresh"
          variant="tinted"
          busy={running}
          disabled={!online}
          onPress={syncNow}
        />
      )}
    </ScrollBody>
  );
}
