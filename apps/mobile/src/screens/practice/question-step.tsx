// One question of a run, through its stages: answering, comparing for a self grade, and the result.
import { isEmptyAnswer, takesSeveralOptions, type QuestionContent } from '@aqb/domain';
import type { Question } from '@aqb/storage';
import { useState } from 'react';

import { AiWarning, Column, DoubleTapGuard, ScrollBody, Text } from '../../components/kit';
import { AttemptAiActions } from '../../components/ai/attempt-ai-actions';
import { AnswerReview, toggleFavorite, VerdictControl } from '../../components/attempts';
import { QuestionNotes } from '../../components/notes/question-notes';
import { RichText } from '../../components/rich-text';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { space } from '../../theme';
import { BlankFields, ChoiceFields } from './answer-fields';
import { OpenFields } from './open-fields';
import { RunFrame } from './run-frame';
import { AnswerBar, ResultBar, SelfGradeBar } from './step-bars';
import { useAnswering, type StepProps } from './use-answering';

const FIELDS = { choice: ChoiceFields, blank: BlankFields, open: OpenFields };

function instructionFor(content: QuestionContent): string {
  if (content.type === 'open') return 'Open-ended';
  if (content.type === 'blank') return content.blanks.length > 1 ? 'Fill in the blanks' : 'Fill in the blank';
  return takesSeveralOptions(content) ? 'Choose all that apply' : 'Choose one';
}

function wrongSetStatus({ inWrongSet, lastResult }: Question): string | null {
  if (!inWrongSet) return null;
  return lastResult === 'right'
    ? 'One more right answer takes it out of the Wrong set.'
    : 'It stays in the Wrong set until you get it right twice in a row.';
}

export function QuestionStep(step: StepProps) {
  const { run, question, attempt } = step;
  const navigation = useAppNavigation();
  const answering = useAnswering(step);
  const [comparing, setComparing] = useState(false);
  useShortcuts({ s: () => toggleFavorite(question) });

  // An answer that cannot be read is never offered for editing, so it is never saved over.
  const result = attempt && (attempt.verdict !== 'ungraded' || !attempt.answer) ? attempt : null;
  const handedIn = result ?? (comparing ? attempt : null);
  const content = handedIn?.content ?? step.content;
  const wrongSetLine = result && wrongSetStatus(question);
  const Fields = FIELDS[content.type];

  const submit = async () => {
    const attemptId = await answering.submit();
    setComparing(attemptId !== undefined && content.type === 'open');
  };

  const edit = () =>
    navigation.navigate('QuestionEditor', { bankId: question.bankId, questionId: question.id });

  function footer() {
    if (result) return <ResultBar run={run} question={question} attempt={result} />;
    if (handedIn) return <SelfGradeBar attempt={handedIn} />;
    return <AnswerBar {...step} answering={answering} onSubmit={submit} />;
  }

  return (
    <RunFrame
      run={run}
      stage={result ? 'result' : handedIn ? 'comparing' : 'answering'}
      footer={footer()}
      actions={[{ label: 'Edit question', icon: 'edit', onPress: edit }]}
    >
      <ScrollBody>
        <Column style={{ padding: space.xs }}>
          <Text variant="label" color="secondary">
            {instructionFor(content)}
          </Text>
          <RichText markdown={content.stem} size="large" />
        </Column>
        {handedIn ? (
          <AnswerReview content={content} answer={handedIn.answer} />
        ) : (
          <Fields content={content} answering={answering} onSubmit={submit} />
        )}
        {result && (
          <DoubleTapGuard>
            <VerdictControl attempt={result} />
            {wrongSetLine && (
              <Text variant="secondary" style={{ paddingHorizontal: space.md }}>
                {wrongSetLine}
              </Text>
            )}
          </DoubleTapGuard>
        )}
        <AttemptAiActions
          attemptId={attempt?.id}
          saveAnswer={handedIn ? undefined : answering.saveUngraded}
          grading={handedIn && !result ? { hasAnswer: !isEmptyAnswer(answering.answer) } : undefined}
        />
        {handedIn && <AiWarning />}
        <QuestionNotes questionId={question.id} />
      </ScrollBody>
    </RunFrame>
  );
}
