// How many questions a run has: a usual number, any other, or all.
import { Column, GroupHeading, SegmentedControl, TextField } from '../../../components/kit';

const USUAL_COUNTS = [
  { value: '10', label: '10' },
  { value: '20', label: '20' },
  { value: '50', label: '50' },
  { value: '', label: 'All' },
];

/** Null for all, and undefined for what is not a count. Full-width digits are digits too. */
export function countFrom(typed: string): number | null | undefined {
  const digits = typed.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d{1,9}$/.test(digits) && Number(digits) > 0 ? Number(digits) : undefined;
}

interface CountFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function CountField({ value, onChange, onSubmit }: CountFieldProps) {
  return (
    <Column>
      <GroupHeading>Count</GroupHeading>
      <SegmentedControl label="Count" options={USUAL_COUNTS} value={value} onChange={onChange} />
      <TextField
        label="Number of questions"
        placeholder="All"
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        error={countFrom(value) === undefined ? 'Enter a whole number, 1 or more.' : null}
      />
    </Column>
  );
}
