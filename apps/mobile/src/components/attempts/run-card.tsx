// One run in History: what it was, and how it went.
import { accuracyOf, answeredIn, describeRun, examOutcome, percentOf } from '@aqb/domain';
import type { RunEntry } from '@aqb/storage';

import { Badge } from '../kit/badge';
import { Card } from '../kit/card';
import { Beside, Row } from '../kit/layout';
import { Text } from '../kit/text';
import { timeLabel } from '../kit/timeline-row';
import { OUTCOME_LOOKS, pointsLabel, rightLabel } from './wording';

function scoreOf({ exam, totals, endedAt }: RunEntry) {
  if (!exam) {
    const percent = answeredIn(totals) > 0 ? `${accuracyOf(totals)}%` : '–';
    return { percent, detail: rightLabel(totals), badge: endedAt === null && { label: 'Unfinished' } };
  }
  const points = { ...totals, possible: exam.possible ?? 0 };
  const badge = OUTCOME_LOOKS[examOutcome(points, exam.passMark)];
  return { percent: `${percentOf(points)}%`, detail: pointsLabel(points), badge };
}

export function RunCard({ run, onPress }: { run: RunEntry; onPress: () => void }) {
  const { percent, detail, badge } = scoreOf(run);
  return (
    <Card onPress={onPress}>
      <Beside aside={<Text variant="title">{percent}</Text>}>
        <Text variant="title" numberOfLines={2}>
          {describeRun(run)}
        </Text>
      </Beside>
      <Row wrap>
        {badge && <Badge {...badge} />}
        <Text variant="secondary" style={{ flexGrow: 1 }}>
          {detail}
        </Text>
        <Text variant="secondary">{timeLabel(run.createdAt)}</Text>
      </Row>
    </Card>
  );
}
