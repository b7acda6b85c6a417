// The workspace's imports: those waiting for review, and past ones that can be undone.
import { describeLabel } from '@aqb/domain';
import { listImports, type StoredImport } from '@aqb/storage';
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
import { useWorkspace } from '../../stores/workspaces';
import { AiJobRow } from './ai-job-row';
import { confirmDiscard, confirmUndo } from './job-actions';
import { JobRow, type JobStatus } from './job-row';

const SHOWN_AT_ONCE = 20;

function statusOf({ status, appliedBefore }: StoredImport, canUndo: boolean): JobStatus {
  if (status === 'ready') return { label: appliedBefore ? 'Drafts held' : 'To review', tone: 'partial' };
  return canUndo ? { label: 'Added', tone: 'right' } : { label: 'Removed', tone: 'neutral' };
}

function StoredJobRow({ job }: { job: StoredImport }) {
  const navigation = useAppNavigation();
  const goToTab = useGoToTab();
  const { id, status, bankName, targetBankId, appliedBefore, addedCount, updatedCount } = job;
  const canUndo = job.remainingCount + job.revertibleCount > 0;
  const applied = status === 'applied';
  const bank = bankName ?? 'a deleted bank';
  const done = describeLabel({ code: 'questionsImported', count: addedCount, updated: updatedCount });
  const outcome = appliedBefore ? `${done} in ${bank}` : `For ${bank}`;
  const review = () => navigation.navigate('ImportReview', { importId: id });
  const openBank =
    targetBankId !== null && bankName ? () => goToTab('Library', { bankId: targetBankId }) : undefined;
  return (
    <JobRow
      fileName={job.fileName}
      status={statusOf(job, canUndo)}
      detail={`${outcome} · ${dayLabel(job.createdAt)}, ${timeLabel(job.createdAt)}`}
      onPress={applied ? openBank : review}
      accessory={
        <ActionMenu
          label={`Actions for ${job.fileName}`}
          actions={[
            !!appliedBefore && {
              label: 'Undo import',
              icon: 'undo',
              destructive: true,
              disabled: !canUndo,
              onPress: () => void confirmUndo(job),
            },
            !applied && {
              label: appliedBefore ? 'Discard held drafts' : 'Discard',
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
      {jobs
        .slice(0, shown)
        .map((job) =>
          added || job.status === 'ready' ? (
            <StoredJobRow key={job.id} job={job} />
          ) : (
            <AiJobRow key={job.id} job={job} />
          ),
        )}
      {jobs.length > shown && (
        <Button variant="plain" label="Show older imports" onPress={() => setShown(shown + SHOWN_AT_ONCE)} />
      )}
    </Column>
  );
}
