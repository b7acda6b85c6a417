// The place picker for a change that is made at once. It stays open if the change is refused.
import type { Label } from '@aqb/domain';
import type { Place, Transaction } from '@aqb/storage';
import type { ComponentProps } from 'react';

import { PlacePicker } from '../../components/places/place-picker';
import { useAction } from '../../hooks/use-action';
import { offerUndo } from '../../workflows/actions';

interface PlaceChangeProps extends Omit<ComponentProps<typeof PlacePicker>, 'onPick' | 'busy'> {
  /** Resolves to the change's label. */
  change: (tx: Transaction, place: Place) => Promise<Label>;
  onDone?: (place: Place) => void;
}

export function PlaceChange({ change, onDone, ...picker }: PlaceChangeProps) {
  const { run, busy } = useAction();
  const pick = (place: Place) =>
    run(async (database) => {
      offerUndo(
        await database.change(
          (label: Label) => label,
          (tx) => change(tx, place),
        ),
      );
      picker.onClose();
      onDone?.(place);
    });
  return <PlacePicker {...picker} busy={busy} onPick={pick} />;
}
