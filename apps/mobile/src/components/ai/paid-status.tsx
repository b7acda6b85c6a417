// Why a paid action is disabled, or why it failed, with a retry.
import type { PaidAction } from '../../hooks/use-paid-action';
import { Banner } from '../kit/banner';
import { Text } from '../kit/text';

export function PaidStatus({ action: { unavailable, failure, start } }: { action: PaidAction }) {
  if (unavailable) {
    return (
      <Text variant="secondary" centered>
        AI is unavailable. {unavailable}
      </Text>
    );
  }
  return failure ? (
    <Banner tone="wrong" message={failure} action={{ label: 'Try again', onPress: start }} />
  ) : null;
}
