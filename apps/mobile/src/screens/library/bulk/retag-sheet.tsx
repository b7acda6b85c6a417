// Adds tags to the chosen questions and takes others off, as one change.
import { counted, toggled } from '@aqb/domain';
import { listTagsOnSelection, retagQuestions } from '@aqb/storage';
import { useRef, useState } from 'react';

import { Button, FailedPart, Sheet } from '../../../components/kit';
import { TagField, type TagFieldHandle } from '../../../components/tags/tag-field';
import { useAction } from '../../../hooks/use-action';
import { useLiveQuery } from '../../../hooks/use-live-query';
import { offerUndo } from '../../../workflows/actions';
import { showToast } from '../../../stores/toasts';
import type { BulkSheetProps } from '../browser/use-selection';
import { TagChoices } from '../tags/tag-choices';

export function RetagSheet({ chosen: { selection, count }, onDone, onClose }: BulkSheetProps) {
  const { run, busy } = useAction();
  const field = useRef<TagFieldHandle>(null);
  const [names, setNames] = useState<string[]>([]);
  const [remove, setRemove] = useState<number[]>([]);
  const { data: present = [], error, reload } = useLiveQuery((db) => listTagsOnSelection(db, selection), []);

  const apply = () =>
    run(async (database) => {
      const add = field.current?.finish() ?? names;
      if (add.length + remove.length === 0) return showToast('Type a tag to add, or choose one to remove.');
      const code =
        remove.length === 0
          ? 'questionsTagged'
          : add.length === 0
            ? 'questionsUntagged'
            : 'questionsRetagged';
      offerUndo(
        await database.change(
          (changed: number) => ({ code, count: changed }),
          (tx) => retagQuestions(tx, selection, { add, remove }),
        ),
      );
      onClose();
      onDone();
    });

  return (
    <Sheet
      title={`Tag ${counted(count, 'question')}`}
      onClose={onClose}
      footer={<Button label="Apply" busy={busy} onPress={apply} />}
    >
      <TagField ref={field} label="Tags to add" value={names} onChange={setNames} />
      <FailedPart title="Their tags could not be loaded" error={error} onRetry={reload} />
      <TagChoices
        label="Tags to remove"
        tags={present}
        chosenIds={remove}
        onPress={({ id }) => setRemove(toggled(remove, id))}
      />
    </Sheet>
  );
}
