// A form's row that shows a bank and folder, and opens the picker to change them.
import { describePlace, type Place } from '@aqb/storage';
import { useState } from 'react';

import { useLiveQuery } from '../../hooks/use-live-query';
import { ListRow, RowGroup } from '../kit/row-group';
import { PlacePicker } from './place-picker';

interface PlaceFieldProps {
  label?: string;
  value: Place | null;
  onChange: (place: Place) => void;
  /** Given, only this bank's folders are offered. */
  bankId?: number;
}

export function PlaceField({
  value,
  onChange,
  bankId,
  label = bankId === undefined ? 'Bank and folder' : 'Folder',
}: PlaceFieldProps) {
  const [picking, setPicking] = useState(false);
  const sameBank = bankId !== undefined;
  const place = value ?? (sameBank ? { bankId, folderId: null } : null);
  const { data: description } = useLiveQuery(
    async (db) => (place ? describePlace(db, place, { withBank: !sameBank }) : 'Choose'),
    [place, sameBank],
  );
  return (
    <>
      <RowGroup>
        <ListRow icon="folder" title={label} value={description} onPress={() => setPicking(true)} />
      </RowGroup>
      {picking && (
        <PlacePicker
          title={label}
          confirmLabel="Choose"
          initial={place}
          sameBank={sameBank}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
