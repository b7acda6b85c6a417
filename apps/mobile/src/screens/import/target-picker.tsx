// Where imported questions go: a new bank by name, or a bank and folder that exist.
import { bankNameSchema, LIMITS } from '@aqb/domain';
import { type ImportTarget, listBanks, nameForCopy, type Place } from '@aqb/storage';
import { useState } from 'react';

import { Column, FieldError, GroupHeading, SegmentedControl, TextField } from '../../components/kit';
import { PlaceField } from '../../components/places/place-field';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useWorkspace } from '../../stores/workspaces';

const KINDS = [
  { value: 'new', label: 'New bank' },
  { value: 'existing', label: 'Existing bank' },
] as const;

/** A bank is named after its file until the learner types a name. */
export const bankNameFor = (fileName: string): string =>
  fileName
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .slice(0, LIMITS.bankName)
    .trim();

/** Keeps both answers while the learner switches between them. `confirm` gives the target, or shows what is missing. */
export function useTargetChoice(initial: Place | null, suggestedName: string) {
  const [kind, setKind] = useState<'new' | 'existing'>(initial ? 'existing' : 'new');
  const [typedName, setName] = useState<string>();
  const [place, setPlace] = useState(initial);
  const [tried, setTried] = useState(false);
  const { id: workspaceId } = useWorkspace();
  const { data: banks = [] } = useLiveQuery((db) => listBanks(db, workspaceId), [workspaceId]);
  const taken = banks.map((bank) => bank.name);
  const name =
    typedName ?? (taken.includes(suggestedName) ? nameForCopy(suggestedName, taken) : suggestedName);
  const problem =
    kind === 'new'
      ? bankNameSchema.safeParse(name).error?.issues[0]?.message
      : place
        ? undefined
        : 'Choose a bank.';

  function confirm(): ImportTarget | null {
    setTried(true);
    if (problem) return null;
    return kind === 'new' ? { newBankName: name } : place;
  }
  function choose(chosen: Place) {
    setKind('existing');
    setPlace(chosen);
  }
  return {
    choose,
    kind,
    setKind,
    name,
    setName,
    place,
    setPlace,
    error: tried ? problem : undefined,
    confirm,
  };
}

export function TargetPicker({ choice }: { choice: ReturnType<typeof useTargetChoice> }) {
  return (
    <Column>
      <GroupHeading>Add to</GroupHeading>
      <SegmentedControl label="Add to" options={KINDS} value={choice.kind} onChange={choice.setKind} />
      {choice.kind === 'new' ? (
        <TextField label="Bank name" value={choice.name} onChangeText={choice.setName} error={choice.error} />
      ) : (
        <>
          <PlaceField label="Bank and folder" value={choice.place} onChange={choice.setPlace} />
          <FieldError message={choice.error} />
        </>
      )}
    </Column>
  );
}
