// Which key a past answer is shown against, so that its marks never contradict its verdict.
import type { QuestionContent } from '../questions/content';
import { answerInTermsOf, hasKeyChanged } from '../questions/regrading';
import type { Answer, Grade } from './answer';
import { gradeLocally } from './grading';

interface Marked {
  content: QuestionContent;
  answer: Answer;
}

export interface PastAttempt extends Marked, Grade {
  /** The version whose key regraded it, and the answer in its terms. */
  regrade: Marked | null;
  /** What the question says now. */
  current: QuestionContent | null;
}

export interface ShownMarking extends Marked {
  /** Whose key this is, when it is not that of the version that was answered. */
  key: 'answered' | 'regraded' | 'today';
  /** The grade that a regrade would give, where that is another. */
  onOffer: Grade | null;
  /** The key on show is the question's own, so an answer can be added to it. */
  isCurrent: boolean;
  /** The texts of picked options that are not among those on show. */
  lostPicks: string[];
}

export function markingToShow(attempt: PastAttempt): ShownMarking {
  const { regrade, current, gradedBy, verdict, score } = attempt;
  const graded = regrade ?? attempt;
  const answerNow = current && answerInTermsOf(graded.content, graded.answer, current);
  const today = current && answerNow && { content: current, answer: answerNow };
  const grade = today && gradedBy === 'local' && verdict !== 'ungraded' && gradeLocally(current, answerNow);
  const onOffer = grade && grade.score !== score ? grade : null;

  const hasNewKey = today && !onOffer && hasKeyChanged(graded.content, current);
  // Format 1 kept no record of a regrade, but the score tells.
  const regradedEarlier = hasNewKey && grade && gradeLocally(graded.content, graded.answer).score !== score;
  // Otherwise, a new key under another stem may answer another question.
  const showsToday = hasNewKey && (regradedEarlier || graded.content.stem === current.stem);
  const { content, answer } = showsToday ? today : graded;
  const isLost = (key: string) => answer.selectedKeys?.includes(`removed ${key}`);
  return {
    content,
    answer,
    key: regrade || regradedEarlier ? 'regraded' : showsToday ? 'today' : 'answered',
    onOffer,
    isCurrent: current !== null && !hasKeyChanged(content, current),
    lostPicks: attempt.content.options.filter(({ key }) => isLost(key)).map(({ text }) => text),
  };
}
