// Chooses what to export, and hands the finished zip to the share sheet.
import { counted } from '@aqb/domain';
import { exportArchive, listBanks, noteExport, type RecordScope } from '@aqb/storage';
import { useState } from 'react';

import { Button, FailedPart, ListRow, RowGroup, Sheet } from '../../../components/kit';
import { shareLargeFile } from '../../../device/large-files';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { showToast } from '../../../stores/toasts';
import { useWorkspace } from '../../../stores/workspaces';
import type { RunJob } from './use-job';

async function exportAndShare(run: RunJob, scope: RecordScope) {
  const exported = await run({
    title: 'Exporting',
    failureTitle: 'Not exported',
    async work(database, onProgress) {
      const { path, name, unreadable } = await exportArchive(database, scope, onProgress);
      const fileName = `${name ?? 'Ai Question Bank'} ${database.host.localDay(database.host.now())}.zip`;
      await shareLargeFile({ path, name: fileName, mimeType: 'application/zip', temporary: true });
      if (scope.kind === 'everything') await database.write(noteExport);
      return { unreadable };
    },
  });
  if (!exported) return;
  const { unreadable } = exported;
  showToast(
    unreadable === 0
      ? 'Exported'
      : `Exported, without ${counted(unreadable, 'item')} that could not be read. Run Check data.`,
  );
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

  function start() {
    onClose();
    void exportAndShare(run, scope);
  }

  return (
    <Sheet
      title="Export data"
      onClose={onClose}
      footer={<Button label="Export" icon="share" onPress={start} />}
    >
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
