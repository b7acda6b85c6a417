// An attempt's answer against the right key, with what has happened to that key since, and the ways to mend it.
import {
  markingToShow,
  summarizeRichText,
  withAcceptedAnswer,
  type MarkedBlank,
  type QuestionContent,
  type ShownMarking,
} from '@aqb/domain';
import { readQuestion, regradeAttempts, rewriteQuestions, type Attempt } from '@aqb/storage';

import { runChange } from '../../workflows/actions';
import { Banner } from '../kit/banner';
import { DoubleTapGuard } from '../kit/double-tap-guard';
import { Text } from '../kit/text';
import { MarkedAnswer } from './answer-review';
import { scoreLabel } from './wording';

/** Null when the question that was answered cannot be read. */
export const markingOf = ({ content, answer, ...rest }: Attempt): ShownMarking | null =>
  content && markingToShow({ ...rest, content, answer: answer ?? {}, current: answer && rest.current });

const regrade = (questionId: number) =>
  void runChange(
    (count: number) => ({ code: 'attemptsRegraded', count }),
    (tx) => regradeAttempts(tx, [questionId]),
  );

const accept = (questionId: number, miss: MarkedBlank) =>
  void runChange({ code: 'answerAccepted' }, async (tx) => {
    const content = (await readQuestion(tx, questionId))?.content;
    if (content) await rewriteQuestions(tx, [{ id: questionId, content: withAcceptedAnswer(content, miss) }]);
    await regradeAttempts(tx, [questionId]);
  });

function KeyNotice({ attempt, marking }: { attempt: Attempt; marking: ShownMarking }) {
  const { key, onOffer, isCurrent } = marking;
  if (onOffer) {
    return (
      <Banner
        icon="key"
        message={`This answer would score ${scoreLabel(onOffer.score)} today.${isCurrent ? '' : ' The key has changed since.'}`}
        action={{ label: 'Regrade', onPress: () => regrade(attempt.questionId) }}
      />
    );
  }
  if (key === 'regraded')
    return (
      <Banner
        icon="key"
        message={`Regraded by ${isCurrent ? 'today’s key' : 'a later key'}, which is shown here.`}
      />
    );
  if (key === 'today') return <Banner icon="key" message="The key has changed since. This is today’s." />;
  if (!attempt.outdated || attempt.questionDeleted) return null;
  return (
    <Banner
      icon="history"
      message="The question has been edited since. This is the version that you answered."
    />
  );
}

interface AttemptMarksProps {
  attempt: Attempt;
  marking: ShownMarking;
  /** The marking's content with its options in the order that the learner saw. */
  content?: QuestionContent;
}

export function AttemptMarks({ attempt, marking, content = marking.content }: AttemptMarksProps) {
  const { questionId, gradedBy, verdict } = attempt;
  const canAccept = marking.isCurrent && gradedBy === 'local' && verdict !== 'ungraded';
  return (
    <DoubleTapGuard gap="md">
      <KeyNotice attempt={attempt} marking={marking} />
      {!attempt.answer && <Banner tone="wrong" message="The answer that you gave cannot be read." />}
      <MarkedAnswer
        content={content}
        answer={marking.answer}
        onAccept={canAccept ? (miss) => accept(questionId, miss) : undefined}
      />
      {marking.lostPicks.map((text, index) => (
        <Text key={index} variant="secondary" centered>
          {`You chose “${summarizeRichText(text)}”, which is no longer an option.`}
        </Text>
      ))}
    </DoubleTapGuard>
  );
}
