// How a folder or tag is going: its size, how much was practised, the accuracy and what is still wrong.
import { counted } from '@aqb/domain';
import type { Standing } from '@aqb/storage';

import { Row, Text } from '../../components';

export function StandingLine({ standing, extra }: { standing: Standing; extra?: string }) {
  const { questionCount, practised, rightAnswers, gradedAnswers, wrong } = standing;
  return (
    <>
      <Text variant="secondary">
        {[counted(questionCount, 'question'), extra].filter(Boolean).join(' · ')}
      </Text>
      {practised > 0 && (
        <Row gap="none" wrap>
          <Text variant="secondary">{`${practised.toLocaleString()} practised · `}</Text>
          <Text variant="secondary">{`${Math.round((100 * rightAnswers) / gradedAnswers)}% right · `}</Text>
          <Text
            variant="secondary"
            color={wrong > 0 ? 'wrong' : 'secondary'}
          >{`${wrong.toLocaleString()} wrong`}</Text>
        </Row>
      )}
    </>
  );
}
