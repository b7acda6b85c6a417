// How a question has gone: how often each option was picked, and its attempts.
import { counted, optionLetter, summarizeRichText } from '@aqb/domain';
import { type AnswerRecord, readAnswerRecords } from '@aqb/storage';
import { useState } from 'react';

import {
  Badge,
  Banner,
  Beside,
  Button,
  Card,
  Column,
  FailedPart,
  GroupHeading,
  Icon,
  ProgressBar,
  Row,
  Text,
} from '../../../components/kit';
import { PastAnswerRow } from '../../../components/regrading/past-answer-row';
import { RegradeSheet } from '../../../components/regrading/regrade-sheet';
import { useAppNavigation } from '../../../hooks/use-app-navigation';
import { useLiveQuery } from '../../../hooks/use-live-query';

const FIRST_ATTEMPTS = 5;

interface QuestionAttemptsProps {
  questionId: number;
  /** Without, only verdicts show, as what was picked would give the key away. */
  withAnswers: boolean;
}

export function QuestionAttempts({ questionId, withAnswers }: QuestionAttemptsProps) {
  const navigation = useAppNavigation();
  const { data, error, reload } = useLiveQuery((db) => readAnswerRecords(db, [questionId]), [questionId]);
  const [shown, setShown] = useState(FIRST_ATTEMPTS);
  const [regrading, setRegrading] = useState(false);
  const record = data?.[0];
  if (!record) return <FailedPart title="The attempts could not be loaded" error={error} onRetry={reload} />;

  const { attempts, doubts, inWrongSet } = record;
  const graded = attempts.filter(({ verdict }) => verdict !== 'ungraded');
  const right = graded.filter(({ verdict }) => verdict === 'right').length;
  const outdated = attempts.filter(({ regrade }) => regrade).length;
  const review = { label: 'Review', onPress: () => setRegrading(true) };
  return (
    <Column role="group" aria-label="Attempts at this question">
      <GroupHeading>Attempts</GroupHeading>
      {outdated > 0 ? (
        <Banner
          tone="partial"
          message={`The present key would grade ${counted(outdated, 'attempt')} differently.`}
          action={review}
        />
      ) : (
        withAnswers &&
        doubts.length > 0 && (
          <Banner tone="neutral" message="An option was reworded after you answered." action={review} />
        )
      )}
      <Card>
        <Column gap="md">
          <Row justify="space-between" wrap>
            {graded.length > 0 ? (
              <Text variant="title">{`${right} of ${graded.length} right`}</Text>
            ) : (
              <Text color="secondary">{attempts.length > 0 ? 'Not graded yet' : 'Not practised yet'}</Text>
            )}
            {inWrongSet && <Badge tone="wrong" icon="wrong" label="In the Wrong set" />}
          </Row>
          {withAnswers && graded.length > 0 && <OptionPicks record={record} attempts={graded.length} />}
        </Column>
      </Card>
      {attempts.slice(0, shown).map((past) => (
        <Card key={past.id} onPress={() => navigation.push('Attempt', { attemptId: past.id })}>
          <PastAnswerRow past={past} withAnswer={withAnswers} />
        </Card>
      ))}
      {attempts.length > shown && (
        <Button variant="plain" label="Show earlier attempts" onPress={() => setShown(4 * shown)} />
      )}
      {regrading && <RegradeSheet questionIds={[questionId]} onClose={() => setRegrading(false)} />}
    </Column>
  );
}

function OptionPicks({
  record: { content, picks, otherPicks },
  attempts,
}: {
  record: AnswerRecord;
  attempts: number;
}) {
  return (
    <>
      {content.options.map(({ key, text }, index) => {
        const count = picks[key] ?? 0;
        const correct = content.correctKeys.includes(key);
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
      })}
      {otherPicks > 0 && (
        <Text variant="secondary">{`And ${counted(otherPicks, 'pick')} of options since removed or reworded.`}</Text>
      )}
    </>
  );
}
