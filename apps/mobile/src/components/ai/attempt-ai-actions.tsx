// What the AI can do for one answer: grade it, and talk it through.
import { ButtonRow } from '../kit/button';
import { Column } from '../kit/layout';
import { AiGradeButton, useAiGrade, type SaveAnswer } from './ai-grade';
import { PaidStatus } from './paid-status';
import { TutorButton } from './tutor-button';

interface AttemptAiActionsProps {
  /** Missing while the answer has not been stored. */
  attemptId?: number;
  saveAnswer?: SaveAnswer;
  /** Offers "AI grade", which is enabled once there is an answer. */
  grading?: { hasAnswer: boolean };
}

export function AttemptAiActions({
  attemptId,
  saveAnswer = async () => attemptId,
  grading,
}: AttemptAiActionsProps) {
  const grade = useAiGrade(saveAnswer, attemptId);

  return (
    <Column>
      <ButtonRow>
        <TutorButton attemptId={attemptId} saveAnswer={saveAnswer} grow />
        {grading && <AiGradeButton grade={grade} hasAnswer={grading.hasAnswer} grow />}
      </ButtonRow>
      <PaidStatus action={grade} />
    </Column>
  );
}
