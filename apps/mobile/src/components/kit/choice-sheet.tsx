// One choice from a list of any length, in a sheet that opens from a row or a chip.
import { useState, type ReactNode } from 'react';

import { Chip } from './chip';
import type { IconName } from './icon';
import { PagedList } from './paged-list';
import { ListRow, RowGroup } from './row-group';
import { Sheet } from './sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Steps of indentation, for a tree. */
  depth?: number;
}

interface ChoiceProps<Value> {
  title: string;
  icon?: IconName;
  /** The first is the one that narrows nothing, such as "All banks". */
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Longer lists recycle their rows. */
const SHORT_LIST = 30;

function useChoiceSheet<Value>({ title, choices, value, onChange }: ChoiceProps<Value>) {
  const [open, setOpen] = useState(false);
  const row = (choice: Choice<Value>) => (
    <ListRow
      key={String(choice.value)}
      title={choice.label}
      value={choice.detail}
      depth={choice.depth}
      checked={choice.value === value}
      onPress={() => {
        setOpen(false);
        onChange(choice.value);
      }}
    />
  );
  const long = choices.length > SHORT_LIST;
  const sheet: ReactNode = open && (
    <Sheet title={title} fill={long} onClose={() => setOpen(false)}>
      {long ? (
        <PagedList
          source={{ items: choices }}
          keyOf={(choice) => String(choice.value)}
          renderItem={row}
          empty={<></>}
          gap={0}
        />
      ) : (
        <RowGroup>{choices.map(row)}</RowGroup>
      )}
    </Sheet>
  );
  return { sheet, show: () => setOpen(true), label: choices.find((choice) => choice.value === value)?.label };
}

export function ChoiceRow<Value>(props: ChoiceProps<Value>) {
  const { sheet, show, label } = useChoiceSheet(props);
  return (
    <>
      <ListRow title={props.title} icon={props.icon} value={label} onPress={show} />
      {sheet}
    </>
  );
}

export function ChoiceChip<Value>(props: ChoiceProps<Value>) {
  const { title, icon, choices, value } = props;
  const { sheet, show, label = title } = useChoiceSheet(props);
  return (
    <>
      <Chip
        label={label}
        spokenLabel={`${title}: ${label}`}
        icon={icon}
        color={value === choices[0]?.value ? undefined : 'blue'}
        trailingIcon="chevronDown"
        onPress={show}
      />
      {sheet}
    </>
  );
}
