// The files behind an import in review, opened when they are first wanted and closed when review is left.
import { keptFilesOf, type StoredImport } from '@aqb/storage';
import { useEffect, useEffectEvent, useState } from 'react';

import { letDraw } from '../../../hooks/use-slow-task';
import { closeSourceOf, type ImportSource, sourceOf } from '../../../workflows/import-sources';

/** On a phone the list and an open draft are two screens, which share the files. */
const screensByImport = new Map<number, number>();

export function useImportSource(job: StoredImport, wanted: boolean) {
  const { id } = job;
  const isKept = job.source === 'manual' && keptFilesOf(job).length > 0;
  const [opened, setOpened] = useState<{ source?: ImportSource; error?: unknown }>({});

  useEffect(() => {
    const add = (screens: number) =>
      screensByImport.set(id, (screensByImport.get(id) ?? 0) + screens).get(id);
    add(1);
    return () => void (add(-1) === 0 && closeSourceOf(id));
  }, [id]);

  const open = useEffectEvent(() =>
    sourceOf(job, letDraw).then(
      (source) => setOpened({ source }),
      (error: unknown) => setOpened({ error }),
    ),
  );
  useEffect(() => void (isKept && wanted && open()), [isKept, wanted, job.files]);

  return { isKept, ...opened };
}

export type SourceState = ReturnType<typeof useImportSource>;
