// Picks an export, shows what it holds and restores it.
import { type Archive, type FileSource, openArchive, restoreArchive, type RestoreMode } from '@aqb/storage';
import { useState } from 'react';

import { pickDocument } from '../../../device/documents';
import { openPicked } from '../../../device/large-files';
import { runAction } from '../../../workflows/actions';
import { RestoreSheet } from './restore-sheet';
import type { RunJob } from './use-job';
import { useRestore } from './use-restore';
import { momentLabel } from './wording';

const EXTENTS = { everything: 'everything', workspaces: 'this workspace', banks: 'this bank' };

export function useArchiveRestore(run: RunJob) {
  const [opened, setOpened] = useState<{ archive: Archive; source: FileSource }>();
  const restoring = useRestore(run);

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

  if (!opened) return { pick, ...restoring };
  const { archive, source } = opened;
  const { name, scope, holdings, createdAt } = archive.manifest;

  function close() {
    setOpened(undefined);
    void runAction(source.close);
  }

  async function restore(mode: RestoreMode) {
    setOpened(undefined);
    await restoring.start(mode, EXTENTS[scope], (database, ...rest) =>
      restoreArchive(database, archive, ...rest),
    );
    await runAction(source.close);
  }

  const sheet = (
    <RestoreSheet
      title={name ?? 'Export of everything'}
      subtitle={momentLabel(Date.parse(createdAt))}
      totals={holdings}
      extent={EXTENTS[scope]}
      onRestore={restore}
      onClose={close}
    />
  );
  return { pick, ...restoring, sheet };
}
