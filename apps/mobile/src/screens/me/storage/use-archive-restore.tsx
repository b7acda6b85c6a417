// Picks an export, shows what it holds and restores it.
import { type Archive, type FileSource, openArchive, restoreArchive, type RestoreMode } from '@aqb/storage';
import { useState } from 'react';

import { pickDocument } from '../../../device/documents';
import { openPicked } from '../../../device/large-files';
import { runAction } from '../../../workflows/actions';
import { showToast } from '../../../stores/toasts';
import { RestoreSheet } from './restore-sheet';
import type { RunJob } from './use-job';
import { describeRestore, momentLabel } from './wording';

const EXTENTS = { everything: 'everything', workspaces: 'this workspace', banks: 'this bank' };

export function useArchiveRestore(run: RunJob) {
  const [opened, setOpened] = useState<{ archive: Archive; source: FileSource }>();

  async function pick() {
    const picked = await runAction(pickDocument);
    if (!picked) return;
    await run({
      title: 'Opening',
      failureTitle: 'Not restored',
      async work({ host }) {
        const source = openPicked(picked);
        try {
          setOpened({ source, archive: await openArchive(host, picked.name, source) });
        } catch (error) {
          await source.close();
          throw error;
        }
      },
    });
  }

  if (!opened) return { pick, sheet: null };
  const { archive, source } = opened;
  const { name, scope, holdings, createdAt } = archive.manifest;

  function close() {
    setOpened(undefined);
    void runAction(source.close);
  }

  async function restore(mode: RestoreMode) {
    setOpened(undefined);
    const restored = await run({
      title: 'Restoring',
      failureTitle: 'Not restored',
      work: (database, onProgress) => restoreArchive(database, archive, mode, onProgress),
    });
    if (restored) showToast(describeRestore(restored));
    await runAction(source.close);
  }

  const sheet = (
    <RestoreSheet
      title={name ?? 'Export of everything'}
      subtitle={momentLabel(Date.parse(createdAt))}
      holdings={holdings}
      extent={EXTENTS[scope]}
      onRestore={restore}
      onClose={close}
    />
  );
  return { pick, sheet };
}
