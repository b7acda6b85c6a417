// Stands in for a page that needs an account.
import { useAction } from '../../hooks/use-action';
import { signIn, useConnectivity } from '../../stores/account';
import { Button } from '../button';
import type { IconName } from '../icon';
import { Empty } from '../states';

export function SignInPrompt({ icon, message }: { icon: IconName; message: string }) {
  const { run, busy } = useAction();
  const { online } = useConnectivity();
  return (
    <Empty icon={icon} title={online ? 'You are signed out' : 'You are offline'} message={message}>
      <Button label="Sign in" icon="signIn" busy={busy} disabled={!online} onPress={() => void run(signIn)} />
    </Empty>
  );
}
