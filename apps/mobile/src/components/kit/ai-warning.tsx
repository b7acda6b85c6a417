// The reminder that goes with anything that AI may have written.
import { space } from '../../theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function AiWarning() {
  return (
    <Row align="flex-start" style={{ paddingHorizontal: space.xs }}>
      <Icon name="sparkles" size={16} color="secondary" />
      <Text variant="secondary" style={{ flex: 1 }}>
        AI output may be wrong. Check it against the source and your own judgement.
      </Text>
    </Row>
  );
}
