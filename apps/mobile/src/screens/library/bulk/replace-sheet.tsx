// Find and replace: what to look for, then a preview of every question that would change.
import { counted, REPLACEABLE_PARTS, type ReplaceablePart, type Replacement, toggled } from '@aqb/domain';
import { previewReplacement, type ProposedEdit } from '@aqb/storage';
import { useState } from 'react';

import { Button, Checkbox, Chip, Row, Sheet, TextField } from '../../../components/kit';
import { ChangePreview } from '../../../components/questions/change-preview';
import { useAction } from '../../../hooks/use-action';
import type { Chosen } from '../browser/use-selection';
import { ChipGroup } from '../tags/tag-choices';

const PART_NAMES: Record<ReplaceablePart, string> = {
  stem: 'Stem',
  options: 'Options',
  answers: 'Answers',
  explanation: 'Explanation',
};
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
const UNFILLED: Replacement = {
  find: '',
  replaceWith: '',
  matchCase: false,
  wholeWords: false,
  parts: REPLACEABLE_PARTS,
};

export function ReplaceSheet({
  chosen: { selection, count },
  onClose,
}: {
  chosen: Chosen;
  onClose: () => void;
}) {
  const { run, busy } = useAction();
  const [replacement, setReplacement] = useState(UNFILLED);
  const [edits, setEdits] = useState<ProposedEdit[]>();
  const { find, replaceWith, matchCase, wholeWords, parts } = replacement;
  const ready = find !== '' && parts.length > 0;

  const set = (patch: Partial<Replacement>) => {
    setReplacement({ ...replacement, ...patch });
    setEdits(undefined);
  };
  const preview = () =>
    ready &&
    run(async (database) =>
      setEdits(await database.read((db) => previewReplacement(db, selection, replacement))),
    );
  const backToForm = () => setEdits(undefined);

  if (edits?.length) {
    return (
      <Sheet fill title="Preview" subtitle={`“${find}” → “${replaceWith}”`} onClose={backToForm}>
        <ChangePreview
          edits={edits}
          describe={(count) => ({ code: 'textReplaced', find, count })}
          onAccepted={onClose}
          onDiscard={backToForm}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Find and replace"
      subtitle={`In ${counted(count, 'question')}`}
      onClose={onClose}
      footer={<Button label="Preview changes" disabled={!ready} busy={busy} onPress={preview} />}
    >
      <TextField
        label="Find"
        value={find}
        error={edits && 'None of these questions would change.'}
        onChangeText={(typed) => set({ find: typed })}
        autoFocus
        {...AS_TYPED}
      />
      <TextField
        label="Replace with"
        placeholder="Nothing"
        value={replaceWith}
        onChangeText={(typed) => set({ replaceWith: typed })}
        onSubmitEditing={preview}
        {...AS_TYPED}
      />
      <Row wrap gap="md">
        <Checkbox label="Match case" checked={matchCase} onChange={(on) => set({ matchCase: on })} />
        <Checkbox label="Whole words" checked={wholeWords} onChange={(on) => set({ wholeWords: on })} />
      </Row>
      <ChipGroup label="Look in">
        {REPLACEABLE_PARTS.map((part) => (
          <Chip
            key={part}
            label={PART_NAMES[part]}
            selected={parts.includes(part)}
            onPress={() => set({ parts: toggled(parts, part) })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
