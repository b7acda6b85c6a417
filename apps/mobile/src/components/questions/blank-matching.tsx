// How strictly one blank is matched: any form of its answers, exactly, or as a number within a tolerance.
import { type Blank, readsAsNumber } from '@aqb/domain';
import { useState } from 'react';

import { Column } from '../kit/layout';
import { SegmentedControl } from '../kit/segmented-control';
import { Text } from '../kit/text';
import { TextField } from '../kit/text-field';
import { releaseToolbar } from '../rich-text';

const MATCHES = [
  { value: 'usual', label: 'Any form' },
  { value: 'exact', label: 'Exact' },
  { value: 'number', label: 'Number' },
] as const;

const HINTS = {
  usual: 'Case, spacing and notation may differ.',
  exact: 'Case, spaces and digits count.',
  number: 'Any form of the value is right, and the unit may be left out.',
};

/** A phone's keypad has the decimal mark of its region, and a lone mark is a number on its way. */
const toleranceIn = (typed: string) => Number(`0${typed.replace(',', '.')}`);

interface BlankMatchingProps {
  /** Such as "Blank 2". */
  name: string;
  blank: Blank;
  onChange: (blank: Blank) => void;
}

export function BlankMatching({ name, blank, onChange }: BlankMatchingProps) {
  const { match = 'usual', tolerance = 0, accepted } = blank;
  // `0.` and `0.0` are on their way to a number, so what was typed shows for as long as it means the stored value.
  const [typed, setTyped] = useState('');
  const shown = toleranceIn(typed) === tolerance ? typed : String(tolerance || '');
  const wordy = match === 'number' && accepted.find((answer) => answer.trim() && !readsAsNumber(answer));

  return (
    <Column gap="xs">
      <SegmentedControl
        label={`How ${name.toLowerCase()} is matched`}
        options={MATCHES}
        value={match}
        onChange={(chosen) => onChange({ ...blank, match: chosen === 'usual' ? undefined : chosen })}
      />
      <Text variant="secondary" color={wordy ? 'partial' : 'secondary'}>
        {wordy ? `“${wordy}” is not a number, so it is matched as text.` : HINTS[match]}
      </Text>
      {match === 'number' && (
        <TextField
          label="Tolerance, plus or minus"
          aria-label={`Tolerance of ${name.toLowerCase()}`}
          placeholder="0"
          inputMode="decimal"
          value={shown}
          onFocus={releaseToolbar}
          onChangeText={(entered) => {
            const text = entered.normalize('NFKC').replace(/[^\d.,]/g, '');
            if (!Number.isFinite(toleranceIn(text))) return;
            setTyped(text);
            onChange({ ...blank, tolerance: toleranceIn(text) });
          }}
        />
      )}
    </Column>
  );
}
