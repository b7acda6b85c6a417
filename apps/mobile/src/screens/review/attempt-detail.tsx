// One past attempt: the question as it was, the answer given, and its grade.
import { isEmptyAnswer } from '@aqb/domain';
import { readAttempt, type Attempt } from '@aqb/storage';

import {
  AiWarning,
  Badge,
  Banner,
  ButtonRow,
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
import { AiGradeButton, useAiGrade } from '../../components/ai/ai-grade';
import { PaidStatus } from '../../components/ai/paid-status';
import { TutorButton } from '../../components/ai/tutor-button';
import {
  AiFeedback,
  answeredLabel,
  AttemptMarks,
  durationLabel,
  Explanation,
  GRADER_LABELS,
  markingOf,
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

function AiActions({ attempt: { id, verdict, content, answer } }: { attempt: Attempt }) {
  const grade = useAiGrade(async () => id, id);
  if (!content || !answer) return null;
  return (
    <Column>
      <ButtonRow>
        <TutorButton attemptId={id} grow />
        {content.type === 'open' && verdict === 'ungraded' && (
          <AiGradeButton grade={grade} hasAnswer={!isEmptyAnswer(answer)} grow />
        )}
      </ButtonRow>
      <PaidStatus action={grade} />
    </Column>
  );
}

function AttemptBody({ attempt }: { attempt: Attempt }) {
  const { verdict, questionDeleted } = attempt;
  const marking = markingOf(attempt);
  return (
    <ScrollBody>
      <Row wrap>
        <VerdictBadge verdict={verdict} large />
        {questionDeleted && <Badge icon="trash" label="question deleted" />}
      </Row>
      {marking ? (
        <>
          <Column style={{ paddingHorizontal: space.xs }}>
            <RichText markdown={(attempt.content ?? marking.content).stem} size="large" />
          </Column>
          <AttemptMarks attempt={attempt} marking={marking} />
          <Explanation content={marking.content} />
        </>
      ) : (
        <Banner tone="neutral" message="The text of this question is no longer available." />
      )}
      <AiFeedback attempt={attempt} />
      <VerdictControl attempt={attempt} />
      <AiActions attempt={attempt} />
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
    return attempt ? <AttemptBody key={attempt.id} attempt={attempt} /> : ATTEMPT_GONE;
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
