// How a paid action stands: waiting, with Cancel; disabled, with why; or failed, with a retry.
import type { PaidAction } from '../../hooks/use-paid-action';
import { Banner } from '../kit/banner';
import { Text } from '../kit/text';

interface PaidStatusProps {
  action: PaidAction;
  /** What it says while the AI works. */
  doing?: string;
  /** Leaves out why AI is unavailable, for a screen that says so elsewhere. */
  quiet?: boolean;
}

export function PaidStatus({ action, doing = 'The AI is grading your answer…', quiet }: PaidStatusProps) {
  const { unavailable, failure, start, waiting } = action;
  if (waiting) {
    const obstacle = unavailable ?? 'The server cannot be reached.';
    return (
      <Banner
        tone="neutral"
        icon={waiting.lost ? 'offline' : 'sparkles'}
        message={waiting.lost ? `${obstacle} The AI’s reply will be fetched later.` : doing}
        action={{ label: 'Cancel', onPress: waiting.cancel }}
      />
    );
  }
  if (unavailable) {
    return quiet ? null : (
      <Text variant="secondary" centered>
        AI is unavailable. {unavailable}
      </Text>
    );
  }
  return failure ? (
    <Banner tone="wrong" message={failure} action={{ label: 'Try again', onPress: start }} />
  ) : null;
}
