// Me → Server: which server the account, AI and sync use.
import { parseOrRefuse, serverAddressSchema } from '@aqb/domain';
import { useState } from 'react';

import { Banner, Button, Screen, ScrollBody, TextField } from '../../../components/kit';
import { DEFAULT_SERVER } from '../../../device/addresses';
import { useAction } from '../../../hooks/use-action';
import { chooseServer } from '../../../workflows/account';
import { serverOf, useAccount } from '../../../stores/account';
import { describeError, showToast } from '../../../stores/toasts';

export const useServerLabel = () =>
  useAccount((state) => serverOf(state).replace(/^\w+:\/\//, '') || 'Not set');

export function ServerPage() {
  const state = useAccount();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const { run, busy } = useAction();
  const address = typed ?? serverOf(state);

  const save = (choice: () => string | null) =>
    void run(async () => {
      try {
        await chooseServer(choice());
        setTyped(undefined);
        setError(undefined);
        showToast('Server saved');
      } catch (failure) {
        setError(describeError(failure));
      }
    });
  const saveTyped = () => save(() => parseOrRefuse(serverAddressSchema, address));

  return (
    <Screen title="Server">
      <ScrollBody>
        <TextField
          label="Address"
          placeholder="https://study.example.org"
          hint="Your account, AI and sync live on this server. Everything else works without one."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={address}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={saveTyped}
        />
        {state.account && (
          <Banner
            tone="neutral"
            message="Changing the server signs you out. Your data stays on this device."
          />
        )}
        <Button label="Check and save" busy={busy} onPress={saveTyped} />
        {state.chosenServer !== null && DEFAULT_SERVER !== '' && (
          <Button variant="plain" label="Use the default server" onPress={() => save(() => null)} />
        )}
      </ScrollBody>
    </Screen>
  );
}
