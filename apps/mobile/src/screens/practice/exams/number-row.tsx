// A row of a form with a small field for a number at its trailing edge.
import { Column, FieldError, ListRow, TextField, useTextScale } from '../../../components/kit';
import { space } from '../../../theme';

interface NumberRowProps {
  title: string;
  /** Read out in place of the title, where that alone is ambiguous. */
  label?: string;
  depth?: number;
  placeholder?: string;
  decimal?: boolean;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function NumberRow({
  title,
  label = title,
  depth,
  placeholder,
  decimal,
  value,
  error,
  onChange,
}: NumberRowProps) {
  const width = 84 * Math.min(1.5, useTextScale().scale);
  return (
    <Column gap="none">
      <ListRow
        title={title}
        depth={depth}
        accessory={
          <Column style={{ width, paddingVertical: space.xs }}>
            <TextField
              label={label}
              hideLabel
              inputMode={decimal ? 'decimal' : 'numeric'}
              selectTextOnFocus
              placeholder={placeholder}
              value={value}
              onChangeText={onChange}
              style={{ textAlign: 'right', minWidth: 0 }}
            />
          </Column>
        }
      />
      {error !== undefined && (
        <Column style={{ paddingHorizontal: space.md, paddingBottom: space.sm }}>
          <FieldError message={error} />
        </Column>
      )}
    </Column>
  );
}
