// Whether the server is within reach. One on this same machine needs no network.
import { isOnThisMachine } from '@aqb/domain';

import { fetchHealth } from '../api/account';
import { watchConnectivity } from '../device/connectivity';
import { serverOf, useAccount, useConnectivity } from '../stores/account';

const RECHECK_MS = 10_000;

export function watchServerReach(): void {
  let hasNetwork = true;
  let checks = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function check() {
    const turn = ++checks;
    clearTimeout(timer);
    const state = useAccount.getState();
    const server = serverOf(state);
    let online = hasNetwork || isOnThisMachine(server);
    // A signed-out app makes no request, and signing in will tell.
    const asks = online && !hasNetwork && state.account !== null;
    if (asks)
      online = await fetchHealth(server).then(
        () => true,
        () => false,
      );
    if (turn !== checks) return;
    if (online !== useConnectivity.getState().online) useConnectivity.setState({ online });
    if (asks && !online) timer = setTimeout(check, RECHECK_MS);
  }

  watchConnectivity((connected) => {
    hasNetwork = connected;
    void check();
  });
  useAccount.subscribe((now, before) => {
    if (serverOf(now) !== serverOf(before) || !now.account !== !before.account) void check();
  });
}
