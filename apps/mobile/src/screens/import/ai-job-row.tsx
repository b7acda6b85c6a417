// An AI import that is under way or has failed, with Try again and Discard.
import type { ImportStatus } from '@aqb/domain';
import { type AiImportDetails, readAiImport, type StoredImport } from '@aqb/storage';

import { ActionMenu, dayLabel, timeLabel } from '../../components/kit';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useAccount, useUnavailableReason } from '../../stores/account';
import { askToConfirm } from '../../stores/dialogs';
import { runAction } from '../../workflows/actions';
import { aiClient, startPaidWork } from '../../workflows/ai';
import { JobRow, type JobStatus } from './job-row';

const STATUSES: Partial<Record<ImportStatus, JobStatus>> = {
  uploading: { label: 'Uploading', tone: 'accent' },
  processing: { label: 'Reading', tone: 'accent' },
  failed: { label: 'Failed', tone: 'wrong' },
};
const QUEUED: JobStatus = { label: 'Queued', tone: 'neutral' };
const WAITING: JobStatus = { label: 'Waiting', tone: 'neutral' };
const STOPPING: JobStatus = { label: 'Stopping', tone: 'neutral' };

/** Why the server cannot be asked how the job stands, if it cannot. */
function useObstacle(request: AiImportDetails['request'] | undefined): string | null {
  const unavailable = useUnavailableReason();
  const accountId = useAccount(({ account }) => account?.userId);
  if (!request || unavailable) return request ? unavailable : null;
  if (request.accountId !== accountId) return 'Sign in to the account that started it.';
  return request.status === 'lost' ? 'The server cannot be reached.' : null;
}

async function discard({ id, fileName, status }: StoredImport): Promise<void> {
  const message = 'The AI stops reading it, and your credits are refunded.';
  const question = { title: `Discard ${fileName}?`, message, confirmLabel: 'Discard', destructive: true };
  if (status === 'failed' || (await askToConfirm(question)))
    await runAction((database) => aiClient(database).imports.discard(id));
}

export function AiJobRow({ job }: { job: StoredImport }) {
  const { id, fileName, status, createdAt } = job;
  const { data } = useLiveQuery((db) => readAiImport(db, id), [id]);
  const obstacle = useObstacle(data?.request);
  const stopping = data?.request?.status === 'cancelled';
  const purpose = `For ${job.bankName ?? 'a deleted bank'} · ${dayLabel(createdAt)}, ${timeLabel(createdAt)}`;
  const retry = () =>
    void runAction((database) => startPaidWork(database, (ai, accountId) => ai.imports.retry(accountId, id)));
  return (
    <JobRow
      fileName={fileName}
      status={stopping ? STOPPING : obstacle ? WAITING : (STATUSES[status] ?? QUEUED)}
      detail={job.error ?? obstacle ?? purpose}
      progress={stopping || obstacle ? undefined : (job.progress ?? undefined)}
      onRetry={status === 'failed' ? retry : undefined}
      accessory={
        <ActionMenu
          label={`Actions for ${fileName}`}
          actions={[
            {
              label: 'Discard',
              icon: 'trash',
              destructive: true,
              disabled: stopping,
              onPress: () => void discard(job),
            },
          ]}
        />
      }
    />
  );
}
