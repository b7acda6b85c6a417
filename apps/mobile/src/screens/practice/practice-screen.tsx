// A run: one question at a time, then its summary. The run's place is in the database, so it resumes.
import { readRunStep, type Question } from '@aqb/storage';

import { Button, Empty, Failed, Loading, Screen } from '../../components/kit';
import { useLiveQuery } from '../../hooks/use-live-query';
import type { ScreenProps } from '../../routes';
import { ExamResultScreen } from './exams/exam-result';
import { ExamSitting } from './exams/exam-sitting';
import { PracticeFrame } from './practice-frame';
import { QuestionStep } from './question-step';
import { move } from './run-frame';
import { RunSummary } from './run-summary';

const RUN_GONE = (
  <Empty icon="review" tone="neutral" title="This run is gone" message="Go back and start another." />
);

function Unavailable({ question }: { question: Question | null }) {
  const state =
    !question || question.deleted ? 'has been deleted' : question.paused ? 'is paused' : 'cannot be read';
  return (
    <Empty icon="alert" tone="neutral" title={`This question ${state}`} message="Go on to the next one." />
  );
}

export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { runId } = route.params;
  const { data: step, error, reload } = useLiveQuery((db) => readRunStep(db, runId), [runId]);
  if (error || !step) {
    const waiting = step === null ? RUN_GONE : <Loading />;
    return <Screen title="Practice">{error ? <Failed error={error} onRetry={reload} /> : waiting}</Screen>;
  }

  const { run, question, attempt } = step;
  const { exam } = run;
  if (run.endedAt !== null)
    return exam ? (
      <ExamResultScreen key={run.id} run={run} terms={exam} />
    ) : (
      <RunSummary key={run.id} run={run} />
    );

  const content = question && !question.deleted && (!question.paused || attempt) ? question.content : null;
  const unavailable = <Unavailable question={question} />;
  if (exam)
    return <ExamSitting key={run.id} run={run} terms={exam} content={content} unavailable={unavailable} />;
  if (!question || !content) {
    return (
      <PracticeFrame
        run={run}
        stage="unavailable"
        footer={<Button label="Next" onPress={() => move(run, 'next')} />}
      >
        {unavailable}
      </PracticeFrame>
    );
  }
  return (
    <QuestionStep
      key={`${run.id}:${run.index}`}
      run={run}
      question={question}
      content={content}
      attempt={attempt}
    />
  );
}
