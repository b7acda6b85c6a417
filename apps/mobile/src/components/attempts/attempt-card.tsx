// One attempt in a list: its question, verdict, bank and time.
import { summarizeRichText } from '@aqb/domain';
import type { AttemptEntry } from '@aqb/storage';

import { Badge, VerdictBadge } from '../kit/badge';
import { Card } from '../kit/card';
import { Row } from '../kit/layout';
import { Text } from '../kit/text';
import { useTextScale } from '../kit/text-scale';
import { timeLabel } from '../kit/timeline-row';

interface AttemptCardProps {
  attempt: AttemptEntry;
  open?: boolean;
  onPress: () => void;
}

export function AttemptCard({ attempt, open, onPress }: AttemptCardProps) {
  const { content, verdict, questionDeleted, bankName, createdAt } = attempt;
  const { scale } = useTextScale();
  const flexBasis = questionDeleted ? 0 : 70 * scale;
  return (
    <Card open={open} onPress={onPress}>
      <Text numberOfLines={2} color={content ? 'text' : 'secondary'}>
        {content ? summarizeRichText(content.stem) : 'Text not available'}
      </Text>
      <Row wrap>
        <VerdictBadge verdict={verdict} />
        {questionDeleted && <Badge label="question deleted" />}
        <Text variant="secondary" numberOfLines={1} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {!questionDeleted && bankName}
        </Text>
        <Text variant="secondary">{timeLabel(createdAt)}</Text>
      </Row>
    </Card>
  );
}
