// Stands in for a page that needs an account.
import { useAction } from '../../hooks/use-action';
import { signIn } from '../../workflows/account';
import { useConnectivity } from '../../stores/account';
import { Button } from '../kit/button';
import type { IconName } from '../kit/icon';
import { Empty } from '../kit/states';

export function SignInPrompt({ icon, message }: { icon: IconName; message: string }) {
  const { run, busy } = useAction();
  const { online } = useConnectivity();
  return (
    <Empty icon={icon} title={online ? 'You are signed out' : 'You are offline'} message={message}>
      <Button label="Sign in" icon="signIn" busy={busy} disabled={!online} onPress={() => void run(signIn)} />
    </Empty>
  );
}
