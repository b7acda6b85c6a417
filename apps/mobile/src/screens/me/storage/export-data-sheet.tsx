// Chooses what to export, and saves or sends the finished zip.
import { counted } from '@aqb/domain';
import { exportArchive, listBanks, noteExport, type RecordScope } from '@aqb/storage';
import { useState } from 'react';

import { Button, FailedPart, ListRow, RowGroup, Sheet } from '../../../components/kit';
import { HAS_SHARE_SHEET, type LargeFile, saveLargeFile, shareLargeFile } from '../../../device/large-files';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { askToConfirm } from '../../../stores/dialogs';
import { showToast } from '../../../stores/toasts';
import { useWorkspace } from '../../../stores/workspaces';
import type { RunJob } from './use-job';

/** Only the learner knows whether the share sheet saved the file. */
async function sendAndAsk(file: LargeFile): Promise<boolean> {
  await shareLargeFile(file);
  return askToConfirm({
    title: 'Was the export saved?',
    message: 'The app is not told whether it arrived. It counts as exported only if it did.',
    confirmLabel: 'It was saved',
    cancelLabel: 'Not saved',
  });
}

/** `deliver` resolves to whether the file is known to be saved. */
async function exportWith(run: RunJob, scope: RecordScope, deliver: (file: LargeFile) => Promise<boolean>) {
  const outcome = await run({
    title: 'Exporting',
    failureTitle: 'Not exported',
    async work(database, onProgress) {
      const { path, name, unreadable } = await exportArchive(database, scope, onProgress);
      const fileName = `${name ?? 'Ai Question Bank'} ${database.host.localDay(database.host.now())}.zip`;
      if (!(await deliver({ path, name: fileName, mimeType: 'application/zip', temporary: true })))
        return 'Not exported';
      if (scope.kind === 'everything') await database.write(noteExport);
      return unreadable === 0
        ? 'Exported'
        : `Exported, without ${counted(unreadable, 'item')} that could not be read. Run Check data.`;
    },
  });
  if (outcome) showToast(outcome);
}

export function ExportDataSheet({ run, onClose }: { run: RunJob; onClose: () => void }) {
  const workspace = useWorkspace();
  const {
    data: banks = [],
    error,
    reload,
  } = useLiveQuery((db) => listBanks(db, workspace.id), [workspace.id]);
  const [scope, setScope] = useState<RecordScope>({ kind: 'everything' });
  const choice = (offered: RecordScope) => ({
    checked: JSON.stringify(offered) === JSON.stringify(scope),
    onPress: () => setScope(offered),
  });

  const start = (deliver: (file: LargeFile) => Promise<boolean>) => () => {
    onClose();
    void exportWith(run, scope, deliver);
  };
  const footer = (
    <>
      <Button
        label={HAS_SHARE_SHEET ? 'Save to a folder' : 'Export'}
        icon="download"
        onPress={start(saveLargeFile)}
      />
      {HAS_SHARE_SHEET && (
        <Button label="Send to another app" icon="share" variant="tinted" onPress={start(sendAndAsk)} />
      )}
    </>
  );

  return (
    <Sheet title="Export data" onClose={onClose} footer={footer}>
      <RowGroup footnote="One zip file, with readable records and every image and voice clip.">
        <ListRow
          icon="archive"
          title="Everything"
          subtitle="All workspaces, and Trash"
          {...choice({ kind: 'everything' })}
        />
        <ListRow
          icon="workspace"
          title={workspace.name}
          subtitle="This workspace’s banks, attempts and notes"
          {...choice({ kind: 'workspaces', id: workspace.id })}
        />
      </RowGroup>
      <FailedPart title="The banks could not be loaded" error={error} onRetry={reload} />
      {banks.length > 0 && (
        <RowGroup heading="One bank, with its attempts">
          {banks.map(({ id, name, questionCount }) => (
            <ListRow
              key={id}
              icon="library"
              title={name}
              subtitle={counted(questionCount, 'question')}
              {...choice({ kind: 'banks', id })}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
