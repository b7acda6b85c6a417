// A practice run: one question at a time, then its summary. The run's place is in the database, so it resumes.
import { readRunStep } from '@aqb/storage';

import { Button, Empty, Failed, Loading, Screen } from '../../components/kit';
import { useLiveQuery } from '../../hooks/use-live-query';
import type { ScreenProps } from '../../routes';
import { QuestionStep } from './question-step';
import { move, RunFrame } from './run-frame';
import { RunSummary } from './run-summary';

const RUN_GONE = (
  <Empty icon="review" tone="neutral" title="This run is gone" message="Go back and start another." />
);

export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { runId } = route.params;
  const { data: step, error, reload } = useLiveQuery((db) => readRunStep(db, runId), [runId]);
  if (error || !step) {
    const waiting = step === null ? RUN_GONE : <Loading />;
    return <Screen title="Practice">{error ? <Failed error={error} onRetry={reload} /> : waiting}</Screen>;
  }

  const { run, question, attempt } = step;
  if (run.endedAt !== null) return <RunSummary key={run.id} run={run} />;
  if (!question?.content || question.deleted) {
    const title =
      question && !question.deleted ? 'This question cannot be read' : 'This question has been deleted';
    return (
      <RunFrame
        run={run}
        stage="unavailable"
        footer={<Button label="Next" onPress={() => move(run, 'next')} />}
      >
        <Empty icon="alert" tone="neutral" title={title} message="Go on to the next one." />
      </RunFrame>
    );
  }
  return (
    <QuestionStep
      key={`${run.id}:${run.index}`}
      run={run}
      question={question}
      content={question.content}
      attempt={attempt}
    />
  );
}
