// Having the AI grade an open-ended answer: the paid action, and its button.
import { counted, CREDIT_PRICES } from '@aqb/domain';
import { latestRequest, readAttempt } from '@aqb/storage';
import type { StyleProp, ViewStyle } from 'react-native';

import { useLiveQuery } from '../../hooks/use-live-query';
import { usePaidAction, withRequest, type PaidAction } from '../../hooks/use-paid-action';
import { startPaidWork } from '../../workflows/ai';
import { Button } from '../kit/button';

/** Resolves to the id of the answer's attempt, storing it first if need be. Undefined after a failure. */
export type SaveAnswer = () => Promise<number | undefined>;

/** While it is `busy`, the answer must not change. */
export function useAiGrade(saveAnswer: SaveAnswer, attemptId?: number): PaidAction {
  const action = usePaidAction(async (database) => {
    const savedId = await saveAnswer();
    if (savedId !== undefined) await startPaidWork(database, (ai, accountId) => ai.grade(accountId, savedId));
  });
  const { data: request } = useLiveQuery(
    async (db) => {
      const latest = attemptId === undefined ? null : await latestRequest(db, 'grade', attemptId);
      // A failure no longer matters once the learner has graded the answer.
      const isOver =
        latest?.status === 'failed' && (await readAttempt(db, latest.subjectId))?.verdict !== 'ungraded';
      return isOver ? null : latest;
    },
    [attemptId],
  );
  return withRequest(action, request?.subjectId === attemptId ? request : null);
}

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
