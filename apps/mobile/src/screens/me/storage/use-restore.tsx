// Runs a restore: shows first what replacing would remove, and afterwards what was done, with a way back.
import { describeCounts, LIMITS } from '@aqb/domain';
import {
  type Database,
  type OnProgress,
  restoreBackup,
  type RestoreAction,
  type Restored,
  type RestoreMode,
} from '@aqb/storage';
import { useState } from 'react';

import { Banner, Button, DoubleTapGuard, ListRow, RowGroup, Sheet, Text } from '../../../components/kit';
import { describeEntry, iconOf, titleOf } from './trash-wording';
import type { RunJob } from './use-job';
import { describeRestore } from './wording';

type Restore = (database: Database, action: RestoreAction, onProgress: OnProgress) => Promise<Restored>;

interface Preview {
  outcome: Restored;
  /** Such as "everything" or "this bank". */
  extent: string;
  answer: (confirmed: boolean) => void;
}

const MOST_LISTED = 50;

/** Render `banner` at the top of the page, and `sheet`. */
export function useRestore(run: RunJob) {
  const [preview, setPreview] = useState<Preview>();
  const [done, setDone] = useState<{ mode: RestoreMode; outcome: Restored }>();

  const runAs = (title: string, action: RestoreAction, restore: Restore) =>
    run({
      title,
      failureTitle: 'Not restored',
      work: (database, onProgress) => restore(database, action, onProgress),
    });

  async function confirmsReplace(extent: string, restore: Restore): Promise<boolean> {
    const outcome = await runAs('Comparing', 'preview', restore);
    if (!outcome) return false;
    const confirmed = await new Promise<boolean>((answer) => setPreview({ outcome, extent, answer }));
    setPreview(undefined);
    return confirmed;
  }

  async function start(mode: RestoreMode, extent: string, restore: Restore): Promise<void> {
    if (mode === 'replace' && !(await confirmsReplace(extent, restore))) return;
    const outcome = await runAs('Restoring', mode, restore);
    if (outcome) setDone({ mode, outcome });
  }

  // The learner may have worked since, so taking it back has a preview too.
  const backup = done?.mode === 'replace' && done.outcome.backup;
  const undo = () =>
    backup && start('replace', 'everything', (database, ...rest) => restoreBackup(database, backup, ...rest));

  const banner = done && (
    <Banner
      tone="right"
      title={done.mode === 'replace' ? 'Replaced' : 'Restored'}
      message={describeRestore(done.outcome)}
      action={backup ? { label: 'Undo', onPress: undo } : undefined}
    />
  );
  return { start, banner, sheet: preview && <PreviewSheet {...preview} /> };
}

function PreviewSheet({ outcome: { removed, changed, broughtBack }, extent, answer }: Preview) {
  const footer = (
    <DoubleTapGuard>
      <Button label={`Replace ${extent}`} destructive onPress={() => answer(true)} />
    </DoubleTapGuard>
  );
  const others = removed.length - MOST_LISTED;
  const effects = [
    { icon: 'history', title: 'Goes back to how it was', subtitle: describeCounts(changed) },
    { icon: 'restore', title: 'Comes back', subtitle: describeCounts(broughtBack) },
  ] as const;
  const shown = effects.filter(({ subtitle }) => subtitle !== '');
  return (
    <Sheet
      title={`Replace ${extent}?`}
      subtitle="Nothing has changed yet"
      onClose={() => answer(false)}
      footer={footer}
    >
      {removed.length === 0 ? (
        <Text color="secondary">Nothing would be removed.</Text>
      ) : (
        <RowGroup
          heading="Goes to Trash"
          footnote={`Each can be restored from there for ${LIMITS.trashDays} days.`}
        >
          {removed.slice(0, MOST_LISTED).map((entry) => (
            <ListRow
              key={entry.id}
              icon={iconOf(entry)}
              title={titleOf(entry)}
              subtitle={describeEntry(entry)}
            />
          ))}
          {others > 0 && <ListRow icon="more" title={`And ${others.toLocaleString('en')} more`} />}
        </RowGroup>
      )}
      {shown.length > 0 && (
        <RowGroup>
          {shown.map((effect) => (
            <ListRow key={effect.title} {...effect} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
