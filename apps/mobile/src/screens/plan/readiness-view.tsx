// How much of a plan has been seen, the scores to expect, and the weakest folders and tags.
import { ANSWERS_FOR_A_SCORE, counted, type ScoreRange } from '@aqb/domain';
import type { Readiness } from '@aqb/storage';

import { Card, Column, ListRow, ProgressBar, Row, RowGroup, Text } from '../../components/kit';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { Figure } from '../statistics/figure';

const describeRange = ({ low, high }: ScoreRange) => `${low}–${high}%`;

export function ReadinessView({ questions, seen, scores, weakest }: Readiness) {
  const navigation = useAppNavigation();
  return (
    <>
      <Card>
        <Text role="heading" variant="title">
          Expected score
        </Text>
        {scores ? (
          <>
            <Row wrap>
              <Figure label="Today" value={describeRange(scores.today)} />
              {scores.onExamDay && (
                <Figure label="On the day, if you keep to the plan" value={describeRange(scores.onExamDay)} />
              )}
            </Row>
            <Text variant="secondary">For these questions, not for the real exam.</Text>
          </>
        ) : (
          <Text color="secondary">
            {`It is too early to say. A score shows after ${ANSWERS_FOR_A_SCORE} answers to a fair number of these questions.`}
          </Text>
        )}
      </Card>
      <Card>
        <Column gap="none">
          <Text role="heading" variant="title">
            Seen
          </Text>
          <Text color="secondary">{`${seen.toLocaleString()} of ${counted(questions, 'question')}`}</Text>
        </Column>
        <ProgressBar label="Questions seen" value={seen / questions} />
      </Card>
      {weakest.length > 0 && (
        <RowGroup
          heading="Weakest"
          footnote="Where you are least likely to be right today. Tap one to practise it."
        >
          {weakest.map(({ kind, name, missed, seen: count, source }) => (
            <ListRow
              key={JSON.stringify(source)}
              icon={kind}
              title={name}
              titleLines={2}
              subtitle={`${count.toLocaleString()} seen · ${missed.toLocaleString()} missed last time`}
              onPress={() => navigation.navigate('PracticeSetup', { source })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
