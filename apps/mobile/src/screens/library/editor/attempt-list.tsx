// A question's attempts, under how often each option was picked.
import { counted, optionLetter, type QuestionContent, summarizeRichText } from '@aqb/domain';
import { type AnswerRecord, type Question, readAnswerRecord } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Banner,
  Beside,
  Card,
  Column,
  Empty,
  Icon,
  PagedList,
  ProgressBar,
  Row,
  Text,
} from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { space } from '../../../theme';
import { PastAnswerRow } from './past-answer-row';
import { RegradeSheet } from './regrade-sheet';

export function AttemptList({ question }: { question: Question }) {
  const { id, content, rightCount, wrongCount, inWrongSet } = question;
  const navigation = useAppNavigation();
  const { data: record, error, reload } = useLiveQuery((db) => readAnswerRecord(db, id), [id]);
  const [regrading, setRegrading] = useState(false);
  const graded = rightCount + wrongCount;
  const outdated = record?.attempts.filter(({ regrade }) => regrade).length ?? 0;

  const header = record && graded > 0 && (
    <Column style={{ paddingBottom: space.sm }}>
      {outdated > 0 && (
        <Banner
          tone="partial"
          message={`The present key would grade ${counted(outdated, 'attempt')} differently.`}
          action={{ label: 'Review', onPress: () => setRegrading(true) }}
        />
      )}
      <Card>
        <Column gap="md">
          <Row justify="space-between" wrap>
            <Text variant="title">
              {rightCount} of {graded} right
            </Text>
            {inWrongSet && <Badge tone="wrong" icon="wrong" label="In the Wrong set" />}
          </Row>
          {content && <OptionPicks content={content} picks={record.picks} attempts={graded} />}
        </Column>
      </Card>
    </Column>
  );

  return (
    <>
      <PagedList
        source={{ items: record?.attempts, error, reload }}
        keyOf={(past) => past.id}
        header={header || undefined}
        empty={
          <Empty
            icon="review"
            title="Not practised yet"
            message="Your answers to this question will be listed here."
          />
        }
        renderItem={(past) => (
          <Card onPress={() => navigation.push('Attempt', { attemptId: past.id })}>
            <PastAnswerRow past={past} />
          </Card>
        )}
      />
      {regrading && <RegradeSheet questionId={id} onClose={() => setRegrading(false)} />}
    </>
  );
}

interface OptionPicksProps {
  content: QuestionContent;
  picks: AnswerRecord['picks'];
  attempts: number;
}

function OptionPicks({ content: { options, correctKeys }, picks, attempts }: OptionPicksProps) {
  return options.map(({ key, text }, index) => {
    const count = picks[key] ?? 0;
    const correct = correctKeys.includes(key);
    const name = `Option ${optionLetter(index)}${correct ? ', correct' : ''}`;
    return (
      <Column key={key} gap="xs">
        <Beside aside={<Text variant="secondary">{counted(count, 'pick')}</Text>}>
          <Row>
            <Text numberOfLines={1} style={{ flexShrink: 1 }}>
              {optionLetter(index)}. {summarizeRichText(text)}
            </Text>
            {correct && <Icon name="right" size={16} color="right" />}
          </Row>
        </Beside>
        <ProgressBar
          label={`${name}: ${counted(count, 'pick')}`}
          value={count / attempts}
          tone={correct ? 'right' : 'neutral'}
        />
      </Column>
    );
  });
}
