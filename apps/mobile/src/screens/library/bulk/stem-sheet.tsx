// Adds one passage or image to the stem of every chosen question.
import { counted } from '@aqb/domain';
import { addToStems } from '@aqb/storage';
import { useState } from 'react';
import { z } from 'zod';

import { Button, SegmentedControl, Sheet } from '../../../components/kit';
import { MarkdownField, MarkdownToolbar } from '../../../components/rich-text';
import { useAction } from '../../../hooks/use-action';
import { useDraft } from '../../../hooks/use-draft';
import { offerUndo } from '../../../workflows/actions';
import { describeError } from '../../../stores/toasts';
import type { BulkSheetProps } from '../browser/use-selection';

const SIDES = [
  { value: 'before', label: 'Before the question' },
  { value: 'after', label: 'After the question' },
] as const;

export function StemSheet({ chosen: { selection, count }, onDone, onClose }: BulkSheetProps) {
  const { run, busy } = useAction();
  const draft = useDraft('stem-addition', z.string());
  const [side, setSide] = useState<'before' | 'after'>('before');
  const [error, setError] = useState<string>();
  const passage = draft.value ?? '';

  const add = () =>
    run(async (database) => {
      try {
        offerUndo(
          await database.change(
            (changed: number) => ({ code: 'stemsExtended', count: changed }),
            (tx) => addToStems(tx, selection, passage, side),
          ),
        );
      } catch (failure) {
        return setError(describeError(failure));
      }
      draft.discard();
      onClose();
      onDone();
    });

  const footer = (
    <>
      <MarkdownToolbar />
      <Button label={`Add to ${counted(count, 'stem')}`} busy={busy} onPress={add} />
    </>
  );
  return (
    <Sheet title="Add to every stem" onClose={onClose} footer={footer}>
      <SegmentedControl label="Where it goes" options={SIDES} value={side} onChange={setSide} />
      {draft.loaded && (
        <MarkdownField
          primary
          label="Passage or image"
          value={passage}
          error={error}
          onChange={(typed) => {
            draft.set(typed);
            setError(undefined);
          }}
        />
      )}
    </Sheet>
  );
}
