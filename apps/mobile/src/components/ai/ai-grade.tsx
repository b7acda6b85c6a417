// Having the AI grade an open-ended answer: the paid action, and its button.
import { counted, CREDIT_PRICES } from '@aqb/domain';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePaidAction, type PaidAction } from '../../hooks/use-paid-action';
import { gradeWithAi } from '../../workflows/ai';
import { Button } from '../kit/button';

/** Resolves to the id of the answer's attempt, storing it first if need be. Undefined after a failure. */
export type SaveAnswer = () => Promise<number | undefined>;

export const useAiGrade = (saveAnswer: SaveAnswer) =>
  usePaidAction(async (database) => {
    const attemptId = await saveAnswer();
    if (attemptId !== undefined) await gradeWithAi(database, attemptId);
  });

interface AiGradeButtonProps {
  grade: PaidAction;
  hasAnswer: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AiGradeButton({ grade, hasAnswer, grow, style }: AiGradeButtonProps) {
  return (
    <Button
      variant="tinted"
      label="AI grade"
      spokenLabel={`AI grade, ${counted(CREDIT_PRICES.grade, 'credit')}`}
      busy={grade.busy}
      disabled={!!grade.unavailable || !hasAnswer}
      onPress={grade.start}
      grow={grow}
      style={style}
    />
  );
}
