// The footer while questions wait for their new spot in the bank's order.
import type { Spot } from '@aqb/storage';

import { Button, Row, Text } from '../../../components';

export function ReorderBar({ busy, onPlace }: { busy: boolean; onPlace: (spot: Spot) => void }) {
  return (
    <>
      <Text variant="secondary" centered>
        Tap the question that should follow them, or choose an end.
      </Text>
      <Row align="stretch">
        <Button
          grow
          variant="tinted"
          icon="arrowUp"
          label="To the start"
          disabled={busy}
          onPress={() => onPlace('start')}
        />
        <Button
          grow
          variant="tinted"
          icon="arrowDown"
          label="To the end"
          disabled={busy}
          onPress={() => onPlace('end')}
        />
      </Row>
    </>
  );
}
