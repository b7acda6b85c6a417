// The two ways to look through a list for faults: a quick search for duplicates, and the whole check.
import type { QuestionFilter } from '@aqb/domain';
import { checkQuestions, findDuplicates, selectedIds } from '@aqb/storage';
import { useEffect, useState } from 'react';

import { Empty, Failed, ProgressBar, Sheet } from '../../../components/kit';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { useSlowTask } from '../../../hooks/use-slow-task';
import { getDatabase } from '../../../stores/database';
import { FindingList } from './finding-list';

interface CheckProps {
  filter: QuestionFilter;
  onClose: () => void;
}

const TITLE = 'Check bank';

export function DuplicateList({ filter, onClose }: CheckProps) {
  const findings = useLiveQuery((db) => findDuplicates(db, filter), [filter]);
  const empty = (
    <Empty
      icon="right"
      tone="right"
      title="No duplicates"
      message="No two of these questions have the same stem and options."
    />
  );
  return <FindingList title="Find duplicates" findings={findings} empty={empty} onClose={onClose} />;
}

/** After each fix, only the questions that the whole check picked out are read again. */
function Suspects({ ids, onClose }: { ids: number[]; onClose: () => void }) {
  const findings = useLiveQuery(async (db) => checkQuestions(db, await selectedIds(db, { ids })), []);
  const empty = (
    <Empty
      icon="right"
      tone="right"
      title="Nothing to fix"
      message="No near-duplicates, conflicting keys, identical options or missing figures were found."
    />
  );
  return <FindingList title={TITLE} findings={findings} empty={empty} onClose={onClose} />;
}

export function BankCheck({ filter, onClose }: CheckProps) {
  const { run, progress = 0 } = useSlowTask();
  const [suspectIds, setSuspectIds] = useState<number[]>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    run(async (checkpoint) => {
      const findings = await getDatabase().read(async (db) =>
        checkQuestions(db, await selectedIds(db, { filter }), checkpoint),
      );
      setSuspectIds(findings.flatMap(({ ids }) => ids));
    }).catch(setError);
  }, [run, filter]);

  if (suspectIds) return <Suspects ids={suspectIds} onClose={onClose} />;
  return (
    <Sheet fill title={TITLE} onClose={onClose}>
      {error ? (
        <Failed error={error} />
      ) : (
        <Empty icon="checkup" title="Checking" message="Each question is compared with the others.">
          <ProgressBar label="Checking" value={progress} />
        </Empty>
      )}
    </Sheet>
  );
}
