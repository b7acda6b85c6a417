// Opens the tutor on an answer, and shows how long its thread is.
import { listTutorMessages } from '@aqb/storage';
import { useState } from 'react';

import { useLiveQuery } from '../../hooks/use-live-query';
import { useUnavailableReason } from '../../stores/account';
import { Button } from '../kit/button';
import type { SaveAnswer } from './ai-grade';
import { TutorSheet } from './tutor-sheet';

interface TutorButtonProps {
  /** Missing while the answer has not been stored. */
  attemptId?: number;
  saveAnswer?: SaveAnswer;
  variant?: 'tinted' | 'plain';
  grow?: boolean;
}

export function TutorButton({
  attemptId,
  saveAnswer = async () => attemptId,
  variant = 'tinted',
  grow,
}: TutorButtonProps) {
  const [discussed, setDiscussed] = useState<number>();
  const unavailable = useUnavailableReason();
  const { data: thread = [] } = useLiveQuery(
    async (db) => (attemptId ? listTutorMessages(db, attemptId) : []),
    [attemptId],
  );
  return (
    <>
      <Button
        grow={grow}
        variant={variant}
        icon="chat"
        label={thread.length > 0 ? `Tutor · ${thread.length}` : 'Tutor'}
        // A saved thread can be read offline.
        disabled={!!unavailable && thread.length === 0}
        onPress={() => void saveAnswer().then(setDiscussed)}
      />
      {discussed !== undefined && (
        <TutorSheet attemptId={discussed} onClose={() => setDiscussed(undefined)} />
      )}
    </>
  );
}
