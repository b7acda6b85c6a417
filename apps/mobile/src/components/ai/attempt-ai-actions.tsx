// What the AI can do for one answer: grade it, and talk it through.
import { counted, CREDIT_PRICES } from '@aqb/domain';
import { listTutorMessages } from '@aqb/storage';
import { useState } from 'react';

import { useLiveQuery } from '../../hooks/use-live-query';
import { usePaidAction } from '../../hooks/use-paid-action';
import { gradeWithAi } from '../../stores/ai';
import { Button } from '../button';
import { Column, Row } from '../layout';
import { PaidStatus } from './paid-status';
import { TutorSheet } from './tutor-sheet';

interface AttemptAiActionsProps {
  /** Missing while the answer has not been stored. */
  attemptId?: number;
  /** Stores the answer as it stands, ungraded. Undefined after a failure. */
  saveAnswer?: () => Promise<number | undefined>;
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
  const grade = usePaidAction(async (store) => {
    const savedId = await saveAnswer();
    if (savedId !== undefined) await gradeWithAi(store, savedId);
  });

  return (
    <Column>
      <Row wrap>
        <Button
          grow
          variant="tinted"
          icon="chat"
          label={thread.length > 0 ? `Tutor · ${thread.length}` : 'Tutor'}
          // A saved thread can be read offline.
          disabled={!!grade.unavailable && thread.length === 0}
          onPress={() => void saveAnswer().then(setDiscussed)}
        />
        {grading && (
          <Button
            grow
            variant="tinted"
            icon="sparkles"
            label="AI grade"
            spokenLabel={`AI grade, ${counted(CREDIT_PRICES.grade, 'credit')}`}
            busy={grade.busy}
            disabled={!!grade.unavailable || !grading.hasAnswer}
            onPress={grade.start}
          />
        )}
      </Row>
      <PaidStatus action={grade} />
      {discussed !== undefined && (
        <TutorSheet attemptId={discussed} onClose={() => setDiscussed(undefined)} />
      )}
    </Column>
  );
}
