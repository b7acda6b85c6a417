// The workspace's imports: those waiting for review, and past ones that can be undone.
import { counted, type ImportStatus } from '@aqb/domain';
import { discardImport, listImports, undoImport, type StoredImport } from '@aqb/storage';
import { useState } from 'react';

import {
  ActionMenu,
  Button,
  Column,
  dayLabel,
  FailedPart,
  GroupHeading,
  timeLabel,
} from '../../components/kit';
import { useAppNavigation, useGoToTab } from '../../hooks/use-app-navigation';
import { useLiveQuery } from '../../hooks/use-live-query';
import { runAction, runChange } from '../../workflows/actions';
import { canRetryImport, retryImport } from '../../workflows/ai-imports';
import { askToConfirm } from '../../stores/dialogs';
import { useWorkspace } from '../../stores/workspaces';
import { JobRow, type JobStatus } from './job-row';

const SHOWN_AT_ONCE = 20;

const STATUSES: Record<ImportStatus, JobStatus> = {
  queued: { label: 'Queued', tone: 'neutral' },
  uploading: { label: 'Uploading', tone: 'accent' },
  processing: { label: 'Reading', tone: 'accent' },
  ready: { label: 'To review', tone: 'partial' },
  failed: { label: 'Failed', tone: 'wrong' },
  applied: { label: 'Added', tone: 'right' },
};
const REMOVED: JobStatus = { label: 'Removed', tone: 'neutral' };

/** Resolves to whether it was discarded. */
export async function confirmDiscard({ id, fileName }: StoredImport): Promise<boolean> {
  const confirmed = await askToConfirm({
    title: `Discard ${fileName}?`,
    message: 'Its drafts and your corrections to them will be lost.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  return (
    confirmed &&
    ((await runAction((database) => database.write((tx) => discardImport(tx, id)).then(() => true))) ?? false)
  );
}

async function confirmUndo({ id, fileName, remainingCount }: StoredImport): Promise<void> {
  const confirmed = await askToConfirm({
    title: `Undo the import of ${fileName}?`,
    message: `${counted(remainingCount, 'question')} will go to Trash, also any that you have edited or moved.`,
    confirmLabel: 'Move to Trash',
    destructive: true,
  });
  if (confirmed)
    await runChange(
      (undone: { count: number; restored: number }) => ({ code: 'importUndone', ...undone }),
      (tx) => undoImport(tx, id),
    );
}

function StoredJobRow({ job }: { job: StoredImport }) {
  const navigation = useAppNavigation();
  const goToTab = useGoToTab();
  const { id, status, bankName, targetBankId, remainingCount } = job;
  const applied = status === 'applied';
  const bank = bankName ?? 'a deleted bank';
  const outcome =
    job.error ?? (applied ? `${counted(job.addedCount, 'question')} to ${bank}` : `For ${bank}`);
  const review = () => navigation.navigate('ImportReview', { importId: id });
  const openBank =
    targetBankId !== null && bankName ? () => goToTab('Library', { bankId: targetBankId }) : undefined;
  return (
    <JobRow
      fileName={job.fileName}
      status={applied && remainingCount === 0 ? REMOVED : STATUSES[status]}
      detail={`${outcome} · ${dayLabel(job.createdAt)}, ${timeLabel(job.createdAt)}`}
      progress={job.progress ?? undefined}
      onPress={status === 'ready' ? review : applied ? openBank : undefined}
      onRetry={status === 'failed' && canRetryImport(id) ? () => void runAction(retryImport) : undefined}
      accessory={
        <ActionMenu
          label={`Actions for ${job.fileName}`}
          actions={[
            applied
              ? {
                  label: 'Undo import',
                  icon: 'undo',
                  destructive: true,
                  disabled: remainingCount === 0,
                  onPress: () => void confirmUndo(job),
                }
              : {
                  label: 'Discard',
                  icon: 'trash',
                  destructive: true,
                  onPress: () => void confirmDiscard(job),
                },
          ]}
        />
      }
    />
  );
}

/** Either the imports that have been added, or those that are still under way or waiting. */
export function ImportList({ added }: { added: boolean }) {
  const workspaceId = useWorkspace().id;
  const { data, error, reload } = useLiveQuery((db) => listImports(db, workspaceId), [workspaceId]);
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  const jobs = data?.filter(({ status }) => (status === 'applied') === added);
  if (error && added)
    return <FailedPart title="Your imports could not be loaded" error={error} onRetry={reload} />;
  if (!jobs?.length) return null;
  return (
    <Column>
      <GroupHeading>{added ? 'Past imports' : 'Unfinished'}</GroupHeading>
      {jobs.slice(0, shown).map((job) => (
        <StoredJobRow key={job.id} job={job} />
      ))}
      {jobs.length > shown && (
        <Button variant="plain" label="Show older imports" onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Column>
  );
}
