// One question of a practice run, through its stages: answering, comparing for a self grade, and the result.
import { isEmptyAnswer, takesSeveralOptions } from '@aqb/domain';
import { pauseQuestions, type Question } from '@aqb/storage';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, ScrollBody, Text, type MenuAction } from '../../components/kit';
import { useAiGrade } from '../../components/ai/ai-grade';
import {
  AiFeedback,
  AttemptMarks,
  Explanation,
  markingOf,
  toggleFavorite,
  WrittenAnswer,
} from '../../components/attempts';
import { NoteList } from '../../components/notes/question-notes';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useIsWide } from '../../hooks/use-is-wide';
import { useShortcuts } from '../../hooks/use-shortcuts';
import { useRunPreferences } from '../../stores/run-preferences';
import { READING_WIDTH, space } from '../../theme';
import { runChange } from '../../workflows/actions';
import { AnswerFields } from './answer-fields';
import { HelpRow } from './help-row';
import { PracticeFrame } from './practice-frame';
import { asAskedIn, QuestionStem } from './question-stem';
import { move } from './run-frame';
import { AnswerBar, ResultBar, SelfGradeBar } from './step-bars';
import { useAnswering, type StepProps } from './use-answering';

/** Long enough to see that it was right, and for the second half of a double tap to land on nothing. */
const QUICK_PAUSE_MS = 400;

function WrongSetStatus({ question: { inWrongSet, lastResult } }: { question: Question }) {
  if (!inWrongSet || lastResult !== 'right') return null;
  return (
    <Text variant="secondary" centered>
      One more right answer takes it out of the Wrong set.
    </Text>
  );
}

function useStepActions({ id, bankId, paused }: Question): MenuAction[] {
  const navigation = useAppNavigation();
  const pause = () =>
    void runChange({ code: paused ? 'questionsResumed' : 'questionsPaused', count: 1 }, (tx) =>
      pauseQuestions(tx, { ids: [id] }, !paused),
    );
  return [
    {
      label: 'Edit question',
      icon: 'edit',
      onPress: () => navigation.navigate('QuestionEditor', { bankId, questionId: id }),
    },
    { label: paused ? 'Resume question' : 'Pause question', icon: paused ? 'play' : 'pause', onPress: pause },
  ];
}

export function QuestionStep(step: StepProps) {
  const { run, question, attempt } = step;
  const wide = useIsWide();
  const actions = useStepActions(question);
  const answering = useAnswering(step);
  const grade = useAiGrade(answering.saveUngraded, attempt?.id);
  const quick = useRunPreferences((preferences) => preferences.quick);
  const [comparing, setComparing] = useState(false);
  const [pickedRight, setPickedRight] = useState(false);
  useShortcuts({ s: () => toggleFavorite(question) });

  // An answer that cannot be read is never offered for editing, so it is never saved over.
  const result = attempt && (attempt.verdict !== 'ungraded' || !attempt.answer) ? attempt : null;
  const handedIn = result ?? (comparing ? attempt : null);
  const marking = handedIn && markingOf(handedIn);
  const content = asAskedIn(run, marking?.content ?? step.content);

  const submit = () => void answering.submit().then((id) => setComparing(!!id && content.type === 'open'));
  function pickQuickly(key: string) {
    setPickedRight(content.correctKeys.includes(key));
    void answering.submit({ selectedKeys: [key] });
  }
  const movesOn = pickedRight && result?.verdict === 'right';
  const next = useEffectEvent(() => move(run, 'next'));
  useEffect(() => {
    if (!movesOn) return;
    const timer = setTimeout(() => next(), QUICK_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [movesOn]);

  function footer() {
    if (result) return <ResultBar run={run} question={question} attempt={result} grade={grade} />;
    if (handedIn) return <SelfGradeBar attempt={handedIn} grade={grade} />;
    return <AnswerBar {...step} answering={answering} grade={grade} onSubmit={submit} />;
  }

  function answerArea() {
    if (handedIn) return marking && <AttemptMarks attempt={handedIn} marking={marking} content={content} />;
    // What the AI is grading cannot change under it.
    if (grade.busy) return <WrittenAnswer answer={answering.answer} />;
    const onPick = quick && !takesSeveralOptions(content) ? pickQuickly : undefined;
    return (
      <Column>
        <AnswerFields content={content} draft={answering} onSubmit={submit} onPick={onPick} />
        {content.type !== 'open' && (
          <Button
            label="I don’t know"
            variant="plain"
            disabled={!answering.loaded || !isEmptyAnswer(answering.answer)}
            onPress={submit}
            style={styles.centred}
          />
        )}
      </Column>
    );
  }

  // What would only flash by is left out, so the question stays where it is.
  const explained = movesOn ? null : handedIn;
  const beside = wide && !!explained;
  // The verdict is drawn first, and the notes a moment later.
  const showsNotes = useDeferredValue(!!explained);
  return (
    <PracticeFrame
      run={run}
      stage={result ? 'result' : handedIn ? 'comparing' : 'answering'}
      footer={footer()}
      actions={actions}
    >
      <ScrollBody fullWidth={beside}>
        <Row gap={beside ? 'lg' : 'md'} align="stretch" style={beside ? styles.panes : styles.stack}>
          <Column gap="md" grow={beside}>
            <QuestionStem content={content} aside={question.reference} />
            {answerArea()}
            {result && <WrongSetStatus question={question} />}
          </Column>
          <Column gap="md" grow={beside} style={beside ? styles.aside : styles.below}>
            {explained && (
              <>
                <AiFeedback attempt={explained} />
                <Explanation content={content} />
                {showsNotes && <NoteList questionId={question.id} />}
              </>
            )}
            <Column style={!beside && styles.foot}>
              <HelpRow
                questionId={question.id}
                attempt={attempt}
                saveAnswer={handedIn ? undefined : answering.saveUngraded}
              />
            </Column>
          </Column>
        </Row>
      </ScrollBody>
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
  stack: { flexDirection: 'column', flexGrow: 1 },
  below: { flexGrow: 1 },
  foot: { marginTop: 'auto', marginBottom: -space.md },
  panes: { width: '100%', maxWidth: 1.6 * READING_WIDTH, alignSelf: 'center' },
  aside: { paddingTop: space.xs },
});
