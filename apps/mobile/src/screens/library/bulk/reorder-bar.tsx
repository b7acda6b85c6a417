// The footer while questions wait for their new spot in the bank's order.
import type { Spot } from '@aqb/storage';

import { Button, ButtonRow, Text } from '../../../components/kit';

export function ReorderBar({ busy, onPlace }: { busy: boolean; onPlace: (spot: Spot) => void }) {
  return (
    <>
      <Text variant="secondary" centered>
        Tap the question that should follow them.
      </Text>
      <ButtonRow>
        <Button grow variant="tinted" label="To the start" disabled={busy} onPress={() => onPlace('start')} />
        <Button grow variant="tinted" label="To the end" disabled={busy} onPress={() => onPlace('end')} />
      </ButtonRow>
    </>
  );
}
