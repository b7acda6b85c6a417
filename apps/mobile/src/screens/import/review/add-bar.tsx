// The foot of review: where the ticked drafts will go, and "Add N".
import { counted, type Label } from '@aqb/domain';
import {
  type AppliedImport,
  applyImport,
  countUnsavedCorrections,
  type DraftCounts,
  removeUnusedImportFiles,
  type StoredImport,
} from '@aqb/storage';

import { Button, Text } from '../../../components/kit';
import { useGoToTab } from '../../../hooks/use-app-navigation';
import { useSlowTask } from '../../../hooks/use-slow-task';
import { getDatabase } from '../../../stores/database';
import { askToConfirm } from '../../../stores/dialogs';
import { showError } from '../../../stores/toasts';
import { offerUndo } from '../../../workflows/actions';
import { RunningJob } from '../running-job';
import { applyLabel, targetPath } from './wording';

async function mayLoseCorrections(importId: number): Promise<boolean> {
  const unsaved = await getDatabase().read((db) => countUnsavedCorrections(db, importId));
  const message = `You changed ${counted(unsaved, 'draft')} without saving.`;
  return (
    unsaved === 0 || askToConfirm({ title: 'Add without your changes?', message, confirmLabel: 'Add anyway' })
  );
}

const labelOf = ({ count, updatedIds, removed }: AppliedImport): Label => ({
  code: 'questionsImported',
  count,
  updated: updatedIds.length,
  removed,
});

interface AddBarProps {
  job: StoredImport;
  counts: DraftCounts;
  onChooseBank: () => void;
}

export function AddBar({ job, counts, onChooseBank }: AddBarProps) {
  const goToTab = useGoToTab();
  const { run, cancel, progress } = useSlowTask();
  const { all, problems, toAdd, toUpdate, toRemove } = counts;
  const unticked = all - problems - toAdd - toUpdate;

  async function add() {
    if (!(await mayLoseCorrections(job.id))) return;
    const database = getDatabase();
    const added = await run((checkpoint) =>
      database.change(labelOf, (tx) => applyImport(tx, job.id, checkpoint)),
    );
    if (!added) return;
    const { bankId, held } = added.value;
    goToTab('Library', { bankId });
    offerUndo(added, held > 0 ? `Import keeps ${counted(held, 'held draft')}.` : undefined);
    await removeUnusedImportFiles(database);
  }

  if (progress !== undefined)
    return <RunningJob fileName={job.fileName} doing="Adding" progress={progress} onCancel={cancel} />;
  if (job.bankName === null) {
    return (
      <>
        <Text variant="secondary" centered>
          Its bank has been deleted
        </Text>
        <Button label="Choose another bank" onPress={onChooseBank} />
      </>
    );
  }
  return (
    <>
      <Text variant="secondary" centered>
        To {job.newBankName ? 'a new bank, ' : ''}
        {targetPath(job)}
        {problems > 0 && ` · ${problems.toLocaleString()} held`}
        {unticked > 0 && ` · ${unticked.toLocaleString()} left out`}
      </Text>
      <Button
        label={applyLabel(counts)}
        disabled={toAdd + toUpdate + toRemove === 0}
        onPress={() => void add().catch(showError)}
      />
    </>
  );
}
