// What the AI can do for one answer: grade it, and talk it through.
import { listTutorMessages } from '@aqb/storage';
import { useState } from 'react';

import { useLiveQuery } from '../../hooks/use-live-query';
import { Button, ButtonRow } from '../kit/button';
import { Column } from '../kit/layout';
import { AiGradeButton, useAiGrade, type SaveAnswer } from './ai-grade';
import { PaidStatus } from './paid-status';
import { TutorSheet } from './tutor-sheet';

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
  const [discussed, setDiscussed] = useState<number>();
  const { data: thread = [] } = useLiveQuery(
    async (db) => (attemptId ? listTutorMessages(db, attemptId) : []),
    [attemptId],
  );
  const grade = useAiGrade(saveAnswer);

  return (
    <Column>
      <ButtonRow>
        <Button
          grow
          variant="tinted"
          icon="chat"
          label={thread.length > 0 ? `Tutor · ${thread.length}` : 'Tutor'}
          // A saved thread can be read offline.
          disabled={!!grade.unavailable && thread.length === 0}
          onPress={() => void saveAnswer().then(setDiscussed)}
        />
        {grading && <AiGradeButton grade={grade} hasAnswer={grading.hasAnswer} grow />}
      </ButtonRow>
      <PaidStatus action={grade} />
      {discussed !== undefined && (
        <TutorSheet attemptId={discussed} onClose={() => setDiscussed(undefined)} />
      )}
    </Column>
  );
}
