// One past attempt: the question as it was, the answer given, and its grade.
import { isEmptyAnswer } from '@aqb/domain';
import { readAttempt, type Attempt } from '@aqb/storage';

import {
  AiWarning,
  Badge,
  Banner,
  Column,
  Empty,
  Failed,
  ListRow,
  Loading,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  VERDICT_LOOKS,
  VerdictBadge,
} from '../../components/kit';
import { AttemptAiActions } from '../../components/ai/attempt-ai-actions';
import {
  answeredLabel,
  AnswerReview,
  durationLabel,
  GRADER_LABELS,
  scoreLabel,
  VerdictControl,
} from '../../components/attempts';
import { RichText } from '../../components/rich-text';
import { useLiveQuery } from '../../hooks/use-live-query';
import type { ScreenProps } from '../../routes';
import { space } from '../../theme';

const ATTEMPT_GONE = (
  <Empty icon="history" tone="neutral" title="This attempt is gone" message="Choose another under History." />
);

function Facts({ attempt }: { attempt: Attempt }) {
  const { verdict, score, gradedBy, aiSample, firstGrade, durationSec } = attempt;
  const graderOf = (grader: typeof gradedBy) =>
    grader === 'ai' && aiSample ? 'A sample, not a real AI' : GRADER_LABELS[grader];
  const graded = verdict !== 'ungraded';
  return (
    <RowGroup>
      {graded && <ListRow title="Score" value={scoreLabel(score)} />}
      {graded && <ListRow title="Graded by" value={graderOf(gradedBy)} />}
      {firstGrade && (
        <ListRow
          title="First grade"
          value={`${VERDICT_LOOKS[firstGrade.verdict].label} · ${scoreLabel(firstGrade.score)} · ${graderOf(firstGrade.gradedBy)}`}
        />
      )}
      <ListRow title="Time taken" value={durationLabel(durationSec)} />
      <ListRow title="Answered" value={answeredLabel(attempt)} />
    </RowGroup>
  );
}

function AttemptBody({ attempt }: { attempt: Attempt }) {
  const { verdict, content, answer, questionDeleted, outdated } = attempt;
  return (
    <ScrollBody>
      <Row wrap>
        <VerdictBadge verdict={verdict} large />
        {questionDeleted && <Badge icon="trash" label="question deleted" />}
      </Row>
      {outdated && !questionDeleted && (
        <Banner
          icon="history"
          message="The question has been edited since. This is the version that you answered."
        />
      )}
      {content ? (
        <>
          <Column style={{ paddingHorizontal: space.xs }}>
            <RichText markdown={content.stem} size="large" />
          </Column>
          <AnswerReview content={content} answer={answer} />
        </>
      ) : (
        <Banner tone="neutral" message="The text of this question is no longer available." />
      )}
      <VerdictControl attempt={attempt} />
      {content && answer && (
        <AttemptAiActions
          attemptId={attempt.id}
          grading={
            content.type === 'open' && verdict === 'ungraded'
              ? { hasAnswer: !isEmptyAnswer(answer) }
              : undefined
          }
        />
      )}
      <AiWarning />
      <Facts attempt={attempt} />
    </ScrollBody>
  );
}

export function AttemptDetail({ attemptId }: { attemptId: number }) {
  const { data: attempt, error, reload } = useLiveQuery((db) => readAttempt(db, attemptId), [attemptId]);
  function body() {
    if (error) return <Failed error={error} onRetry={reload} />;
    if (attempt === undefined) return <Loading />;
    return attempt ? <AttemptBody attempt={attempt} /> : ATTEMPT_GONE;
  }
  return (
    <Screen title="Attempt" subtitle={attempt?.bankName}>
      {body()}
    </Screen>
  );
}

/** The same, over whichever screen listed the attempt. */
export function AttemptScreen({ route }: ScreenProps<'Attempt'>) {
  return <AttemptDetail attemptId={route.params.attemptId} />;
}
