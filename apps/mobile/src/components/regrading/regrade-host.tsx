// Watches every commit, and offers a regrade after any that changes a key which past attempts were graded by.
import { findRegradable, revisionsIn } from '@aqb/storage';
import { useEffect, useState } from 'react';

import { useDatabase } from '../../stores/database';
import { runAction } from '../../workflows/actions';
import { RegradeSheet } from './regrade-sheet';

export function RegradeHost() {
  const database = useDatabase((state) => state.database);
  const [questionIds, setQuestionIds] = useState<number[]>([]);

  useEffect(
    () =>
      database?.subscribe((_, steps) => {
        const revisions = revisionsIn(steps);
        if (revisions.length === 0) return;
        void runAction(async () => {
          const found = await database.read((db) => findRegradable(db, revisions));
          if (found.length > 0) setQuestionIds((offered) => [...new Set([...offered, ...found])]);
        });
      }),
    [database],
  );

  return (
    questionIds.length > 0 && <RegradeSheet questionIds={questionIds} onClose={() => setQuestionIds([])} />
  );
}
